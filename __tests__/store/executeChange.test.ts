import { grantPermissions } from '../../dev/server/state/tokens';
import { ProviderRequestError } from '../../src/core/errors/providerError';
import { executeChange } from '../../src/store/changes/executeChange';
import { selectChangeBlocker } from '../../src/store/changes/selectChangeBlocker';
import { selectRateLimitRetry } from '../../src/store/connectivity/connectivitySlice';
import { selectPermissionState } from '../../src/store/permissions/permissionSelectors';
import {
  overrideInferredDenial,
  recheckPermissions,
} from '../../src/store/permissions/recheckPermissions';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { createSession } from '../support/testStore';

const provider = setUpFakeProvider();

function sendChange({ store, scope }, overrides) {
  return store.dispatch(
    executeChange({
      scope,
      permission: 'cachePurge.edit',
      summary: 'Purge 1 tag',
      invalidates: [],
      sendRequest: client => client.post(`/zones/${scope.zoneId}/purge_cache`, { tags: ['home'] }),
      ...overrides,
    }),
  );
}

const getStoredText = ({ services }) => [...services.keyValueStorage.entries.values()].join('');
const getBlocker = ({ store, scope }) =>
  selectChangeBlocker(store.getState(), scope, 'cachePurge.edit');

test('logs a success with the names of its connection, account and zone', async () => {
  const session = await createSession(provider);

  await sendChange(session);

  expect(session.getActivityEntries()).toMatchObject([
    {
      result: 'success',
      connectionLabel: 'Production',
      accountName: 'Example Studio',
      zoneName: 'example.com',
    },
  ]);
});

test('stores the pending entry before it sends the request', async () => {
  const session = await createSession(provider);

  const { result: storedText } = await sendChange(session, {
    sendRequest: async () => getStoredText(session),
  });

  expect(storedText).toContain('"result":"pending"');
});

test('does not store a sensitive value', async () => {
  const session = await createSession(provider);

  await sendChange(session, {
    fieldChanges: [{ label: 'Value', after: 'sensitive-value', isSensitive: true }],
  });

  expect(getStoredText(session)).not.toContain('sensitive-value');
});

test.each([
  ['a sensitive field', { fieldChanges: [{ label: 'Value', isSensitive: true }] }],
  ['hasSensitiveValue', { hasSensitiveValue: true }],
])('does not store the provider message of a change with %s', async (_, overrides) => {
  const session = await createSession(provider);
  const error = { kind: 'rejected', message: 'Invalid value "sensitive-value"' };

  const outcome = await sendChange(session, {
    ...overrides,
    sendRequest: () => Promise.reject(new ProviderRequestError(error)),
  });

  expect(outcome.error).toEqual(error);
  expect(getStoredText(session)).not.toContain('sensitive-value');
});

test('a denied read after an accepted write does not deny the write permission', async () => {
  const session = await createSession(provider);

  const outcome = await sendChange(session, {
    async sendRequest(client) {
      await client.post(`/zones/${session.scope.zoneId}/purge_cache`, { tags: ['home'] });
      throw new ProviderRequestError({ kind: 'permissionDenied' });
    },
  });

  expect(outcome.error.isOutcomeUnknown).toBe(true);
  expect(getBlocker(session)).toBeNull();
});

test('a change that sends no write does not grant the write permission', async () => {
  const session = await createSession(provider, { tokenName: 'noPermissionInfo' });

  await sendChange(session, {
    sendRequest: client => client.get(`/zones/${session.scope.zoneId}`),
  });

  expect(
    selectPermissionState(session.store.getState(), session.scope, 'cachePurge.edit').status,
  ).toBe('unknown');
});

test('reports a rate limit until the last of two concurrent retries has settled', async () => {
  const session = await createSession(provider);
  const sleepResolvers = [];
  const backoffStart = new Promise(resolveBackoffStart => {
    session.services.clock.sleep = () =>
      new Promise(resolve => {
        if (sleepResolvers.push(resolve) === 2) {
          resolveBackoffStart();
        }
      });
  });
  provider.injectFault({ type: 'rateLimited', count: 2 });
  const outcomes = [sendChange(session), sendChange(session)];
  await backoffStart;

  sleepResolvers[0]();
  await Promise.race(outcomes);
  expect(selectRateLimitRetry(session.store.getState())).toMatchObject({ retryNumber: 1 });

  sleepResolvers[1]();
  await Promise.all(outcomes);
  expect(selectRateLimitRetry(session.store.getState())).toBeNull();
});

test('gives concurrent changes their own sequence numbers', async () => {
  const session = await createSession(provider);

  await Promise.all([sendChange(session), sendChange(session)]);

  expect(session.getActivityEntries().map(entry => entry.sequenceNumber)).toEqual([1, 0]);
});

function failActivityWrites({ services: { keyValueStorage } }) {
  const { setItems } = keyValueStorage;
  keyValueStorage.setItems = items =>
    'activity/0' in items ? Promise.reject(new Error('Disk full')) : setItems(items);
}

test.each([
  ['offline', ({ services }) => services.networkStatus.isConnected.set(false)],
  ['storageFailed', failActivityWrites],
])('sends nothing when the failure is %s', async (kind, arrangeFailure) => {
  const session = await createSession(provider);
  arrangeFailure(session);

  expect(await sendChange(session)).toEqual({ status: 'failure', error: { kind } });
  expect(getWriteRequests(provider)).toEqual([]);
});

test('a 401 with a token that still verifies denies only the permission', async () => {
  const session = await createSession(provider, { tokenName: 'noPermissionInfo' });

  await sendChange(session);

  expect(getBlocker(session)).toBe('denied');
});

test('"Try anyway" lifts a denial inferred from the zone', async () => {
  const session = await createSession(provider, { tokenName: 'noCachePurge' });

  session.store.dispatch(overrideInferredDenial(session.scope, 'cachePurge.edit'));

  expect(getBlocker(session)).toBeNull();
});

test.each(['noCachePurge', 'readOnly'])(
  'a recheck notices that the %s token was widened',
  async tokenName => {
    const session = await createSession(provider, { tokenName });
    grantPermissions(provider.state, tokenName, 'Cache Purge');

    await session.store.dispatch(recheckPermissions(session.scope, ['cachePurge.edit']));

    expect(getBlocker(session)).toBeNull();
  },
);
