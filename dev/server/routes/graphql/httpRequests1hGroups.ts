import { HOUR_MS } from '../../state/timestamps';
import { parseTimeVariable, type Dataset } from './dataset';
import { getTrafficGroups, validateRetention } from './trafficModel';

const RETENTION_DAYS_BY_PLAN = { free: 3, pro: 7, business: 30, enterprise: 90 };

/** Hourly traffic from `$start` (`datetime_geq`) until before `$end` (`datetime_lt`). */
export const httpRequests1hGroups: Dataset = {
  name: 'httpRequests1hGroups',
  resolve({ zone, variables, limit }) {
    const startMs = parseTimeVariable(variables, 'start');
    const endMs = parseTimeVariable(variables, 'end');
    validateRetention(startMs, RETENTION_DAYS_BY_PLAN[zone.plan.legacy_id]);
    return getTrafficGroups(zone, startMs, endMs, HOUR_MS).slice(0, limit);
  },
};
