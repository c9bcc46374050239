import { getTrafficWindow } from '../../core/analytics/traffic';
import type { ProviderClient } from './client';

export interface TopUrl {
  /** As visitors sent it, so it can have a port. */
  host: string;
  /** Without the query string. */
  path: string;
  /** An estimate from sampled data. */
  requestCount: number;
}

interface RequestGroup {
  count: number;
  dimensions: { clientRequestHTTPHost: string; clientRequestPath: string };
}

interface TopUrlsResponse {
  viewer: { zones: { httpRequestsAdaptiveGroups: RequestGroup[] | null }[] | null };
}

const TOP_URLS_QUERY = `query GetTopUrls($zoneTag: string, $start: Time, $end: Time) {
  viewer { zones(filter: { zoneTag: $zoneTag }) {
    httpRequestsAdaptiveGroups(
      limit: 100
      orderBy: [count_DESC]
      filter: {
        datetime_geq: $start, datetime_lt: $end, requestSource: "eyeball"
        edgeResponseStatus_geq: 200, edgeResponseStatus_lt: 400
      }
    ) { count dimensions { clientRequestHTTPHost clientRequestPath } }
  } }
}`;

/** Resolves the most requested URLs of the 24 hours up to `currentTime`, in descending order. */
export async function listTopUrls(
  client: ProviderClient,
  zoneId: string,
  currentTime: number,
): Promise<TopUrl[]> {
  const { startTime, endTime } = getTrafficWindow('24h', currentTime);
  const { viewer } = await client.queryGraphql<TopUrlsResponse>(TOP_URLS_QUERY, {
    zoneTag: zoneId,
    start: new Date(startTime).toISOString(),
    end: new Date(endTime).toISOString(),
  });
  return (viewer.zones?.[0]?.httpRequestsAdaptiveGroups ?? []).map(({ count, dimensions }) => ({
    host: dimensions.clientRequestHTTPHost,
    path: dimensions.clientRequestPath,
    requestCount: count,
  }));
}
