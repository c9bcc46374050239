import type { OriginProbe, Pool, PoolOrigin } from '../../../services/provider/loadBalancerPools';

type OriginState = 'healthy' | 'degraded' | 'down' | 'disabled' | 'unknown';
export type PoolState = OriginState | 'unmonitored';

/** An origin has no id, and its index can change between two reads. */
export function getOriginKey({ name, address, port }: PoolOrigin): string {
  return JSON.stringify([name ?? '', address, port ?? 0]);
}

export function getOrigins(pool: Pool): PoolOrigin[] {
  return pool.origins ?? [];
}

export function getMinimumOriginCount(pool: Pool): number {
  return pool.minimum_origins ?? 1;
}

export function isEnabled({ enabled }: Pool | PoolOrigin): boolean {
  return enabled !== false;
}

export function isMonitored(pool: Pool): boolean {
  return Boolean(pool.monitor || pool.monitor_group);
}

export function getOriginProbes(origin: PoolOrigin, probes: readonly OriginProbe[]): OriginProbe[] {
  return probes.filter(
    ({ address, healthy }) =>
      typeof healthy === 'boolean' && address.toLowerCase() === origin.address.toLowerCase(),
  );
}

export function getOriginState(origin: PoolOrigin, probes: readonly OriginProbe[]): OriginState {
  if (!isEnabled(origin)) {
    return 'disabled';
  }
  const originProbes = getOriginProbes(origin, probes);
  const passedCount = originProbes.filter(({ healthy }) => healthy).length;
  if (passedCount === originProbes.length) {
    return passedCount === 0 ? 'unknown' : 'healthy';
  }
  // The provider counts an origin as healthy while most of its locations do.
  return passedCount * 2 > originProbes.length ? 'degraded' : 'down';
}

/** Returns the origins that are enabled and not known to be down. */
export function getAvailableOrigins(pool: Pool, probes: readonly OriginProbe[]): PoolOrigin[] {
  return getOrigins(pool).filter(
    origin => isEnabled(origin) && getOriginState(origin, probes) !== 'down',
  );
}

export function getPoolState(pool: Pool, probes: readonly OriginProbe[]): PoolState {
  if (!isEnabled(pool)) {
    return 'disabled';
  }
  if (getAvailableOrigins(pool, probes).length < getMinimumOriginCount(pool)) {
    return 'down';
  }
  if (!isMonitored(pool)) {
    return 'unmonitored';
  }
  const states = getOrigins(pool).map(origin => getOriginState(origin, probes));
  if (states.includes('down') || states.includes('degraded')) {
    return 'degraded';
  }
  return states.includes('unknown') ? 'unknown' : 'healthy';
}

/** Returns whether disabling `origin` takes an enabled pool below its minimum. */
export function isOriginRequired(
  pool: Pool,
  origin: PoolOrigin,
  probes: readonly OriginProbe[],
): boolean {
  const availableOrigins = getAvailableOrigins(pool, probes);
  return (
    isEnabled(pool) &&
    availableOrigins.includes(origin) &&
    availableOrigins.length <= getMinimumOriginCount(pool)
  );
}

/** Returns the weight on the scale of 0 to 100 that the app shows. */
export function getWeight(origin: PoolOrigin): number {
  return Math.round((origin.weight ?? 1) * 100);
}

export function computePercentage(weight: number, allWeights: readonly number[]): number {
  const totalWeight = allWeights.reduce((sum, value) => sum + value, 0);
  return totalWeight > 0 ? Math.round((weight / totalWeight) * 100) : 0;
}

/** Estimates the percentage of the pool's traffic that `origin` gets, from weights and health. */
export function getTrafficPercentage(
  pool: Pool,
  origin: PoolOrigin,
  probes: readonly OriginProbe[],
): number {
  const isServing = !['disabled', 'down'].includes(getPoolState(pool, probes));
  const servingOrigins = isServing ? getAvailableOrigins(pool, probes) : [];
  return servingOrigins.includes(origin)
    ? computePercentage(getWeight(origin), servingOrigins.map(getWeight))
    : 0;
}
