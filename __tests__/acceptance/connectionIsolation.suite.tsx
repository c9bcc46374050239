import { render, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_IDS, ZONE_IDS } from '../../dev/server/fixtureIds';
import { ipAccessRules } from '../../dev/server/routes/security/ipAccessRuleFixtures';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { DeviceProviders, StoreProviders } from '../../src/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { connectionSelected } from '../../src/store/connections/connectionsSlice';
import { removeConnection, replaceToken } from '../../src/store/connections/connectionThunks';
import { inspectToken } from '../../src/store/connections/inspectToken';
import { navigationRequested } from '../../src/store/navigation/navigationRequestSlice';
import { purgeSaved } from '../../src/store/purge/savedPurgesSlice';
import { inventoryQuery } from '../../src/store/zones/inventoryQuery';
import { catalogZoneSelected, zoneOpened } from '../../src/store/zones/zoneChoicesSlice';
import { selectAccounts } from '../../src/store/zones/zoneSelectors';
import { createAgencySession, loadSampleActivity } from '../support/activity';
import { fill, press } from '../support/interactions';
import { launchApp, launchConnectedApp } from '../support/render';
import { createSession, openStore } from '../support/testStore';

const queryMountedText = text => screen.queryByText(text, { includeHiddenElements: true });

function renderSession({ services, store }) {
  render(
    <DeviceProviders services={services}>
      <StoreProviders store={store}>
        <RootNavigator />
      </StoreProviders>
    </DeviceProviders>,
  );
}

/** Keeps every request of one token pending, after it has read that token, until `resume`. */
function suspendRequests({ tokenStorage }, tokenName) {
  const { getToken } = tokenStorage;
  let resume;
  let reportRequest;
  const resumption = new Promise(resolve => (resume = resolve));
  const firstRequest = new Promise(resolve => (reportRequest = resolve));
  tokenStorage.getToken = async tokenRef => {
    const token = await getToken(tokenRef);
    if (token === TEST_TOKENS[tokenName].secret) {
      reportRequest();
      await resumption;
    }
    return token;
  };
  return { firstRequest, resume };
}

/** Runs `action` while the default token's inventory is loading, then lets that read finish. */
async function runDuringInventoryRead({ services, store, scope: { connectionId } }, action) {
  const { firstRequest, resume } = suspendRequests(services, 'default');
  void store.dispatch(inventoryQuery.refetch({ connectionId }));
  await firstRequest;
  await action();
  resume();
}

export function describeConnectionIsolation(provider) {
  const waitForResponse = (tokenName, pathPattern) =>
    waitFor(() =>
      expect(provider.requests).toContainEqual(
        expect.objectContaining({
          tokenName,
          path: expect.stringMatching(pathPattern),
          status: 200,
        }),
      ),
    );

  describe('with a request in flight', () => {
    test('a late response does not show under the next connection', async () => {
      const session = await createAgencySession(provider);
      const destination = { type: 'workspaceItem', itemKey: 'ip-access-rules' };
      ipAccessRules.get(provider.state, ZONE_IDS.agencyExampleCom)[0].notes = 'Agency rule';
      const { firstRequest, resume } = suspendRequests(session.services, 'agency');
      session.store.dispatch(
        catalogZoneSelected({
          connectionId: session.agencyConnectionId,
          accountId: ACCOUNT_IDS.agency,
          zoneId: ZONE_IDS.agencyExampleCom,
        }),
      );
      session.store.dispatch(navigationRequested({ destination }));
      renderSession(session);
      await screen.findByText('Add rule');
      await firstRequest;

      session.store.dispatch(
        navigationRequested({ connectionId: session.scope.connectionId, destination }),
      );
      await screen.findByText(/Repeated login attempts/);
      resume();
      await waitFor(() =>
        expect(JSON.stringify(session.store.getState().providerApi)).toContain('Agency rule'),
      );

      expect(screen.getByText(/Repeated login attempts/)).toBeOnTheScreen();
      expect(queryMountedText(/Agency rule|Example Agency/)).toBeNull();
    });

    test('the previous connection’s list does not show while the next one loads', async () => {
      const session = await createAgencySession(provider);
      const destination = { type: 'workspaceItem', itemKey: 'ip-access-rules' };
      suspendRequests(session.services, 'default');
      session.store.dispatch(navigationRequested({ destination }));
      renderSession(session);
      await screen.findByText(/Repeated login attempts/);

      session.store.dispatch(
        navigationRequested({ connectionId: session.scope.connectionId, destination }),
      );

      expect(
        await screen.findByRole('button', { name: 'Add rule', disabled: true }),
      ).toBeOnTheScreen();
      expect(queryMountedText(/Repeated login attempts|Example Agency/)).toBeNull();
    });

    test('a confirmed change stays with its connection after a switch', async () => {
      const session = await createAgencySession(provider);
      await loadSampleActivity(session, 1);
      const [{ id: entryId, zoneId }] = session.getActivityEntries();
      const { resume } = suspendRequests(session.services, 'agency');
      session.store.dispatch(
        navigationRequested({ destination: { type: 'activityEntry', entryId } }),
      );
      renderSession(session);
      await press('Undo');
      await press('Undo change');
      await waitFor(() => expect(session.getActivityEntries()[0].result).toBe('pending'));

      session.store.dispatch(connectionSelected(session.scope));
      await screen.findByText('Example Studio');
      resume();
      await waitFor(() => expect(session.getActivityEntries()[0].result).toBe('success'));

      expect(session.getActivityEntries()[0].connectionLabel).toBe('Agency');
      expect(provider.requests.filter(({ method }) => method === 'PATCH')).toMatchObject([
        { tokenName: 'agency', path: `/zones/${zoneId}/settings/min_tls_version` },
      ]);
    });

    test('deleting a connection leaves no token, cache or saved purge of it', async () => {
      const session = await createAgencySession(provider);
      const { store, services, scope } = session;
      store.dispatch(zoneOpened(scope));
      store.dispatch(
        purgeSaved({
          ...scope,
          id: 'purge1',
          name: 'Sale',
          request: { mode: 'tags', targets: ['sale'] },
        }),
      );

      await runDuringInventoryRead(session, () =>
        store.dispatch(removeConnection(scope.connectionId)),
      );
      await waitForResponse('default', /^\/zones$/);
      await session.close();

      expect([...services.tokenStorage.entries.values()]).toEqual([TEST_TOKENS.agency.secret]);
      expect(JSON.stringify([...services.keyValueStorage.entries])).not.toContain(
        scope.connectionId,
      );
    });

    test('a replaced token’s late response is neither shown nor cached', async () => {
      const session = await createSession(provider);
      const { connectionId } = session.scope;
      const newToken = await session.store.dispatch(inspectToken(TEST_TOKENS.noZones.secret));
      const expectedAccounts = [{ name: 'Example Sandbox' }];

      await runDuringInventoryRead(session, () =>
        session.store.dispatch(replaceToken(connectionId, newToken)),
      );
      await waitForResponse('default', /^\/zones$/);
      expect(selectAccounts(session.store.getState(), connectionId)).toMatchObject(
        expectedAccounts,
      );

      await session.close();
      const { store } = await openStore(session.services);
      await store.dispatch(inventoryQuery.restore({ connectionId }));
      expect(selectAccounts(store.getState(), connectionId)).toMatchObject(expectedAccounts);
    });
  });

  test.each([
    ['example.net', 'Example Studio', 'Production'],
    ['market.example', 'Example Retail', 'Agency'],
  ])('zone search offers %s of %s, and switches to it', async (zoneName, accountName, label) => {
    const { services, close } = await createAgencySession(provider);
    await close();
    await launchApp(services);
    await press('Zones', 'tab');
    await fill(/^Search \d+ zones/, zoneName);
    await screen.findByText(`${accountName} · ${label}`);
    expect(provider.requests.filter(({ tokenName }) => tokenName !== 'agency')).toEqual([]);

    await press(new RegExp(accountName));

    expect(await screen.findByRole('tab', { name: 'Cache' })).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Account: ${accountName}. Switch account`, {
        includeHiddenElements: true,
      }),
    ).toBeTruthy();
  });

  test('deleting the last connection returns to onboarding', async () => {
    const services = await launchConnectedApp(provider);
    await press('Settings', 'tab');
    await press(/^Production/);
    await press('Delete connection');
    await screen.findByText('Delete Production?');
    await press('Delete connection');

    expect(await screen.findByText(/Your domains/)).toBeOnTheScreen();
    expect(services.tokenStorage.entries.size).toBe(0);
  });
}
