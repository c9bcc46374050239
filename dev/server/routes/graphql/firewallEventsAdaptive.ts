import { z } from 'zod';

import { DAY_MS } from '../../state/timestamps';
import type { PlanId } from '../../state/zoneFixtures';
import type { Zone } from '../../state/zones';
import { securityEvents } from '../security/securityEventFixtures';
import { GraphqlError, parseTimeVariable, type Dataset } from './dataset';

const RETENTION_DAYS: Record<PlanId, number> = { free: 1, pro: 1, business: 3, enterprise: 30 };

const filterSchema = z.record(z.string(), z.unknown()).catch({});

function getRetentionSeconds(zone: Zone): number {
  return (RETENTION_DAYS[zone.plan.legacy_id] * DAY_MS) / 1000;
}

/** The security events within `$filter`, newest first. */
export const firewallEventsAdaptive: Dataset = {
  name: 'firewallEventsAdaptive',
  resolve({ state, zone, variables, limit }) {
    const filter = filterSchema.parse(variables.filter);
    const startMs = parseTimeVariable(filter, 'datetime_geq');
    const endMs = parseTimeVariable(filter, 'datetime_leq');
    const retentionSeconds = getRetentionSeconds(zone);
    if (startMs < Date.now() - retentionSeconds * 1000) {
      throw new GraphqlError(`cannot request data older than ${retentionSeconds}s`);
    }
    return securityEvents
      .get(state, zone.id)
      .filter(({ datetime }) => Date.parse(datetime) >= startMs && Date.parse(datetime) <= endMs)
      .slice(0, limit);
  },
};

/** The limits that the zone's plan sets on each dataset. */
export const datasetSettings: Dataset = {
  name: 'settings',
  resolve: ({ zone }) => ({
    firewallEventsAdaptive: {
      enabled: true,
      maxPageSize: 10_000,
      maxDuration: getRetentionSeconds(zone),
      notOlderThan: getRetentionSeconds(zone),
    },
  }),
};
