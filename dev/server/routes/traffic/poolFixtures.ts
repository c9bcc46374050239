import { z } from 'zod';

import { defineAccountList } from '../../state/accountList';
import { deriveId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

export const originSchema = z.looseObject({
  name: z.string(),
  address: z.string().min(1),
  enabled: z.boolean().default(true),
  weight: z.number().min(0).max(1).multipleOf(0.01).default(1),
});

type Origin = z.output<typeof originSchema>;

export interface Pool {
  id: string;
  name: string;
  description: string;
  enabled: boolean;
  minimum_origins: number;
  monitor?: string;
  origin_steering: { policy: string };
  origins: Origin[];
  created_on: string;
  modified_on: string;
}

const LOCATIONS = ['Amsterdam, NL', 'Ashburn, VA', 'Singapore, SG'];
const TIMEOUT = { failure_reason: 'HTTP timeout occurred', response_code: 0 };
const FAILURES = [
  {
    address: '192.0.2.13',
    locations: LOCATIONS,
    failure_reason: 'Response code mismatch error',
    response_code: 503,
  },
  { address: '203.0.113.90', locations: LOCATIONS, ...TIMEOUT },
  { address: '192.0.2.12', locations: ['Singapore, SG'], ...TIMEOUT },
];

function createOrigin(name: string, address: string, overrides?: Partial<Origin>): Origin {
  return { name, address, enabled: true, weight: 1, ...overrides };
}

function createFixtures(): (Pick<Pool, 'name' | 'origins'> & Partial<Pool>)[] {
  return [
    {
      name: 'web-europe',
      description: 'Main website',
      minimum_origins: 2,
      origins: [
        createOrigin('ams-1', '192.0.2.11', { weight: 0.6, header: { Host: ['example.com'] } }),
        createOrigin('ams-2', '192.0.2.12', { weight: 0.2 }),
        createOrigin('fra-1', '192.0.2.13', { weight: 0.2, port: 8443 }),
      ],
    },
    {
      name: 'web-america',
      origins: [
        createOrigin('iad-1', '198.51.100.31'),
        createOrigin('iad-2', '198.51.100.32'),
        createOrigin('sjc-1', '198.51.100.33', {
          enabled: false,
          disabled_at: getTimestamp({ days: -1 }),
        }),
      ],
    },
    { name: 'image-api', origins: [createOrigin('images-1', '203.0.113.90')] },
    {
      name: 'maintenance-page',
      monitor: undefined,
      origins: [createOrigin('static', 'fallback.example.net')],
    },
    { name: 'old-hosting', enabled: false, origins: [createOrigin('legacy', '203.0.113.8')] },
  ];
}

function probeOrigin(origin: Origin, location: string): Record<string, unknown> {
  const failure = FAILURES.find(
    ({ address, locations }) => address === origin.address && locations.includes(location),
  );
  return {
    healthy: failure === undefined,
    rtt: failure ? '0s' : `${12 + LOCATIONS.indexOf(location) * 76}.4ms`,
    failure_reason: failure?.failure_reason ?? 'No failures',
    response_code: failure?.response_code ?? 200,
  };
}

/** Returns `pop_health`, which is keyed by data center. */
export function computePoolHealth(pool: Pool): object {
  const enabledOrigins = pool.origins.filter(origin => origin.enabled);
  return Object.fromEntries(
    LOCATIONS.map(location => {
      const origins = enabledOrigins.map(origin => ({
        [origin.address]: probeOrigin(origin, location),
      }));
      const healthyCount = enabledOrigins.filter(
        origin => probeOrigin(origin, location).healthy,
      ).length;
      return [location, { healthy: healthyCount >= pool.minimum_origins, origins }];
    }),
  );
}

/** Keyed by account id. The sandbox account has no Load Balancing subscription, and so no pools. */
export const pools = defineAccountList((accountId): Pool[] =>
  createFixtures().map((fields, index) => ({
    id: deriveId('pool', accountId, index),
    description: '',
    enabled: true,
    minimum_origins: 1,
    monitor: deriveId('monitor', accountId),
    origin_steering: { policy: 'random' },
    created_on: getTimestamp({ days: -300 }),
    modified_on: getTimestamp({ days: -1 - index * 11 }),
    ...fields,
  })),
);
