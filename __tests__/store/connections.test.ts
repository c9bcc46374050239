import { ACCOUNT_IDS } from '../../dev/server/fixtureIds';
import { getToken } from '../../dev/server/state/tokens';
import { addZones } from '../../dev/server/state/zones';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { searchZones } from '../../src/core/zone/searchZones';
import {
  accountSelected,
  selectActiveConnection,
} from '../../src/store/connections/connectionsSlice';
import { addConnection } from '../../src/store/connections/connectionThunks';
import { inspectToken } from '../../src/store/connections/inspectToken';
import { selectPermissionState } from '../../src/store/permissions/permissionSelectors';
import { inventoryQuery } from '../../src/store/zones/inventoryQuery';
import { selectAccounts, selectConnectionZones } from '../../src/store/zones/zoneSelectors';
import { zoneSettingQuery } from '../../src/store/zoneSettings/zoneSettingQuery';
import { setUpFakeProvider } from '../support/fakeProvider';
import { createSession, createTestServices, openStore } from '../support/testStore';

const provider = setUpFakeProvider();

async function inspect(tokenInput) {
  const { store } = await openStore(createTestServices(provider));
  return store.dispatch(inspectToken(tokenInput));
}

describe('connecting', () => {
  test('stores the bare token of a pasted header', async () => {
    const services = createTestServices(provider);
    const { store } = await openStore(services);

    await store.dispatch(
      addConnection(
        'Production',
        await store.dispatch(inspectToken(` "Bearer ${TEST_TOKENS.default.secret}"\n`)),
      ),
    );

    expect([...services.tokenStorage.entries.values()]).toEqual([TEST_TOKENS.default.secret]);
  });

  test('verifies, then lists zones and accounts, and sends nothing else', async () => {
    await inspect(TEST_TOKENS.default.secret);

    const [firstPath, ...otherPaths] = provider.requests.map(request => request.path);
    expect([firstPath, otherPaths.sort()]).toEqual([
      '/user/tokens/verify',
      ['/accounts', '/zones'],
    ]);
  });

  test('refuses a Global API Key without sending it', async () => {
    expect(await inspect('0a'.repeat(18) + 'f')).toEqual({ status: 'globalApiKey' });
    expect(provider.requests).toEqual([]);
  });

  test.each([
    ['expired', 'tokenExpired'],
    ['notYetValid', 'tokenNotYetValid'],
    ['ipRestricted', 'ipRestricted'],
  ])('refuses the %s token as %s', async (tokenName, kind) => {
    expect(await inspect(TEST_TOKENS[tokenName].secret)).toMatchObject({
      status: 'failed',
      error: { kind },
    });
  });

  test('verifies an account-owned token at its account', async () => {
    const { identity } = await inspect(TEST_TOKENS.accountOwned.secret);

    expect(identity).toMatchObject({ tokenKind: 'account', tokenAccountId: ACCOUNT_IDS.studio });
  });

  test('verifies an unprefixed account-owned token after the user endpoint refuses it', async () => {
    const secret = 'legacy-account-token'.padEnd(40, 'X');
    getToken(provider.state, 'accountOwned').secret = secret;

    expect(await inspect(secret)).toMatchObject({
      status: 'usable',
      identity: { tokenKind: 'account' },
    });
  });

  test('names the connection that already has the token', async () => {
    const { store } = await createSession(provider);

    expect(await store.dispatch(inspectToken(TEST_TOKENS.default.secret))).toEqual({
      status: 'alreadyConnected',
      connectionLabel: 'Production',
    });
  });
});

describe('the inventory', () => {
  test('derives the account from the zone when the account list is empty', async () => {
    const { store, scope } = await createSession(provider, { tokenName: 'zoneScoped' });

    expect(selectAccounts(store.getState(), scope.connectionId)).toEqual([
      { id: ACCOUNT_IDS.studio, name: 'Example Studio' },
    ]);
  });

  test('holds every page of zones', async () => {
    addZones(provider.state, ACCOUNT_IDS.studio, 50);

    const { store, scope } = await createSession(provider);

    expect(selectConnectionZones(store.getState(), scope.connectionId)).toHaveLength(53);
  });

  test.each(['BÜCHER', 'xn--bcher', 'https://www.bücher.example/neu?x=1'])(
    'finds an internationalized zone by %j',
    async searchText => {
      const { inventory } = await inspect(TEST_TOKENS.agency.secret);

      expect(searchZones(inventory.zones, searchText).map(zone => zone.displayName)).toEqual([
        'bücher.example',
      ]);
    },
  );
});

describe('a stored connection', () => {
  test('remembers its account after a restart', async () => {
    const { store, scope, services, close } = await createSession(provider, {
      tokenName: 'agency',
    });
    store.dispatch(
      accountSelected({ connectionId: scope.connectionId, accountId: ACCOUNT_IDS.retail }),
    );
    await close();

    const reopened = await openStore(services);

    expect(selectActiveConnection(reopened.store.getState()).lastAccountId).toBe(
      ACCOUNT_IDS.retail,
    );
  });

  test('becomes invalid when its token is revoked', async () => {
    const { store, scope } = await createSession(provider);
    provider.injectFault({ type: 'invalidToken' });

    await store.dispatch(inventoryQuery.refetch({ connectionId: scope.connectionId }));

    expect(selectActiveConnection(store.getState()).tokenStatus).toBe('invalid');
  });

  test('keeps its status and permissions when an IP filter refuses a request', async () => {
    const { store, scope } = await createSession(provider);
    getToken(provider.state, 'default').allowedIpRanges = ['198.51.100.0/24'];

    const { error } = await store.dispatch(
      zoneSettingQuery.refetch({ ...scope, settingId: 'ssl' }),
    );

    expect({
      errorKind: error.kind,
      tokenStatus: selectActiveConnection(store.getState()).tokenStatus,
      permissionStatus: selectPermissionState(store.getState(), scope, 'zoneSettings.read').status,
    }).toEqual({ errorKind: 'ipRestricted', tokenStatus: 'active', permissionStatus: 'granted' });
  });
});
