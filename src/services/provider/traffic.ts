import {
  fillMissingBuckets,
  HOUR_MS,
  rankRequestCounts,
  sumTraffic,
  type Traffic,
  type TrafficPoint,
  type TrafficTotals,
  type TrafficWindow,
} from '../../core/analytics/traffic';
import { requireResource } from '../../core/errors/providerError';
import type { ProviderClient } from './client';

interface TrafficGroup {
  dimensions: { datetime?: string; date?: string };
  sum: Partial<TrafficTotals> & {
    countryMap?: { clientCountryName: string; requests: number }[] | null;
    responseStatusMap?: { edgeResponseStatus: number; requests: number }[] | null;
  };
}

interface ZoneTraffic {
  zoneTag: string;
  httpRequests1hGroups?: TrafficGroup[] | null;
  httpRequests1dGroups?: TrafficGroup[] | null;
}

interface TrafficResponse {
  viewer: { zones: ZoneTraffic[] | null };
}

const SUM_SELECTION = `sum {
  requests cachedRequests bytes cachedBytes threats
  countryMap { clientCountryName requests }
  responseStatusMap { edgeResponseStatus requests }
}`;

const HOURLY_TRAFFIC_QUERY = `query GetHourlyTraffic($zoneTag: string, $start: Time, $end: Time) {
  viewer { zones(filter: { zoneTag: $zoneTag }) {
    zoneTag
    httpRequests1hGroups(
      limit: 24, orderBy: [datetime_ASC], filter: { datetime_geq: $start, datetime_lt: $end }
    ) { dimensions { datetime } ${SUM_SELECTION} }
  } }
}`;

const DAILY_TRAFFIC_QUERY = `query GetDailyTraffic($zoneTag: string, $start: Date, $end: Date) {
  viewer { zones(filter: { zoneTag: $zoneTag }) {
    zoneTag
    httpRequests1dGroups(
      limit: 31, orderBy: [date_ASC], filter: { date_geq: $start, date_leq: $end }
    ) { dimensions { date } ${SUM_SELECTION} }
  } }
}`;

const HOURLY_REQUESTS_QUERY = `query GetHourlyRequests($zoneTags: [string!], $start: Time, $end: Time) {
  viewer { zones(filter: { zoneTag_in: $zoneTags }) {
    zoneTag
    httpRequests1hGroups(
      limit: 24, orderBy: [datetime_ASC], filter: { datetime_geq: $start, datetime_lt: $end }
    ) { dimensions { datetime } sum { requests } }
  } }
}`;

function getTimeVariables({ startTime, endTime, bucketMs }: TrafficWindow): Record<string, string> {
  const formatTime = (time: number): string => new Date(time).toISOString().replace('.000Z', 'Z');
  const formatDate = (time: number): string => formatTime(time).slice(0, 'YYYY-MM-DD'.length);
  return bucketMs === HOUR_MS
    ? { start: formatTime(startTime), end: formatTime(endTime) }
    : { start: formatDate(startTime), end: formatDate(endTime - bucketMs) };
}

function toTrafficPoint({ dimensions, sum }: TrafficGroup): TrafficPoint {
  return {
    startTime: Date.parse(dimensions.datetime ?? dimensions.date ?? ''),
    requests: sum.requests ?? 0,
    cachedRequests: sum.cachedRequests ?? 0,
    bytes: sum.bytes ?? 0,
    cachedBytes: sum.cachedBytes ?? 0,
    threats: sum.threats ?? 0,
  };
}

export async function getTraffic(
  client: ProviderClient,
  zoneId: string,
  trafficWindow: TrafficWindow,
): Promise<Traffic> {
  const { viewer } = await client.queryGraphql<TrafficResponse>(
    trafficWindow.bucketMs === HOUR_MS ? HOURLY_TRAFFIC_QUERY : DAILY_TRAFFIC_QUERY,
    { zoneTag: zoneId, ...getTimeVariables(trafficWindow) },
  );
  const zone = requireResource(viewer.zones?.[0]);
  const groups = zone.httpRequests1hGroups ?? zone.httpRequests1dGroups ?? [];
  const points = fillMissingBuckets(groups.map(toTrafficPoint), trafficWindow);
  const countries = groups
    .flatMap(({ sum }) => sum.countryMap ?? [])
    .map(({ clientCountryName, requests }) => ({ key: clientCountryName, requests }));
  const statusCodes = groups
    .flatMap(({ sum }) => sum.responseStatusMap ?? [])
    .map(({ edgeResponseStatus, requests }) => ({ key: String(edgeResponseStatus), requests }));
  return {
    points,
    totals: sumTraffic(points),
    countries: rankRequestCounts(countries),
    statusCodes: rankRequestCounts(statusCodes),
  };
}

/** Resolves the requests per hour by zone id. The provider accepts at most 10 `zoneIds`. */
export async function getHourlyRequestCounts(
  client: ProviderClient,
  zoneIds: readonly string[],
  trafficWindow: TrafficWindow,
): Promise<Record<string, number[]>> {
  const { viewer } = await client.queryGraphql<TrafficResponse>(HOURLY_REQUESTS_QUERY, {
    zoneTags: zoneIds,
    ...getTimeVariables(trafficWindow),
  });
  return Object.fromEntries(
    zoneIds.map(zoneId => {
      const groups = viewer.zones?.find(({ zoneTag }) => zoneTag === zoneId)?.httpRequests1hGroups;
      const points = fillMissingBuckets((groups ?? []).map(toTrafficPoint), trafficWindow);
      return [zoneId, points.map(({ requests }) => requests)];
    }),
  );
}
