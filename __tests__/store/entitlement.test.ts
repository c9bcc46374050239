import { millisecondsInDay } from 'date-fns/constants';

import { simulateResume } from '../../dev/controls/devSwitches';
import { exportActivity } from '../../src/store/activity/exportActivity';
import { selectChangeBlocker } from '../../src/store/changes/selectChangeBlocker';
import { removeConnection } from '../../src/store/connections/connectionThunks';
import {
  purchasePro,
  refreshEntitlement,
  restorePurchases,
} from '../../src/store/entitlement/billingThunks';
import { selectPlanName } from '../../src/store/entitlement/entitlementSlice';
import {
  EXPIRY_CHECK_INTERVAL_MS,
  subscribeToBilling,
} from '../../src/store/entitlement/subscribeToBilling';
import { itemPinned } from '../../src/store/pins/pinsSlice';
import {
  createAgencySession,
  createEntry,
  loadSampleActivity,
  parseReport,
} from '../support/activity';
import { setUpFakeProvider } from '../support/fakeProvider';
import { createSession, createTestServices, openStore } from '../support/testStore';

const provider = setUpFakeProvider();
const getPlanName = store => selectPlanName(store.getState());
const exportEntry = store => store.dispatch(exportActivity([createEntry()]));

async function openStoreWithBilling(subscription = 'none', outcome = 'success') {
  const services = createTestServices(provider);
  const handle = await openStore(services);
  services.billing.subscription.set(subscription);
  services.billing.outcome.set(outcome);
  return { services, ...handle };
}

describe('billing', () => {
  test('a purchase activates Pro', async () => {
    const { store } = await openStoreWithBilling();

    await expect(store.dispatch(purchasePro())).resolves.toBe('active');
    expect(getPlanName(store)).toBe('pro');
  });

  test.each(['cancelled', 'failed', 'storeUnavailable'])(
    'a purchase that ends as %s keeps Free',
    async outcome => {
      const { store } = await openStoreWithBilling('none', outcome);

      await expect(store.dispatch(purchasePro())).resolves.toBe(outcome);
      expect(getPlanName(store)).toBe('free');
    },
  );

  test.each([
    ['restorable', 'active'],
    ['none', 'notSubscribed'],
    ['expired', 'expired'],
  ])('restoring subscription state %s reports %s', async (subscription, expectedOutcome) => {
    const { store } = await openStoreWithBilling(subscription);

    await expect(store.dispatch(restorePurchases())).resolves.toBe(expectedOutcome);
  });

  test('an unreachable store keeps Pro through a restart and a restore', async () => {
    const { services, close } = await openStoreWithBilling('active', 'storeUnavailable');
    await close();
    const { store } = await openStore(services);

    await expect(store.dispatch(restorePurchases())).resolves.toBe('storeUnavailable');
    expect(getPlanName(store)).toBe('pro');
  });

  test('a slow query does not overwrite a newer purchase', async () => {
    const { store, services } = await openStoreWithBilling();
    const refresh = store.dispatch(refreshEntitlement());
    services.billing.subscription.set('active');
    await refresh;

    expect(getPlanName(store)).toBe('pro');
  });
});

describe('expiry without a store event', () => {
  test('applies at launch', async () => {
    const { services, close } = await openStoreWithBilling('active', 'storeUnavailable');
    await close();
    services.clock.advance(31 * millisecondsInDay);

    expect(getPlanName((await openStore(services)).store)).toBe('free');
  });

  test.each([
    [29, 'pro'],
    [31, 'free'],
  ])('a resume after %i of 30 days is %s', async (dayCount, expectedPlanName) => {
    const { store, services } = await openStoreWithBilling('active', 'storeUnavailable');
    simulateResume(services, dayCount * millisecondsInDay);

    expect(getPlanName(store)).toBe(expectedPlanName);
  });

  test('applies while the app stays open', async () => {
    const { store, services, close } = await openStoreWithBilling('active', 'storeUnavailable');
    await close();
    jest.useFakeTimers();
    const unsubscribe = store.dispatch(subscribeToBilling());
    await jest.advanceTimersByTimeAsync(0);
    services.clock.advance(31 * millisecondsInDay);
    jest.advanceTimersByTime(EXPIRY_CHECK_INTERVAL_MS);
    unsubscribe();
    jest.useRealTimers();

    expect(getPlanName(store)).toBe('free');
  });

  test('does not end a subscription that the store has renewed', async () => {
    const { store, services } = await openStoreWithBilling('active');
    services.clock.advance(31 * millisecondsInDay);
    await store.dispatch(refreshEntitlement());

    expect(getPlanName(store)).toBe('pro');
  });
});

describe('a downgrade', () => {
  const getBlockers = ({ store, scope }) =>
    store
      .getState()
      .connections.items.map(({ id }) =>
        selectChangeBlocker(store.getState(), { ...scope, connectionId: id }, 'dns.edit'),
      );

  test('leaves only the oldest connection editable', async () => {
    const session = await createAgencySession(provider);
    session.services.billing.subscription.set('expired');

    expect(getBlockers(session)).toEqual([null, 'readOnly']);
  });

  test('makes the next connection editable once the oldest is deleted', async () => {
    const session = await createAgencySession(provider);
    session.services.billing.subscription.set('expired');
    await session.store.dispatch(removeConnection(session.scope.connectionId));

    expect(getBlockers(session)).toEqual([null]);
  });

  test('keeps every pin', async () => {
    const { store, services } = await openStoreWithBilling('active');
    [...'abcdefg'].forEach(itemKey => store.dispatch(itemPinned(itemKey)));
    services.billing.subscription.set('expired');

    expect(store.getState().pins.itemKeys).toHaveLength(7);
  });
});

describe('exports', () => {
  test.each([
    ['none', 'limitReached'],
    ['active', 'shared'],
  ])(
    'the second of a month with subscription state %s is %s',
    async (subscription, expectedOutcome) => {
      const { store, services, close } = await openStoreWithBilling(subscription);
      await exportEntry(store);
      await close();

      await expect(exportEntry((await openStore(services)).store)).resolves.toBe(expectedOutcome);
    },
  );

  test.each([
    ['2026-12-01T00:00', '2026-12-31T23:58', 'limitReached'],
    ['2026-12-31T23:58', '2027-01-01T00:00', 'shared'],
    ['2026-12-15T12:00', '2027-12-15T12:00', 'shared'],
  ])('after one at %s, a free one at %s is %s', async (firstTime, secondTime, expectedOutcome) => {
    const {
      store,
      services: { clock },
    } = await openStoreWithBilling();
    clock.advance(Date.parse(firstTime) - clock.getTime());
    await exportEntry(store);
    clock.advance(Date.parse(secondTime) - clock.getTime());

    await expect(exportEntry(store)).resolves.toBe(expectedOutcome);
  });

  test.each(['cancelled', 'failed'])('a %s export does not count', async outcome => {
    const { store, services } = await openStoreWithBilling();
    services.fileSharing.outcome.set(outcome);

    await expect(exportEntry(store)).resolves.toBe(outcome);
    expect(store.getState().entitlement.exportsThisMonth).toBe(0);
  });

  test('an empty export does not count and writes no file', async () => {
    const { store, services } = await openStoreWithBilling();

    await expect(store.dispatch(exportActivity([]))).resolves.toBe('empty');
    expect(store.getState().entitlement.exportsThisMonth).toBe(0);
    expect(services.fileSharing.temporaryFileCount.get()).toBe(0);
  });

  test('an export deletes the previous file and keeps its own for the receiver', async () => {
    const { store, services } = await openStoreWithBilling('active');
    await exportEntry(store);
    await exportEntry(store);

    expect(services.fileSharing.temporaryFileCount.get()).toBe(1);
  });

  test('a launch deletes the last file', async () => {
    const { store, services, close } = await openStoreWithBilling();
    await exportEntry(store);
    await close();
    await openStore(services);

    expect(services.fileSharing.temporaryFileCount.get()).toBe(0);
  });

  test('a log of 10,000 entries is exported whole, oldest first', async () => {
    const session = await createSession(provider);
    await loadSampleActivity(session, 10_000);
    await session.store.dispatch(exportActivity(session.getActivityEntries()));
    const times = parseReport(session.services.fileSharing.sharedFiles.get()[0]).map(
      row => row['Time (UTC)'],
    );

    expect(times).toHaveLength(10_000);
    expect(times).toEqual([...times].sort());
  });
});
