import { TEST_TOKENS } from '../../dev/server/testTokens';
import { loadActivity, repairActivity } from '../../src/store/activity/loadActivity';
import { executeChange } from '../../src/store/changes/executeChange';
import { selectActiveConnection } from '../../src/store/connections/connectionsSlice';
import { replaceToken } from '../../src/store/connections/connectionThunks';
import { inspectToken } from '../../src/store/connections/inspectToken';
import { deleteStoredData } from '../../src/store/persistence/storageCleanup';
import { createSession, createTestServices, openStore } from '../support/testStore';
import {
  blockAddress,
  createSessionWith,
  refreshInventory,
  reopenSession,
  USER_DATA_CHUNK_KEY,
} from './deviceHelpers';

const getTokens = ({ tokenStorage }) => [...tokenStorage.entries.values()];

function replaceSlice(sliceName, value) {
  return ({ entries }) => {
    const slices = JSON.parse(entries.get(USER_DATA_CHUNK_KEY));
    entries.set(
      USER_DATA_CHUNK_KEY,
      JSON.stringify({ ...slices, [sliceName]: JSON.stringify(value) }),
    );
  };
}

async function replaceWithReadOnlyToken({ store, scope }) {
  const inspection = await store.dispatch(inspectToken(TEST_TOKENS.readOnly.secret));
  await store.dispatch(replaceToken(scope.connectionId, inspection));
}

export function describeStorage(provider) {
  async function createStoredServices() {
    const { services, close } = await createSessionWith(provider, { appLock: true });
    await close();
    return services;
  }

  describe('storage faults', () => {
    test.each([
      ['a read error', ({ fault }) => fault.set('read')],
      ['truncated JSON', ({ entries }) => entries.set(USER_DATA_CHUNK_KEY, '{"connections":')],
      ['an empty value', ({ entries }) => entries.set(USER_DATA_CHUNK_KEY, '')],
      ['an array', ({ entries }) => entries.set(USER_DATA_CHUNK_KEY, '[]')],
      ['a missing chunk', ({ entries }) => entries.delete(USER_DATA_CHUNK_KEY)],
      ['a missing header', ({ entries }) => entries.delete('persist:userData')],
      ['missing preferences', replaceSlice('preferences', undefined)],
      ['preferences without appLock', replaceSlice('preferences', { theme: 'dark' })],
      [
        'a malformed connection',
        replaceSlice('connections', { items: [{}], activeConnectionId: null }),
      ],
      ['a null slice', replaceSlice('pins', null)],
      ['a newer format', replaceSlice('_persist', { version: 99 })],
    ])('neither opens nor changes user data with %s', async (_description, corruptStorage) => {
      const services = await createStoredServices();
      corruptStorage(services.keyValueStorage);
      const expectedEntries = new Map(services.keyValueStorage.entries);

      await expect(openStore(services)).rejects.toBeDefined();

      expect(services.keyValueStorage.entries).toEqual(expectedEntries);
      expect(getTokens(services)).toEqual([TEST_TOKENS.default.secret]);
    });

    test('keeps App Lock when a reset cannot delete the tokens', async () => {
      const services = await createStoredServices();
      services.tokenStorage.fault.set('write');

      await expect(deleteStoredData(services)).rejects.toThrow('write fault');

      expect((await openStore(services)).store.getState().lock.isLocked).toBe(true);
    });

    test('deletes the tokens of an earlier installation', async () => {
      const services = createTestServices(provider);
      services.tokenStorage.entries.set('earlier', TEST_TOKENS.agency.secret);

      await createSession(provider, { services });

      expect(getTokens(services)).toEqual([TEST_TOKENS.default.secret]);
    });

    test('deletes a replaced token once the new reference is stored', async () => {
      const session = await createSession(provider);

      await replaceWithReadOnlyToken(session);

      const { tokenRef } = selectActiveConnection(session.store.getState());
      expect(session.services.keyValueStorage.entries.get(USER_DATA_CHUNK_KEY)).toContain(tokenRef);
      expect(getTokens(session.services)).toEqual([TEST_TOKENS.readOnly.secret]);
    });

    test('keeps a replaced token when the new reference cannot be stored', async () => {
      const session = await reopenSession(await createSession(provider));
      jest
        .spyOn(session.services.keyValueStorage, 'setItems')
        .mockRejectedValue(new Error('Disk full'));
      // redux-persist logs a failed write outside release builds.
      jest.mocked(console.error).mockImplementation(() => undefined);

      await replaceWithReadOnlyToken(session);

      expect(getTokens(session.services)).toContain(TEST_TOKENS.default.secret);
    });

    test.each([
      ['missing', 'invalid', ({ entries }) => entries.clear()],
      ['temporarily unreadable', 'active', ({ fault }) => fault.set('read')],
    ])(
      'treats a %s Keychain entry as an %s token',
      async (_description, expected, breakStorage) => {
        const session = await createSession(provider);
        breakStorage(session.services.tokenStorage);

        await refreshInventory(session);

        expect(selectActiveConnection(session.store.getState()).tokenStatus).toBe(expected);
      },
    );

    test('rebuilds an unreadable cache', async () => {
      const previousSession = await createSession(provider);
      const { entries } = previousSession.services.keyValueStorage;
      const cacheKey = [...entries.keys()].find(key => /^chunk\/0\/cache\/.*inventory/.test(key));
      entries.set(cacheKey, '{"version":');
      const session = await reopenSession(previousSession);

      await refreshInventory(session);
      await refreshInventory(session);

      expect(JSON.parse(entries.get(cacheKey)).value.data.zones).toHaveLength(3);
    });

    test('logs a change interrupted by a kill as a failure with an unknown outcome', async () => {
      const session = await createSession(provider);
      await new Promise(onSend => {
        const sendRequest = () => new Promise(() => onSend(undefined));
        const change = { permission: 'firewallServices.edit', summary: 'Block', invalidates: [] };
        void session.store.dispatch(
          executeChange({ ...change, scope: session.scope, sendRequest }),
        );
      });

      const { store } = await reopenSession(session);
      await store.dispatch(loadActivity());

      expect(store.getState().activity.entries).toMatchObject([
        { result: 'failure', isOutcomeUnknown: true },
      ]);
    });

    test.each([
      '{"version":',
      '{"version":1}',
      '{"version":1,"entries":[null]}',
      '{"version":1,"entries":[{}]}',
    ])('repairs a log with the page %s and keeps the other entries', async pageJson => {
      const session = await createSession(provider);
      await blockAddress(session);
      await session.services.keyValueStorage.setItems({
        'activity/1': '1',
        'chunk/0/activity/1': pageJson,
      });
      const { store } = await reopenSession(session);
      await store.dispatch(loadActivity());
      expect(store.getState().activity.status).toBe('unreadable');

      expect(await store.dispatch(repairActivity())).toBe(true);

      expect(store.getState().activity.entries).toMatchObject([{ summary: 'Block 203.0.113.7' }]);
    });
  });
}
