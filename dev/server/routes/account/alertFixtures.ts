import { z } from 'zod';

import { ZONE_IDS } from '../../fixtureIds';
import { defineAccountResources } from '../../state/accountResources';
import { deriveId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

interface AlertTypeFixture {
  type: string;
  display_name: string;
  description: string;
  filter_options?: {
    Key: string;
    Range: string;
    AvailableValues: { ID: string; Description: string }[] | null;
  }[];
}

export const ALERT_TYPES_BY_PRODUCT: Record<string, AlertTypeFixture[]> = {
  'Origin Monitoring': [
    {
      type: 'real_origin_monitoring',
      display_name: 'Passive Origin Monitoring',
      description: 'Cloudflare cannot reach your origin.',
    },
    {
      type: 'http_alert_origin_error',
      display_name: 'Origin Error Rate Alert',
      description: 'High levels of 5xx HTTP errors at your origin.',
      filter_options: [
        { Key: 'zones', Range: '1-n', AvailableValues: null },
        {
          Key: 'slo',
          Range: '0-1',
          AvailableValues: ['99.7', '99.8', '99.9'].map(ID => ({ ID, Description: `${ID}%` })),
        },
      ],
    },
  ],
  'DDoS Protection': [
    {
      type: 'dos_attack_l7',
      display_name: 'HTTP DDoS Attack Alert',
      description: 'Cloudflare is mitigating an attack on one of your domains.',
    },
  ],
  'SSL/TLS': [
    {
      type: 'universal_ssl_event_type',
      display_name: 'Universal SSL Alert',
      description: 'A certificate is issued, renewed or fails to validate.',
    },
  ],
  'Load Balancing': [
    {
      type: 'load_balancing_health_alert',
      display_name: 'Load Balancing Health Alert',
      description: 'A pool or one of its origins changes health.',
      filter_options: [{ Key: 'pool_id', Range: '1-n', AvailableValues: null }],
    },
  ],
  'Health Checks': [
    {
      type: 'health_check_status_notification',
      display_name: 'Health Checks status notification',
      description: 'A health check changes status.',
      filter_options: [{ Key: 'health_check_id', Range: '1-n', AvailableValues: null }],
    },
  ],
};

export const alertPolicySchema = z.looseObject({
  name: z.string().min(1),
  alert_type: z.string(),
  enabled: z.boolean(),
  filters: z.record(z.string(), z.array(z.string())).default({}),
  mechanisms: z.looseObject({ email: z.array(z.object({ id: z.email() })).optional() }),
});

export type StoredAlertPolicy = z.infer<typeof alertPolicySchema> & { id: string };

function createPolicy(
  name: string,
  type: string,
  fields: Partial<StoredAlertPolicy> = {},
): StoredAlertPolicy {
  return {
    id: deriveId('alertPolicy', name),
    name,
    alert_type: type,
    enabled: true,
    filters: {},
    mechanisms: { email: [{ id: 'ops@example.com' }] },
    created: getTimestamp({ days: -200 }),
    modified: getTimestamp({ days: -20 }),
    ...fields,
  };
}

function createServerErrorPolicy(): StoredAlertPolicy {
  return createPolicy('Server errors', 'http_alert_origin_error', {
    filters: { zones: [ZONE_IDS.exampleCom], slo: ['99.9'] },
    mechanisms: { email: [{ id: 'ops@example.com' }], webhooks: [{ id: deriveId('webhook') }] },
  });
}

export const alertPolicies = defineAccountResources('policyId', () => [
  createServerErrorPolicy(),
  createPolicy('Attacks', 'dos_attack_l7'),
  createPolicy('Certificate changes', 'universal_ssl_event_type', { enabled: false }),
]);

export function createSentAlert(
  id: string,
  policy: StoredAlertPolicy,
  body: string,
  hoursAgo = 0,
): { id: string } & Record<string, unknown> {
  return {
    id,
    name: policy.name,
    policy_id: policy.id,
    alert_type: policy.alert_type,
    alert_body: body,
    mechanism_type: 'email',
    mechanism: policy.mechanisms.email?.[0]?.id,
    sent: getTimestamp({ hours: -hoursAgo }),
  };
}

export const sentAlerts = defineAccountResources('alertId', () => [
  createSentAlert(
    deriveId('sentAlert', 1),
    createServerErrorPolicy(),
    '4.2% of requests to example.com failed at the origin.',
    3,
  ),
  createSentAlert(
    deriveId('sentAlert', 2),
    createPolicy('Attacks', 'dos_attack_l7'),
    'An attack of 12,000 requests per second on example.com was mitigated.',
    52,
  ),
]);
