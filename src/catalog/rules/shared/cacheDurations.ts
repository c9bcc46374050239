import type { ZonePlan } from '../../../core/zone/zone';
import type { RuleZone } from './ruleZone';

export const CACHE_DURATIONS_SECONDS = [
  120, 300, 1800, 3600, 7200, 14_400, 43_200, 86_400, 604_800, 2_592_000, 31_536_000,
];

const MIN_EDGE_TTL_SECONDS: Partial<Record<ZonePlan, number>> = { free: 7200, pro: 3600 };

export function getEdgeCacheDurations({ plan }: RuleZone): number[] {
  const minSeconds = (plan && MIN_EDGE_TTL_SECONDS[plan]) ?? 0;
  return CACHE_DURATIONS_SECONDS.filter(seconds => seconds >= minSeconds);
}
