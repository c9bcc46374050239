import type { ProviderClient } from './client';

const PAGE_SIZE = 100;

const EVENTS_QUERY = `
query ListSecurityEvents($zoneTag: string, $filter: FirewallEventsAdaptiveFilter_InputObject) {
  viewer { zones(filter: { zoneTag: $zoneTag }) {
    firewallEventsAdaptive(filter: $filter, limit: ${PAGE_SIZE}, orderBy: [datetime_DESC]) {
      datetime action source ruleId rayName clientIP clientAsn clientCountryName
      clientRequestHTTPHost clientRequestHTTPMethodName clientRequestPath userAgent
    }
  } }
}`;

const LIMITS_QUERY = `
query GetSecurityEventLimits($zoneTag: string) {
  viewer { zones(filter: { zoneTag: $zoneTag }) {
    settings { firewallEventsAdaptive { maxDuration notOlderThan } }
  } }
}`;

export interface SecurityEvent {
  datetime: string;
  action: string | null;
  source: string | null;
  ruleId: string | null;
  /** Not unique: one request can produce several events. */
  rayName: string | null;
  clientIP: string | null;
  clientAsn: string | null;
  /** A country code, despite its name. */
  clientCountryName: string | null;
  clientRequestHTTPHost: string | null;
  clientRequestHTTPMethodName: string | null;
  clientRequestPath: string | null;
  userAgent: string | null;
}

export interface SecurityEventPage {
  events: SecurityEvent[];
  /** The `endTime` of the next, older page. Absent on the last page. */
  nextEndTime?: number;
}

interface ZoneResponse<Fields> {
  viewer: { zones: Partial<Fields>[] | null };
}

function formatGraphqlTime(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

/**
 * Lists the newest events from `startTime` to `endTime`, both inclusive and in milliseconds. The
 * dataset has no cursor, so consecutive pages overlap by one second.
 */
export async function listSecurityEvents(
  client: ProviderClient,
  zoneId: string,
  { startTime, endTime }: { startTime: number; endTime: number },
): Promise<SecurityEventPage> {
  if (endTime < startTime) {
    return { events: [] };
  }
  const { viewer } = await client.queryGraphql<
    ZoneResponse<{ firewallEventsAdaptive: SecurityEvent[] | null }>
  >(EVENTS_QUERY, {
    zoneTag: zoneId,
    filter: {
      datetime_geq: formatGraphqlTime(startTime),
      datetime_leq: formatGraphqlTime(endTime),
    },
  });
  const events = viewer.zones?.[0]?.firewallEventsAdaptive ?? [];
  const lastEvent = events[PAGE_SIZE - 1];
  if (lastEvent === undefined) {
    return { events };
  }
  // When one second fills a whole page, the next page must skip it or it would repeat forever.
  return { events, nextEndTime: Math.min(Date.parse(lastEvent.datetime), endTime - 1000) };
}

/** Resolves how many seconds back from now the zone's plan lets one query reach. */
export async function getMaxEventRange(
  client: ProviderClient,
  zoneId: string,
): Promise<number | null> {
  const { viewer } = await client.queryGraphql<
    ZoneResponse<{
      settings: {
        firewallEventsAdaptive: { maxDuration: number; notOlderThan: number } | null;
      } | null;
    }>
  >(LIMITS_QUERY, { zoneTag: zoneId });
  const limits = viewer.zones?.[0]?.settings?.firewallEventsAdaptive;
  return limits ? Math.min(limits.maxDuration, limits.notOlderThan) : null;
}
