import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { ruleLists } from '../../../dev/server/routes/networking/ruleListFixtures';
import { ruleListItemQuotas } from '../../../dev/server/routes/networking/ruleLists';
import {
  TUNNEL_IDS,
  tunnelRoutes,
  VIRTUAL_NETWORK_IDS,
  virtualNetworks,
} from '../../../dev/server/routes/networking/tunnelFixtures';
import * as listChanges from '../../../src/catalog/networking/ipLists/changes';
import * as routeChanges from '../../../src/catalog/networking/tunnelRoutes/changes';
import * as networkChanges from '../../../src/catalog/networking/virtualNetworks/changes';
import { getWriteRequests, setUpFakeProvider } from '../../support/fakeProvider';
import { ACCOUNT_PATH, applyEdits, findFixture, sendChange } from '../../support/accountItems';

const provider = setUpFakeProvider();

const sendNetworkChange = buildChange => sendChange(provider, 'networks.edit', buildChange);

describe('routes', () => {
  const ROUTES_PATH = `${ACCOUNT_PATH}/teamnet/routes`;
  const OFFICE_ROUTE = {
    network: '192.168.10.0/24',
    comment: 'Office LAN',
    tunnel_id: TUNNEL_IDS.office,
    virtual_network_id: VIRTUAL_NETWORK_IDS.production,
  };
  const getRoute = () => tunnelRoutes.get(provider.state, ACCOUNT_IDS.studio)[0];

  test('moves a route to another tunnel', async () => {
    await sendNetworkChange(scope =>
      routeChanges.buildUpdateChange(
        scope,
        getRoute(),
        applyEdits({ tunnelId: TUNNEL_IDS.staging }),
      ),
    );

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: `${ROUTES_PATH}/${getRoute().id}`,
        body: { ...OFFICE_ROUTE, tunnel_id: TUNNEL_IDS.staging },
      },
    ]);
  });

  test('deletes a route, and undo creates it again', async () => {
    const { undoChange } = await sendNetworkChange(scope =>
      routeChanges.buildDeleteChange(scope, getRoute()),
    );
    await undoChange(routeChanges.routeDeletionUndo);

    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: `${ROUTES_PATH}/${getRoute().id}` },
      { method: 'POST', path: ROUTES_PATH, body: OFFICE_ROUTE },
    ]);
  });
});

describe('virtual networks', () => {
  const NETWORKS_PATH = `${ACCOUNT_PATH}/teamnet/virtual_networks`;
  const LAB_PATH = `${NETWORKS_PATH}/${VIRTUAL_NETWORK_IDS.lab}`;
  const getNetwork = () => findFixture(provider, virtualNetworks, 'Lab');

  test('creates a network that is not the default', async () => {
    await sendNetworkChange(scope =>
      networkChanges.buildCreateChange(scope, { name: 'Branch', comment: '' }),
    );

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: NETWORKS_PATH,
        body: { name: 'Branch', comment: '', is_default_network: false },
      },
    ]);
  });

  test('edits a network without changing the default', async () => {
    await sendNetworkChange(scope =>
      networkChanges.buildUpdateChange(scope, getNetwork(), applyEdits({ comment: 'Test rigs' })),
    );

    expect(getWriteRequests(provider)).toEqual([
      { method: 'PATCH', path: LAB_PATH, body: { name: 'Lab', comment: 'Test rigs' } },
    ]);
  });

  test('deletes a network', async () => {
    await sendNetworkChange(scope => networkChanges.buildDeleteChange(scope, getNetwork()));

    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: LAB_PATH }]);
  });
});

describe('IP lists', () => {
  const getList = () => findFixture(provider, ruleLists, 'known_scrapers');
  const getListPath = () => `${ACCOUNT_PATH}/rules/lists/${getList().id}`;
  const sendListChange = buildChange => sendChange(provider, 'filterLists.edit', buildChange);
  const addAddress = () =>
    sendListChange((scope, { clock }) =>
      listChanges.buildAddItemsChange(scope, getList(), [{ ip: '192.0.2.1' }], { clock }),
    );

  test('edits the description', async () => {
    await sendListChange(scope =>
      listChanges.buildUpdateChange(scope, getList(), applyEdits({ description: 'Crawlers' })),
    );

    expect(getWriteRequests(provider)).toEqual([
      { method: 'PUT', path: getListPath(), body: { description: 'Crawlers' } },
    ]);
  });

  test('deletes a list', async () => {
    const path = getListPath();

    await sendListChange(scope => listChanges.buildDeleteChange(scope, getList()));

    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path }]);
  });

  test('logs a failed bulk operation as a failure, with its reason', async () => {
    ruleListItemQuotas.set(provider.state, ACCOUNT_IDS.studio, 0);

    expect((await addAddress()).entry).toMatchObject({
      summary: 'Add 1 address to IP list known_scrapers',
      result: 'failure',
      error: { kind: 'rejected', message: 'This list is at the maximum number of items' },
    });
  });

  test('reports an unknown outcome when the status cannot be read', async () => {
    provider.injectFault({ type: 'serverError', pathPattern: 'bulk_operations' });

    expect((await addAddress()).entry).toMatchObject({ result: 'failure', isOutcomeUnknown: true });
  });
});
