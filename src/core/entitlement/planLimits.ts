export type PlanName = 'free' | 'pro';
export type LimitName = 'connections' | 'pins' | 'exports';

/** `exports` counts per calendar month. */
export const PLAN_LIMITS: Record<PlanName, Record<LimitName, number>> = {
  free: { connections: 1, pins: 5, exports: 1 },
  pro: { connections: 5, pins: 20, exports: Infinity },
};

export function isLimitReached(
  planName: PlanName,
  limitName: LimitName,
  usedCount: number,
): boolean {
  return usedCount >= PLAN_LIMITS[planName][limitName];
}
