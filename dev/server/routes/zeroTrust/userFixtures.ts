import { defineAccountResources } from '../../state/accountResources';
import { deriveId, deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { createTimestamps, type Timestamped } from './accessFixtures';

export interface AccessUser extends Timestamped, Record<string, unknown> {
  email: string;
  // Served by their own endpoints.
  sessions: object[];
  failedLogins: object[];
}

interface Device extends Timestamped, Record<string, unknown> {
  active_registrations: number;
  last_seen_user: { email: string };
}

function createSession(ageInHours: number, name: string, hostname: string): object {
  const issuedAt = Math.floor(Date.now() / 1000) - ageInHours * 3600;
  const expiration = issuedAt + 86_400;
  return {
    name: deriveId('session', hostname, ageInHours),
    expiration,
    metadata: {
      apps: { [deriveId(hostname)]: { name, hostname, type: 'self_hosted' } },
      iat: issuedAt,
      expires: expiration,
      ttl: 86_400,
    },
  };
}

function createFailedLogin(ageInHours: number, appName: string): object {
  return {
    metadata: {
      app_name: appName,
      datetime: getTimestamp({ hours: -ageInHours }),
      ray_id: deriveId('ray', ageInHours).slice(0, 16),
    },
  };
}

export const accessUsers = defineAccountResources('userId', (): AccessUser[] =>
  [
    {
      name: 'Operations',
      email: 'ops@example.com',
      last_successful_login: getTimestamp({ hours: -1 }),
      sessions: [
        createSession(1, 'Shop admin', 'admin.example.com'),
        createSession(5, 'Team wiki', 'wiki.example.com'),
      ],
    },
    {
      name: 'Support desk',
      email: 'support@example.com',
      last_successful_login: getTimestamp({ hours: -7 }),
      sessions: [createSession(7, 'Team wiki', 'wiki.example.com')],
      failedLogins: [createFailedLogin(2, 'Shop admin'), createFailedLogin(26, 'Client previews')],
    },
    {
      name: 'Design team',
      email: 'design@example.com',
      last_successful_login: getTimestamp({ days: -3 }),
    },
    {
      email: 'accounts@example.net',
      last_successful_login: getTimestamp({ days: -140 }),
      access_seat: false,
      gateway_seat: false,
    },
  ].map((user, index) => ({
    ...createTimestamps(deriveUuid('accessUser', index), 300 - index * 40),
    access_seat: true,
    gateway_seat: true,
    sessions: [],
    failedLogins: [],
    ...user,
  })),
);

export const devices = defineAccountResources('deviceId', (): Device[] =>
  [
    {
      name: 'Ops laptop',
      email: 'ops@example.com',
      device_type: 'mac',
      manufacturer: 'Apple',
      model: 'MacBook Pro',
      os_version: '26.2',
      last_seen_at: getTimestamp({ minutes: -3 }),
    },
    {
      name: 'On-call phone',
      email: 'ops@example.com',
      device_type: 'android',
      manufacturer: 'Google',
      model: 'Pixel 9',
      os_version: '16',
      last_seen_at: getTimestamp({ hours: -2 }),
    },
    {
      name: 'Front desk',
      email: 'support@example.com',
      device_type: 'windows',
      manufacturer: 'Lenovo',
      model: 'ThinkCentre M70q',
      os_version: '10.0.26100',
      last_seen_at: getTimestamp({ hours: -7 }),
    },
    {
      name: 'Studio tablet',
      email: 'design@example.com',
      device_type: 'ios',
      model: 'iPad Air',
      os_version: '18.6',
      client_version: '2026.3.120',
      last_seen_at: getTimestamp({ days: -64 }),
    },
    {
      name: 'Old build server',
      email: 'ops@example.com',
      device_type: 'linux',
      active_registrations: 0,
      client_version: null,
      last_seen_at: null,
    },
  ].map(({ email, ...device }, index) => ({
    ...createTimestamps(deriveUuid('device', index), 280 - index * 30),
    active_registrations: 1,
    client_version: '2026.11.480',
    serial_number: deriveId('serialNumber', index).slice(0, 10).toUpperCase(),
    mac_address: `00:00:5e:00:53:0${index}`,
    tags: {},
    last_seen_user: { email },
    ...device,
  })),
);
