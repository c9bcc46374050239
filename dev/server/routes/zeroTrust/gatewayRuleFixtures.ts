import { defineAccountResources } from '../../state/accountResources';
import { deriveUuid } from '../../state/ids';
import { createTimestamps, type Timestamped } from './accessFixtures';

export interface GatewayRule extends Timestamped, Record<string, unknown> {
  precedence: number;
  read_only?: boolean;
}

export const gatewayRules = defineAccountResources('ruleId', (): GatewayRule[] =>
  [
    {
      name: 'Security threats',
      traffic: 'any(dns.security_category[*] in {117 131 153})',
      read_only: true,
    },
    {
      name: 'Partner tools',
      action: 'allow',
      traffic: 'any(dns.domains[*] in {"partner.example" "files.example"})',
    },
    {
      name: 'Streaming at work',
      description: 'Keeps the office line free for calls',
      traffic: 'any(dns.domains[*] == "video.example")',
      identity: 'not(identity.email in {"design@example.com"})',
      schedule: {
        mon: '09:00-17:00',
        tue: '09:00-17:00',
        wed: '09:00-17:00',
        thu: '09:00-17:00',
        fri: '09:00-13:00',
        time_zone: 'Europe/Berlin',
      },
      rule_settings: { block_page_enabled: true, block_reason: 'Not during office hours' },
    },
    {
      name: 'Paste site uploads',
      filters: ['http'],
      enabled: false,
      traffic: 'http.request.host == "paste.example" and http.request.method == "POST"',
    },
    { name: 'Outgoing mail ports', filters: ['l4'], traffic: 'net.dst.port in {25 465}' },
  ].map((rule, index) => ({
    ...createTimestamps(deriveUuid('gatewayRule', index), 260 - index * 50),
    action: 'block',
    filters: ['dns'],
    enabled: true,
    precedence: (index + 1) * 1000,
    description: '',
    identity: '',
    device_posture: '',
    version: 1,
    ...rule,
  })),
);
