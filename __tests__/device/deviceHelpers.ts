import { createIpAccessRule } from '../../src/services/provider/ipAccessRules';
import { executeChange } from '../../src/store/changes/executeChange';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { inventoryQuery } from '../../src/store/zones/inventoryQuery';
import { createSession, openStore } from '../support/testStore';

export const USER_DATA_CHUNK_KEY = 'chunk/0/persist:userData';

export async function createSessionWith(provider, preferences, options?) {
  const session = await createSession(provider, options);
  session.services.notifications.permission.set('granted');
  session.store.dispatch(preferencesChanged(preferences));
  return session;
}

export async function reopenSession(session) {
  await session.close();
  return { ...session, ...(await openStore(session.services)) };
}

export function blockAddress({ store, scope }) {
  return store.dispatch(
    executeChange({
      scope,
      permission: 'firewallServices.edit',
      summary: 'Block 203.0.113.7',
      invalidates: [],
      sendRequest: client =>
        createIpAccessRule(client, scope.zoneId, {
          mode: 'block',
          configuration: { target: 'ip', value: '203.0.113.7' },
          notes: '',
        }),
    }),
  );
}

export function refreshInventory({ store, scope }) {
  return store.dispatch(inventoryQuery.refetch({ connectionId: scope.connectionId }));
}

export function waitForState(store, predicate) {
  return new Promise<void>(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Keeps the next system prompt open, and returns the function that answers it. */
export function deferNextPrompt({ biometrics }) {
  let answerPrompt;
  const result = new Promise(resolve => {
    answerPrompt = resolve;
  });
  jest.spyOn(biometrics, 'authenticate').mockReturnValueOnce(result);
  return answerPrompt;
}
