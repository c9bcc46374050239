import { DAY_MS } from '../../state/timestamps';
import { parseTimeVariable, type Dataset } from './dataset';
import { getTrafficGroups, validateRetention } from './trafficModel';

const RETENTION_DAYS = 365;

/** Daily traffic from `$start` (`date_geq`) through `$end` (`date_leq`). */
export const httpRequests1dGroups: Dataset = {
  name: 'httpRequests1dGroups',
  resolve({ zone, variables, limit }) {
    const startMs = parseTimeVariable(variables, 'start');
    const endMs = parseTimeVariable(variables, 'end') + DAY_MS;
    validateRetention(startMs, RETENTION_DAYS);
    return getTrafficGroups(zone, startMs, endMs, DAY_MS).slice(0, limit);
  },
};
