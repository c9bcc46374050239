import { createFakeClock } from '../../dev/fakes/fakeClock';
import { ACCOUNT_IDS, ZONE_IDS } from '../../dev/server/fixtureIds';
import { addZones } from '../../dev/server/state/zones';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { toProviderError } from '../../src/core/errors/providerError';
import {
  createProviderClient,
  encodePath,
  listAllByCursor,
  listAllPages,
} from '../../src/services/provider/client';
import { setUpFakeProvider } from '../support/fakeProvider';

const PURGE_PATH = `/zones/${ZONE_IDS.exampleCom}/purge_cache`;

const provider = setUpFakeProvider();
let clock;

beforeEach(() => {
  clock = createFakeClock();
  clock.setSleepMode('immediate');
});

function createClient(tokenName = 'default') {
  return createProviderClient({
    baseUrl: provider.baseUrl,
    timeoutMs: 15_000,
    clock,
    verifyPath: '/user/tokens/verify',
    getToken: async () => TEST_TOKENS[tokenName].secret,
    isNetworkAvailable: () => true,
  });
}

describe('a refused request', () => {
  test.each([
    ['noCachePurge', 'permissionDenied'],
    ['expired', 'tokenExpired'],
    ['notYetValid', 'tokenNotYetValid'],
    ['ipRestricted', 'ipRestricted'],
  ])('with the %s token has the kind %s', async (tokenName, kind) => {
    const error = await createClient(tokenName)
      .post(PURGE_PATH, { purge_everything: true })
      .catch(toProviderError);

    expect(error.kind).toBe(kind);
  });

  test('is not diagnosed when verification fails too', async () => {
    provider.injectFault({ type: 'serverError', pathPattern: 'verify' });

    const error = await createClient('noCachePurge')
      .post(PURGE_PATH, { purge_everything: true })
      .catch(toProviderError);

    expect(error.kind).toBe('unauthorized');
  });
});

describe('a rate-limited request', () => {
  test('is retried after 2, 4 and 8 seconds', async () => {
    provider.injectFault({ type: 'rateLimited' });

    await createClient().get('/zones').catch(toProviderError);

    expect(clock.sleepDurationsMs).toEqual([2000, 4000, 8000]);
  });

  test('resolves once a retry succeeds', async () => {
    provider.injectFault({ type: 'rateLimited', count: 2 });

    expect(await createClient().get('/zones')).toHaveLength(3);
  });

  test.each([{ type: 'rateLimited', retryAfterSeconds: 300 }, { type: 'lockout' }])(
    'is not retried after %j',
    async fault => {
      provider.injectFault(fault);

      await createClient().get('/zones').catch(toProviderError);

      expect(provider.requests).toHaveLength(1);
    },
  );
});

describe('pagination', () => {
  function createPagedClient(envelopes) {
    return { request: async () => envelopes.shift() };
  }

  test('requests the remaining pages before any of them has answered', async () => {
    addZones(provider.state, ACCOUNT_IDS.studio, 150);
    const client = createClient();
    let pendingCount = 0;
    let maxPendingCount = 0;
    const countingClient = {
      request(request) {
        maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
        return client.request(request).finally(() => pendingCount--);
      },
    };

    await listAllPages(countingClient, '/zones', { pageSize: 50 });

    expect(maxPendingCount).toBe(3);
  });

  test('reads until a short page when the total is unknown', async () => {
    const client = createPagedClient([{ result: [1, 2] }, { result: [3, 4] }, { result: [5] }]);

    expect(await listAllPages(client, '/items', { pageSize: 2 })).toEqual([1, 2, 3, 4, 5]);
  });

  test('follows a cursor past an empty page', async () => {
    const client = createPagedClient([
      { result: [], result_info: { cursor: 'next' } },
      { result: [1], result_info: { cursor: '' } },
    ]);

    expect(await listAllByCursor(client, '/items', { query: {} })).toEqual([1]);
  });
});

describe('encodePath', () => {
  test('keeps a value in one segment', () => {
    expect(encodePath`/values/${'/docs/a?b#c'}`).toBe('/values/%2Fdocs%2Fa%3Fb%23c');
  });

  test.each(['', '.', '..'])('refuses %j, which would address the parent', segment => {
    expect(() => encodePath`/values/${segment}`).toThrow(RangeError);
  });
});
