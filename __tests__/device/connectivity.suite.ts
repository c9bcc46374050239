import { ipAccessRulesQuery } from '../../src/catalog/security/ipAccessRules/queries';
import {
  REACHABILITY_RETRY_INTERVAL_MS,
  UNANSWERED_RETRY_INTERVAL_MS,
} from '../../src/store/connectivity/connectivityListeners';
import { selectIsOffline } from '../../src/store/connectivity/connectivitySlice';
import { providerApi } from '../../src/store/queries/providerApi';
import { selectConnectionZones } from '../../src/store/zones/zoneSelectors';
import { getWriteRequests } from '../support/fakeProvider';
import { createSession } from '../support/testStore';
import { blockAddress, refreshInventory, reopenSession, waitForState } from './deviceHelpers';

const RULES_PATTERN = 'access_rules';

/** Subscribes as a mounted screen does. */
function subscribeToRules({ store, scope }) {
  const endpointName = ipAccessRulesQuery.name;
  return store.dispatch(providerApi.endpoints[endpointName].initiate(scope));
}

function waitForRules({ store, scope }) {
  return waitForState(store, state => ipAccessRulesQuery.selectSnapshot(state, scope));
}

function runBackgroundRetry({ store, services }) {
  services.clock.advance(REACHABILITY_RETRY_INTERVAL_MS);
  return waitForState(store, state => !selectIsOffline(state));
}

export function describeConnectivity(provider) {
  const countRuleRequests = () =>
    provider.requests.filter(({ path }) => path.includes(RULES_PATTERN)).length;

  describe('connectivity', () => {
    test('restores the zones after a cold start without a network', async () => {
      const previousSession = await createSession(provider);
      previousSession.services.networkStatus.isConnected.set(false);
      const session = await reopenSession(previousSession);

      await refreshInventory(session);

      expect(
        selectConnectionZones(session.store.getState(), session.scope.connectionId),
      ).toHaveLength(3);
      expect(provider.requests).toEqual([]);
    });

    test('does not queue a change that was attempted offline', async () => {
      const session = await createSession(provider);
      session.services.networkStatus.isConnected.set(false);

      const outcome = await blockAddress(session);
      session.services.networkStatus.isConnected.set(true);
      await refreshInventory(session);

      expect(outcome.error.kind).toBe('offline');
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('repeats a visible read when the network returns', async () => {
      const session = await createSession(provider);
      session.services.networkStatus.isConnected.set(false);
      await subscribeToRules(session);

      session.services.networkStatus.isConnected.set(true);
      await waitForRules(session);

      expect(countRuleRequests()).toBe(1);
    });

    test('is offline after a timeout, until any response arrives', async () => {
      const session = await createSession(provider);
      const { requestTimeoutMs } = session.services;
      session.services.requestTimeoutMs = 50;
      provider.injectFault({ type: 'timeout' });
      await subscribeToRules(session);
      expect(selectIsOffline(session.store.getState())).toBe(true);

      session.services.requestTimeoutMs = requestTimeoutMs;
      provider.clearFaults();
      provider.injectFault({ type: 'serverError' });
      await refreshInventory(session);

      expect(selectIsOffline(session.store.getState())).toBe(false);
    });

    test('repeats an unanswered read in the background', async () => {
      const session = await createSession(provider);
      provider.injectFault({ type: 'droppedConnection', pathPattern: RULES_PATTERN, count: 1 });
      await subscribeToRules(session);

      await runBackgroundRetry(session);
      await waitForRules(session);

      expect(countRuleRequests()).toBe(2);
    });

    test('allows changes while one read keeps failing, and repeats that read later', async () => {
      const session = await createSession(provider);
      provider.injectFault({
        type: 'droppedConnection',
        method: 'GET',
        pathPattern: RULES_PATTERN,
      });
      await subscribeToRules(session);
      await runBackgroundRetry(session);
      await waitForState(session.store, selectIsOffline);
      await runBackgroundRetry(session);
      await refreshInventory(session);

      expect(countRuleRequests()).toBe(2);
      expect(await blockAddress(session)).toMatchObject({ status: 'success' });

      provider.clearFaults();
      session.services.clock.advance(UNANSWERED_RETRY_INTERVAL_MS);
      await waitForRules(session);
    });
  });
}
