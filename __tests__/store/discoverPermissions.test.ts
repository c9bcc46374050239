import {
  selectItemAccess,
  selectMissingPermissions,
  selectPendingProbes,
} from '../../src/catalog/catalogAccess';
import { WORKSPACE_ITEMS } from '../../src/catalog/registry';
import { discoverPermissions } from '../../src/store/permissions/discoverPermissions';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { createSession } from '../support/testStore';

const provider = setUpFakeProvider();

function runDiscovery({ store, scope }, mode) {
  const { signal } = new AbortController();
  return store.dispatch(
    discoverPermissions({ scope, selectProbes: selectPendingProbes, mode, signal }),
  );
}

const countDenials = () =>
  provider.requests.filter(({ status }) => status === 401 || status === 403).length;

test('sends no probe when the policies are readable', async () => {
  await runDiscovery(await createSession(provider), 'background');

  expect(provider.requests).toEqual([]);
});

test('finds the gaps of a token whose policies are unreadable', async () => {
  const session = await createSession(provider, { tokenName: 'agency' });

  await runDiscovery(session, 'exhaustive');

  expect(selectMissingPermissions(session.store.getState(), session.scope).sort()).toEqual([
    'accountApiTokens.edit',
    'accountApiTokens.read',
    'billing.read',
    'botManagement.edit',
    'botManagement.read',
    'userApiTokens.edit',
    'userApiTokens.read',
  ]);
});

test('settles every product except the one that only GraphQL can read', async () => {
  const session = await createSession(provider, { tokenName: 'noPermissionInfo' });

  await runDiscovery(session, 'exhaustive');

  const uncheckedItems = WORKSPACE_ITEMS.filter(
    item =>
      item.type !== 'zoneTab' &&
      selectItemAccess(session.store.getState(), session.scope, item) === 'unknown',
  );
  expect(uncheckedItems.map(item => item.key)).toEqual(['security-events']);
});

test('sends no write', async () => {
  await runDiscovery(
    await createSession(provider, { tokenName: 'noPermissionInfo' }),
    'exhaustive',
  );

  expect(getWriteRequests(provider)).toEqual([]);
});

test('stops in the background after 3 consecutive denials', async () => {
  await runDiscovery(await createSession(provider, { tokenName: 'zoneScoped' }), 'background');

  const probeStatuses = provider.requests
    .filter(({ path }) => !path.endsWith('/verify'))
    .map(({ status }) => status === 403);
  expect(probeStatuses.slice(-4)).toEqual([false, true, true, true]);
});

test('stops at a 429 without retrying', async () => {
  const session = await createSession(provider, { tokenName: 'agency' });
  provider.injectFault({ type: 'rateLimited' });

  await runDiscovery(session, 'exhaustive');

  expect(provider.requests).toHaveLength(3);
});

test('pauses after 10 denials in a minute', async () => {
  const session = await createSession(provider, { tokenName: 'zoneScoped' });
  const { clock } = session.services;
  const denialCountsAtPause = [];
  clock.sleep = async durationMs => {
    denialCountsAtPause.push(countDenials());
    clock.advance(durationMs);
  };

  await runDiscovery(session, 'exhaustive');

  expect(denialCountsAtPause[0]).toBe(10);
});
