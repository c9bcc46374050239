import { inspect } from 'node:util';

import { FAULT_TYPES } from '../../dev/server/faultTypes';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { exportActivity } from '../../src/store/activity/exportActivity';
import { createConnectionClient } from '../../src/store/connections/connectionClient';
import { replaceToken } from '../../src/store/connections/connectionThunks';
import { inspectToken } from '../../src/store/connections/inspectToken';
import { permissionsCleared } from '../../src/store/permissions/permissionsSlice';
import { setUpFakeProvider } from '../support/fakeProvider';
import { createTestServices } from '../support/testStore';
import { blockAddress, createSessionWith, refreshInventory } from './deviceHelpers';

const mockReducerCalls = [];

// The root reducer is the only place that sees every action, including those of thunks.
jest.mock('redux-persist', () => {
  const library = jest.requireActual('redux-persist');
  return {
    ...library,
    persistReducer: (config, reducer) =>
      library.persistReducer(config, (previousState, action) => {
        const state = reducer(previousState, action);
        mockReducerCalls.push({ action, state });
        return state;
      }),
  };
});

const SECRETS = ['default', 'expired', 'readOnly'].map(name => TEST_TOKENS[name].secret);

const provider = setUpFakeProvider();

function containsSecret(value) {
  const options = { depth: null, maxArrayLength: null, maxStringLength: null, showHidden: true };
  const text = inspect(value, options);
  return SECRETS.some(secret => text.includes(secret));
}

/** Fails a change, a query and a direct request with `type`, then recovers. Resolves the errors. */
async function collectErrors(session, type) {
  const { store, scope, services } = session;
  const { requestTimeoutMs } = services;
  services.requestTimeoutMs = type === 'timeout' ? 50 : requestTimeoutMs;
  const { client } = store.dispatch(createConnectionClient(scope.connectionId));
  // A long Retry-After ends the rate-limit backoff without a sleep.
  provider.injectFault({ type, retryAfterSeconds: 60 });
  const errors = [
    await blockAddress(session),
    await refreshInventory(session),
    await client.get('/zones').catch(error => error),
  ];

  provider.clearFaults();
  services.requestTimeoutMs = requestTimeoutMs;
  store.dispatch(permissionsCleared(scope));
  await refreshInventory(session);
  return errors;
}

test('a flow with every kind of failure leaves the token only in token storage', async () => {
  const consoleSpies = ['debug', 'info', 'log', 'warn', 'error'].map(method =>
    jest.spyOn(console, method),
  );
  const services = createTestServices(provider);
  const setItems = jest.spyOn(services.keyValueStorage, 'setItems');
  const session = await createSessionWith(provider, { notifyOnFailure: true }, { services });
  const { store, scope } = session;

  await blockAddress(session);
  const errors = [await store.dispatch(inspectToken(TEST_TOKENS.expired.secret))];
  for (const type of FAULT_TYPES) {
    errors.push(...(await collectErrors(session, type)));
  }
  const inspection = await store.dispatch(inspectToken(TEST_TOKENS.readOnly.secret));
  await store.dispatch(replaceToken(scope.connectionId, inspection));
  await store.dispatch(exportActivity(session.getActivityEntries()));
  await session.close();

  const outputs = {
    actions: mockReducerCalls.map(({ action }) => action),
    states: mockReducerCalls.map(({ state }) => JSON.stringify(state)),
    persistedValues: setItems.mock.calls,
    consoleOutput: consoleSpies.map(spy => spy.mock.calls),
    errors,
    notifications: services.notifications.displayed.get(),
    reports: services.fileSharing.sharedFiles.get(),
    requests: provider.requests.map(({ path, query, body }) => ({ path, query, body })),
    tokenStorage: [...services.tokenStorage.entries],
  };
  expect(outputs.notifications).toHaveLength(FAULT_TYPES.length);
  expect(Object.keys(outputs).filter(name => outputs[name].length === 0)).toEqual([]);
  expect(Object.keys(outputs).filter(name => containsSecret(outputs[name]))).toEqual([
    'tokenStorage',
  ]);
});
