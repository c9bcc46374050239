import { z } from 'zod';

import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

const portSchema = z.int().min(1).max(65_535).default(80);

export const healthCheckSchema = z.object({
  name: z.string().regex(/^[\w-]+$/),
  address: z.union([z.ipv4(), z.ipv6(), z.hostname()]),
  description: z.string().default(''),
  type: z.enum(['HTTP', 'HTTPS', 'TCP']).default('HTTP'),
  suspended: z.boolean().default(false),
  interval: z.int().min(10).max(3600).default(60),
  retries: z.int().default(2),
  timeout: z.int().default(5),
  consecutive_fails: z.int().min(1).default(1),
  consecutive_successes: z.int().min(1).default(1),
  check_regions: z.array(z.string()).nullable().default(null),
  http_config: z
    .looseObject({
      method: z.enum(['GET', 'HEAD']).default('GET'),
      port: portSchema,
      path: z.string().startsWith('/').default('/'),
      expected_codes: z.array(z.string().regex(/^[1-5](\d\d|xx)$/)).default(['200']),
    })
    .optional(),
  tcp_config: z
    .object({
      method: z.literal('connection_established').default('connection_established'),
      port: portSchema,
    })
    .optional(),
});

export interface HealthCheck extends z.output<typeof healthCheckSchema> {
  id: string;
  status: 'unknown' | 'healthy' | 'unhealthy' | 'suspended';
  failure_reason: string;
  created_on: string;
  modified_on: string;
}

type HealthCheckFields = z.input<typeof healthCheckSchema> &
  Partial<Pick<HealthCheck, 'status' | 'failure_reason'>>;

export function createHealthCheck(
  id: string,
  fields: HealthCheckFields,
  createdOn = getTimestamp(),
): HealthCheck {
  return {
    ...healthCheckSchema.parse(fields),
    id,
    status: fields.suspended ? 'suspended' : (fields.status ?? 'unknown'),
    failure_reason: fields.failure_reason ?? '',
    created_on: createdOn,
    modified_on: createdOn,
  };
}

function createFixtures(zoneName: string): HealthCheckFields[] {
  return [
    {
      name: 'website',
      address: `origin.${zoneName}`,
      type: 'HTTPS',
      status: 'healthy',
      http_config: { port: 443 },
    },
    {
      name: 'booking-api',
      address: `api.${zoneName}`,
      description: 'Takes online bookings',
      type: 'HTTPS',
      status: 'unhealthy',
      failure_reason: 'Response code mismatch error',
      consecutive_fails: 2,
      retries: 4,
      check_regions: ['WEU', 'ENAM'],
      http_config: {
        port: 443,
        path: '/health',
        expected_codes: ['2xx'],
        header: { Host: [zoneName] },
      },
    },
    {
      name: 'mail-server',
      address: '192.0.2.25',
      type: 'TCP',
      status: 'healthy',
      interval: 300,
      tcp_config: { port: 587 },
    },
    {
      name: 'staging',
      address: `staging.${zoneName}`,
      suspended: true,
      http_config: { port: 8080 },
    },
  ];
}

/** Keyed by zone id. */
export const healthChecks = defineCollection((zoneId, state) =>
  createFixtures(getZone(state, zoneId).name).map((fields, index) =>
    createHealthCheck(deriveId('healthCheck', zoneId, index), fields, getTimestamp({ days: -40 })),
  ),
);
