import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

export interface SecurityEvent {
  [fieldName: string]: string | null;
  datetime: string;
}

const EVENT_COUNT = 240;
const EVENT_INTERVAL_MINUTES = 5;
const BROWSER = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

const CLIENTS = [
  ['203.0.113.45', '64501', 'NL', 'python-requests/2.32.3'],
  ['203.0.113.181', '64501', 'US', 'Go-http-client/2.0'],
  ['198.51.100.23', '64502', 'DE', BROWSER],
  ['2001:db8:71::2c', '64500', 'SG', 'ExampleScraper/3.1'],
  ['198.51.100.204', '64505', 'BR', 'curl/8.9.1'],
  ['192.0.2.14', '64496', 'GB', BROWSER],
] as const;

/** `percentage` is the share of all events. */
const SCENARIOS = [
  { percentage: 38, client: CLIENTS[0], request: 'POST /wp-login.php', match: 'ratelimit block' },
  { percentage: 6, client: CLIENTS[0], request: 'POST /xmlrpc.php', match: 'firewallCustom block' },
  { percentage: 21, client: CLIENTS[1], request: 'GET /.env', match: 'firewallManaged block' },
  { percentage: 14, client: CLIENTS[2], request: 'POST /login', match: 'ip block' },
  { percentage: 11, client: CLIENTS[3], request: 'GET /pricing', match: 'asn managed_challenge' },
  { percentage: 7, client: CLIENTS[4], request: 'GET /search', match: 'firewallManaged log' },
  { percentage: 3, client: CLIENTS[5], request: 'GET /admin', match: 'firewallCustom skip' },
];

// Sorting by a hash shuffles the scenarios in the same way on every run.
const SCENARIO_CYCLE = SCENARIOS.flatMap(scenario =>
  Array.from({ length: scenario.percentage }, (_, index) => ({
    ...scenario,
    sortKey: deriveId(index, scenario.request),
  })),
).sort((left, right) => left.sortKey.localeCompare(right.sortKey));

/** Keyed by zone id, newest first. Zones that are not active have no events. */
export const securityEvents = defineCollection((zoneId, state): SecurityEvent[] => {
  const zone = getZone(state, zoneId);
  const scenarios =
    zone.status === 'active' ? [SCENARIO_CYCLE, SCENARIO_CYCLE, SCENARIO_CYCLE].flat() : [];
  return scenarios.slice(0, EVENT_COUNT).map(({ client, request, match }, index) => {
    const [clientIP, clientAsn, clientCountryName, userAgent] = client;
    const [method = '', path = ''] = request.split(' ');
    const [source = '', action = ''] = match.split(' ');
    return {
      datetime: getTimestamp({ minutes: -2 - index * EVENT_INTERVAL_MINUTES }).replace(/\.\d+/, ''),
      action,
      source,
      ruleId: deriveId('securityRule', match),
      rayName: deriveId('ray', zoneId, index).slice(0, 16),
      clientIP,
      clientAsn,
      clientCountryName,
      clientRequestHTTPHost: zone.name,
      clientRequestHTTPMethodName: method,
      clientRequestPath: path,
      userAgent,
    };
  });
});
