export const TRAFFIC_RANGES = ['24h', '7d', '30d'] as const;

export type TrafficRange = (typeof TRAFFIC_RANGES)[number];

export interface TrafficTotals {
  requests: number;
  cachedRequests: number;
  bytes: number;
  cachedBytes: number;
  threats: number;
}

export interface TrafficPoint extends TrafficTotals {
  /** The start of the bucket, in milliseconds since the Unix epoch. */
  startTime: number;
}

/** The requests of one country or status code. */
export interface RequestCount {
  key: string;
  requests: number;
}

export interface Traffic {
  /** One point per bucket, oldest first. The last bucket is still in progress. */
  points: TrafficPoint[];
  totals: TrafficTotals;
  /** In descending order of `requests`, like `statusCodes`. */
  countries: RequestCount[];
  statusCodes: RequestCount[];
}

/** UTC-aligned buckets from `startTime` until before `endTime`. */
export interface TrafficWindow {
  startTime: number;
  endTime: number;
  bucketMs: number;
  bucketCount: number;
}

export const HOUR_MS = 3_600_000;

const BUCKETS: Record<TrafficRange, Pick<TrafficWindow, 'bucketMs' | 'bucketCount'>> = {
  '24h': { bucketMs: HOUR_MS, bucketCount: 24 },
  '7d': { bucketMs: 24 * HOUR_MS, bucketCount: 7 },
  '30d': { bucketMs: 24 * HOUR_MS, bucketCount: 30 },
};

const ZERO_TOTALS: TrafficTotals = {
  requests: 0,
  cachedRequests: 0,
  bytes: 0,
  cachedBytes: 0,
  threats: 0,
};

/** Returns the window whose last bucket contains `currentTime`. */
export function getTrafficWindow(range: TrafficRange, currentTime: number): TrafficWindow {
  const { bucketMs, bucketCount } = BUCKETS[range];
  const endTime = (Math.floor(currentTime / bucketMs) + 1) * bucketMs;
  return { startTime: endTime - bucketCount * bucketMs, endTime, bucketMs, bucketCount };
}

/** The provider omits the buckets without traffic. */
export function fillMissingBuckets(
  points: readonly TrafficPoint[],
  { startTime, bucketMs, bucketCount }: TrafficWindow,
): TrafficPoint[] {
  const pointsByTime = new Map(points.map(point => [point.startTime, point]));
  return Array.from({ length: bucketCount }, (_, index) => {
    const bucketTime = startTime + index * bucketMs;
    return pointsByTime.get(bucketTime) ?? { ...ZERO_TOTALS, startTime: bucketTime };
  });
}

export function sumTraffic(points: readonly TrafficTotals[]): TrafficTotals {
  return points.reduce(
    (totals, point) => ({
      requests: totals.requests + point.requests,
      cachedRequests: totals.cachedRequests + point.cachedRequests,
      bytes: totals.bytes + point.bytes,
      cachedBytes: totals.cachedBytes + point.cachedBytes,
      threats: totals.threats + point.threats,
    }),
    ZERO_TOTALS,
  );
}

/** `cachedBytes` ÷ `bytes` × 100, rounded to one decimal. It is 0 when `bytes` is 0. */
export function getCachedPercentage({
  bytes,
  cachedBytes,
}: Pick<TrafficTotals, 'bytes' | 'cachedBytes'>): number {
  return bytes === 0 ? 0 : Math.round((cachedBytes * 1000) / bytes) / 10;
}

/** Sums the counts of each key, and sorts the non-zero sums in descending order. */
export function rankRequestCounts(counts: readonly RequestCount[]): RequestCount[] {
  const requestsByKey = new Map<string, number>();
  for (const { key, requests } of counts) {
    requestsByKey.set(key, (requestsByKey.get(key) ?? 0) + requests);
  }
  return Array.from(requestsByKey, ([key, requests]) => ({ key, requests }))
    .filter(({ requests }) => requests > 0)
    .sort((left, right) => right.requests - left.requests);
}
