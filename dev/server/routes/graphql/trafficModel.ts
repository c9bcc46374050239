import { deriveId } from '../../state/ids';
import { DAY_MS, HOUR_MS } from '../../state/timestamps';
import type { Zone } from '../../state/zones';
import { GraphqlError } from './dataset';

const METRIC_NAMES = [
  'requests',
  'cachedRequests',
  'bytes',
  'cachedBytes',
  'threats',
  'pageViews',
] as const;

type Traffic = Record<(typeof METRIC_NAMES)[number], number>;

interface TrafficGroup {
  dimensions: { date: string; datetime: string };
  uniq: { uniques: number };
  sum: Traffic & {
    countryMap: { clientCountryName: string; requests: number; bytes: number; threats: number }[];
    responseStatusMap: { edgeResponseStatus: number; requests: number }[];
    contentTypeMap: { edgeResponseContentTypeName: string; requests: number; bytes: number }[];
  };
}

const MEAN_RESPONSE_BYTES = 37_000;
const PEAK_HOUR_UTC = 15;
// Indexed by `Date.getUTCDay()`, which starts on Sunday.
const WEEKDAY_FACTORS = [0.9, 1.02, 1.06, 1.05, 1.03, 1, 0.92];
const COUNTRY_SHARES = {
  US: 0.38,
  DE: 0.16,
  GB: 0.13,
  FR: 0.09,
  CA: 0.08,
  NL: 0.07,
  JP: 0.05,
  BR: 0.04,
};
const STATUS_SHARES = {
  200: 0.81,
  301: 0.04,
  304: 0.11,
  403: 0.008,
  404: 0.028,
  500: 0.001,
  502: 0.003,
};
const CONTENT_TYPE_SHARES = { webp: 0.34, js: 0.24, html: 0.2, css: 0.12, json: 0.1 };

/** Returns a number from `1 - amplitude` to `1 + amplitude` that depends only on `seedParts`. */
function getNoiseFactor(amplitude: number, ...seedParts: (string | number)[]): number {
  const fraction = parseInt(deriveId(...seedParts).slice(0, 4), 16) / 0xffff;
  return 1 + amplitude * (2 * fraction - 1);
}

function getDailyRequestCount(zone: Zone): number {
  if (zone.status !== 'active' || zone.paused) {
    return 0;
  }
  return zone.name === 'example.com' ? 184_000 : 40_000 * getNoiseFactor(0.9, zone.name);
}

function getHourlyTraffic(zone: Zone, hourStartMs: number): Traffic {
  const time = new Date(hourStartMs);
  const peakHour = PEAK_HOUR_UTC * getNoiseFactor(0.4, zone.name, 'peak');
  const hourFactor = 1 + 0.5 * Math.cos(((time.getUTCHours() - peakHour) / 24) * 2 * Math.PI);
  const weekdayFactor = WEEKDAY_FACTORS[time.getUTCDay()] ?? 1;
  const addNoise = (metricName: keyof Traffic, mean: number, amplitude: number): number =>
    Math.round(mean * getNoiseFactor(amplitude, zone.name, hourStartMs, metricName));

  const meanRequests = (getDailyRequestCount(zone) / 24) * hourFactor * weekdayFactor;
  const requests = addNoise('requests', meanRequests, 0.08);
  const bytes = addNoise('bytes', requests * MEAN_RESPONSE_BYTES, 0.08);
  return {
    requests,
    bytes,
    cachedRequests: addNoise('cachedRequests', requests * 0.8, 0.05),
    cachedBytes: addNoise('cachedBytes', bytes * 0.824, 0.05),
    threats: addNoise('threats', requests * 0.0017, 0.6),
    pageViews: addNoise('pageViews', requests * CONTENT_TYPE_SHARES.html, 0.05),
  };
}

/** Sums the hours that start from `startMs` until before `endMs`. Future hours have no traffic. */
export function sumTraffic(zone: Zone, startMs: number, endMs: number): Traffic {
  const total = {
    requests: 0,
    cachedRequests: 0,
    bytes: 0,
    cachedBytes: 0,
    threats: 0,
    pageViews: 0,
  };
  const firstHourMs = Math.ceil(startMs / HOUR_MS) * HOUR_MS;
  for (let hourMs = firstHourMs; hourMs < Math.min(endMs, Date.now()); hourMs += HOUR_MS) {
    const traffic = getHourlyTraffic(zone, hourMs);
    for (const metricName of METRIC_NAMES) {
      total[metricName] += traffic[metricName];
    }
  }
  return total;
}

function createTrafficGroup(bucketStartMs: number, traffic: Traffic): TrafficGroup {
  const datetime = new Date(bucketStartMs).toISOString().replace('.000Z', 'Z');
  return {
    dimensions: { datetime, date: datetime.slice(0, 10) },
    uniq: { uniques: Math.round(traffic.pageViews / 3) },
    sum: {
      ...traffic,
      countryMap: Object.entries(COUNTRY_SHARES).map(([countryCode, share]) => ({
        clientCountryName: countryCode,
        requests: Math.round(traffic.requests * share),
        bytes: Math.round(traffic.bytes * share),
        threats: Math.round(traffic.threats * share),
      })),
      responseStatusMap: Object.entries(STATUS_SHARES).map(([status, share]) => ({
        edgeResponseStatus: Number(status),
        requests: Math.round(traffic.requests * share),
      })),
      contentTypeMap: Object.entries(CONTENT_TYPE_SHARES).map(([contentType, share]) => ({
        edgeResponseContentTypeName: contentType,
        requests: Math.round(traffic.requests * share),
        bytes: Math.round(traffic.bytes * share),
      })),
    },
  };
}

/** Returns one group per bucket, oldest first. Like the provider, it omits empty buckets. */
export function getTrafficGroups(
  zone: Zone,
  startMs: number,
  endMs: number,
  bucketSizeMs: number,
): TrafficGroup[] {
  const groups: TrafficGroup[] = [];
  const firstBucketMs = Math.ceil(startMs / bucketSizeMs) * bucketSizeMs;
  for (let bucketMs = firstBucketMs; bucketMs < endMs; bucketMs += bucketSizeMs) {
    groups.push(createTrafficGroup(bucketMs, sumTraffic(zone, bucketMs, bucketMs + bucketSizeMs)));
  }
  return groups.filter(({ sum }) => sum.requests > 0);
}

export function validateRetention(startMs: number, retentionDays: number): void {
  const retentionMs = retentionDays * DAY_MS;
  if (startMs < Date.now() - retentionMs) {
    throw new GraphqlError(`cannot request data older than ${retentionMs / 1000}s`);
  }
}
