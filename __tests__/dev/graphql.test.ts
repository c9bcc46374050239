import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { sumTraffic } from '../../dev/server/routes/graphql/trafficModel';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../dev/server/state/timestamps';
import { getZone } from '../../dev/server/state/zones';
import type { TestTokenName } from '../../dev/server/testTokens';
import { setUpFakeProvider } from '../support/fakeProvider';
import { sendRequest } from './sendRequest';

const HOURLY_FIELDS = `httpRequests1hGroups(limit: 24, filter: {datetime_geq: $start, datetime_lt: $end}) {
  sum { requests }
}`;

const provider = setUpFakeProvider();

function sendQuery(
  fields: string,
  variables: object = {},
  tokenName?: TestTokenName,
): ReturnType<typeof sendRequest> {
  const endMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const body = {
    query: `query GetTraffic($zoneTags: [string], $start: Time, $end: Time) {
      viewer { zones(filter: {zoneTag_in: $zoneTags}) { ${fields} } }
    }`,
    variables: {
      zoneTags: [ZONE_IDS.exampleCom],
      start: new Date(endMs - DAY_MS),
      end: new Date(endMs),
      ...variables,
    },
  };
  return sendRequest(provider, '/graphql', { method: 'POST', body, tokenName });
}

test('returns only the selected fields of 24 hourly buckets', async () => {
  const { data } = await sendQuery(HOURLY_FIELDS);

  const expectedGroups = Array(24).fill({ sum: { requests: expect.any(Number) } });
  expect(data).toEqual({ viewer: { zones: [{ httpRequests1hGroups: expectedGroups }] } });
});

test('includes the end date in daily buckets', async () => {
  const { data } = await sendQuery('httpRequests1dGroups(limit: 31) { dimensions { date } }', {
    start: getTimestamp({ days: -7 }).slice(0, 10),
    end: getTimestamp({ days: -1 }).slice(0, 10),
  });

  expect(data).toHaveProperty('viewer.zones.0.httpRequests1dGroups.length', 7);
});

test('returns no bucket for a pending zone', async () => {
  const zoneTag = ZONE_IDS.exampleNet;

  const { data } = await sendQuery(`zoneTag ${HOURLY_FIELDS}`, { zoneTags: [zoneTag] });

  expect(data).toHaveProperty('viewer.zones', [{ zoneTag, httpRequests1hGroups: [] }]);
});

test('limits the top URLs', async () => {
  const { data } = await sendQuery('httpRequestsAdaptiveGroups(limit: 5) { count }');

  expect(data).toHaveProperty('viewer.zones.0.httpRequestsAdaptiveGroups.length', 5);
});

test.each([
  ['does not have permission', HOURLY_FIELDS, {}, 'purgeOnly'],
  ['not authorized', HOURLY_FIELDS, {}, 'agency'],
  ['too many zones', HOURLY_FIELDS, { zoneTags: Array(11).fill(ZONE_IDS.exampleCom) }, 'default'],
  ['cannot request data older than', HOURLY_FIELDS, { start: '2020-01-01T00:00:00Z' }, 'default'],
  ['unknown field', 'httpRequests1hGroups(limit: 1) { sum { misspelled } }', {}, 'default'],
] as const)('reports "%s" inside HTTP 200', async (message, fields, variables, tokenName) => {
  const response = await sendQuery(fields, variables, tokenName);

  expect(response).toMatchObject({
    status: 200,
    data: null,
    errors: [{ message: expect.stringContaining(message) }],
  });
});

test('averages about 184K requests and 6.8 GB a day, 82% cached, on example.com', () => {
  const zone = getZone(provider.state, ZONE_IDS.exampleCom);

  const week = sumTraffic(zone, 0, 7 * DAY_MS);

  expect(week.requests / 7 / 184_000).toBeCloseTo(1, 1);
  expect(week.bytes / 7 / 6.8e9).toBeCloseTo(1, 1);
  expect(week.cachedBytes / week.bytes).toBeCloseTo(0.824, 2);
});
