import { defineAccountResources } from '../../state/accountResources';
import { deriveId, deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

export const POLICY_IDS = {
  staff: deriveUuid('accessPolicy', 'staff'),
  administrators: deriveUuid('accessPolicy', 'administrators'),
  automation: deriveUuid('accessPolicy', 'automation'),
  office: deriveUuid('accessPolicy', 'office'),
  formerAgency: deriveUuid('accessPolicy', 'formerAgency'),
};

export interface Timestamped {
  id: string;
  created_at: string;
  updated_at: string;
}

export interface AccessPolicy extends Timestamped, Record<string, unknown> {
  name: string;
}

export interface AccessApplication extends Timestamped, Record<string, unknown> {
  domain?: string;
  policies: { id: string; precedence: number }[];
}

export interface ServiceToken extends Timestamped {
  name: string;
  client_id: string;
  enabled: boolean;
  duration: string;
  expires_at?: string;
  last_seen_at?: string;
  leak_reported_at?: string;
  tags?: Record<string, string> | null;
}

export function createTimestamps(id: string, ageInDays = 0): Timestamped {
  return {
    id,
    created_at: getTimestamp({ days: -ageInDays }),
    updated_at: getTimestamp({ days: -ageInDays / 10 }),
  };
}

function linkPolicies(...policyIds: string[]): AccessApplication['policies'] {
  return policyIds.map((id, index) => ({ id, precedence: index + 1 }));
}

export const accessPolicies = defineAccountResources('policyId', (): AccessPolicy[] => [
  {
    ...createTimestamps(POLICY_IDS.staff, 300),
    name: 'Staff',
    decision: 'allow',
    include: [
      { email_domain: { domain: 'example.com' } },
      { email: { email: 'accounts@example.net' } },
    ],
    exclude: [{ email: { email: 'interns@example.com' } }],
    require: [],
  },
  {
    ...createTimestamps(POLICY_IDS.administrators, 280),
    name: 'Administrators',
    decision: 'allow',
    include: [
      { email: { email: 'ops@example.com' } },
      {
        'github-organization': {
          name: 'example-studio',
          identity_provider_id: deriveUuid('identityProvider'),
        },
      },
    ],
    exclude: [],
    require: [{ geo: { country_code: 'DE' } }, { auth_method: { auth_method: 'mfa' } }],
    session_duration: '30m',
    purpose_justification_required: true,
  },
  {
    ...createTimestamps(POLICY_IDS.automation, 120),
    name: 'Automation',
    decision: 'non_identity',
    include: [{ service_token: { token_id: deriveUuid('serviceToken', 0) } }],
  },
  {
    ...createTimestamps(POLICY_IDS.office, 90),
    name: 'Office screens',
    decision: 'bypass',
    include: [{ ip: { ip: '192.0.2.0/24' } }],
  },
  {
    ...createTimestamps(POLICY_IDS.formerAgency, 40),
    name: 'Former agency',
    decision: 'deny',
    include: [{ email_domain: { domain: 'agency.example' } }],
  },
]);

export const accessApplications = defineAccountResources('appId', (): AccessApplication[] => [
  ...[
    { name: 'Team wiki', domain: 'wiki.example.com', policies: linkPolicies(POLICY_IDS.staff) },
    {
      name: 'Shop admin',
      domain: 'admin.example.com',
      session_duration: '6h',
      policies: linkPolicies(POLICY_IDS.automation, POLICY_IDS.administrators),
    },
    {
      name: 'Metrics',
      domain: 'metrics.example.com',
      policies: linkPolicies(POLICY_IDS.office, POLICY_IDS.staff),
    },
    { name: 'Client previews', domain: 'preview.example.com/clients', policies: [] },
  ].map((application, index) => ({
    ...createTimestamps(deriveId('accessApplication', index), 290 - index * 70),
    type: 'self_hosted',
    aud: deriveId('audience', index).repeat(2),
    destinations: [{ type: 'public', uri: application.domain }],
    self_hosted_domains: [application.domain],
    session_duration: '24h',
    app_launcher_visible: true,
    http_only_cookie_attribute: true,
    ...application,
  })),
  {
    ...createTimestamps(deriveId('accessApplication', 'saas'), 60),
    type: 'saas',
    name: 'Help desk',
    policies: linkPolicies(POLICY_IDS.staff),
  },
]);

export const serviceTokens = defineAccountResources('tokenId', (): ServiceToken[] =>
  [
    {
      name: 'Deploy pipeline',
      expires_at: getTimestamp({ days: 245 }),
      last_seen_at: getTimestamp({ hours: -2 }),
    },
    {
      name: 'Uptime monitor',
      expires_at: getTimestamp({ days: 9 }),
      last_seen_at: getTimestamp({ minutes: -4 }),
      tags: { team: 'platform' },
    },
    {
      name: 'Nightly backup',
      expires_at: getTimestamp({ days: -20 }),
      last_seen_at: getTimestamp({ days: -21 }),
    },
    {
      name: 'Partner import',
      expires_at: getTimestamp({ days: 100 }),
      enabled: false,
      leak_reported_at: getTimestamp({ days: -1 }),
    },
  ].map((token, index) => ({
    ...createTimestamps(deriveUuid('serviceToken', index), 400 + index * 30),
    client_id: `${deriveId('clientId', index)}.access`,
    enabled: true,
    duration: '8760h',
    ...token,
  })),
);
