import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { revokePermissions } from '../../dev/server/state/tokens';
import { getZone } from '../../dev/server/state/zones';
import { WORKSPACE_ITEMS } from '../../src/catalog/registry';
import { searchCatalog } from '../../src/catalog/searchCatalog';
import { CATEGORIES } from '../../src/catalog/shared';
import { itemPinned, selectPinnedItemKeys } from '../../src/store/pins/pinsSlice';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { press } from '../support/interactions';
import { renderRoute, renderWorkspaceItem } from '../support/render';
import { createSession } from '../support/testStore';

const provider = setUpFakeProvider();

async function renderScreen(routeName, options) {
  const session = await createSession(provider, options);
  renderRoute(session, routeName);
  return session;
}

describe('the registry', () => {
  test('has six products in each category', () => {
    const products = WORKSPACE_ITEMS.filter(item => item.type !== 'zoneTab');

    expect(products.map(item => item.category)).toEqual(
      CATEGORIES.flatMap(category => Array(6).fill(category)),
    );
  });

  test('gives each page its own name', () => {
    const pages = new Set(WORKSPACE_ITEMS.flatMap(item => item.pages ?? []));

    expect(new Set([...pages].map(page => page.name)).size).toBe(pages.size);
  });
});

describe('search', () => {
  test.each([
    ['block an IP', 'ip-access-rules'],
    ['rollback', 'worker-deployments'],
    ['rolback', 'worker-deployments'],
    ['tunels', 'tunnels'],
    ['  PURGE ', 'purge-cache'],
    ['redirct', 'redirect-rules'],
    ['fierwall rules', 'waf-custom-rules'],
  ])('ranks %j first as %s', (searchText, itemKey) => {
    expect(searchCatalog(searchText)[0]?.key).toBe(itemKey);
  });

  test('"ssl" finds the SSL mode and the certificates', () => {
    expect(searchCatalog('ssl').map(item => item.key)).toEqual(
      expect.arrayContaining(['zone-settings', 'edge-certificates']),
    );
  });

  test('ranks every item first for its own title', () => {
    expect(WORKSPACE_ITEMS.map(item => searchCatalog(item.title)[0].key)).toEqual(
      WORKSPACE_ITEMS.map(item => item.key),
    );
  });

  test('finds nothing for unrelated text', () => {
    expect(searchCatalog('xylophone')).toEqual([]);
  });
});

test.each(WORKSPACE_ITEMS.map(item => item.key))(
  '%s opens with a read-only token and sends no write',
  async itemKey => {
    getZone(provider.state, ZONE_IDS.exampleCom).plan.legacy_id = 'business';
    const { store } = await renderWorkspaceItem(provider, itemKey, { tokenName: 'readOnly' });

    await waitFor(() =>
      expect(
        Object.values(store.getState().providerApi.queries).map(query => query.status),
      ).not.toContain('pending'),
    );

    expect(getWriteRequests(provider)).toEqual([]);
  },
);

test('an unusable item names the permission that it needs', async () => {
  revokePermissions(provider.state, 'default', 'Firewall Services Read', 'Firewall Services Write');
  await renderScreen('Catalog');

  expect(await screen.findByRole('button', { name: /IP access rules/ })).toHaveTextContent(
    /Needs: Firewall Services Read/,
  );
});

describe('pins', () => {
  test.each(['longPress', 'accessibilityAction'])(
    '%s on a catalog row pins the item',
    async eventName => {
      const { store } = await renderScreen('Catalog');

      await fireEventAsync(
        await screen.findByRole('button', { name: /IP access rules/ }),
        eventName,
      );

      expect(selectPinnedItemKeys(store.getState())).toEqual(['ip-access-rules']);
    },
  );

  test('the header button unpins a pinned item', async () => {
    const { store } = await renderWorkspaceItem(provider, 'ip-access-rules');
    await press('Pin to Dashboard');

    await press('Unpin from Dashboard');

    expect(selectPinnedItemKeys(store.getState())).toEqual([]);
  });

  test('the Dashboard reorders them', async () => {
    const { store } = await renderScreen('Dashboard');
    store.dispatch(itemPinned('ip-access-rules'));
    store.dispatch(itemPinned('purge-cache'));

    await press('Reorder');
    await press('Move Purge cache up');

    expect(selectPinnedItemKeys(store.getState())).toEqual(['purge-cache', 'ip-access-rules']);
  });
});

describe('Permissions', () => {
  test('copies every missing name', async () => {
    revokePermissions(provider.state, 'default', 'Cache Purge', 'DNS Write');
    const { services } = await renderScreen('Permissions');

    await press('Copy missing permissions');

    expect(services.clipboard.text.get().split('\n').sort()).toEqual(['Cache Purge', 'DNS Edit']);
  });

  test('"Check again" notices a narrowed token', async () => {
    await renderScreen('Permissions');
    revokePermissions(provider.state, 'default', 'Cache Purge');

    await press('Check again');

    expect(await screen.findByRole('radio', { name: 'Gaps 1' })).toBeOnTheScreen();
  });

  test('the Dashboard says how many products are not checked', async () => {
    await renderScreen('Dashboard', { tokenName: 'zoneScoped' });

    expect(
      await screen.findByLabelText(/^Available products, \d+, \d+ not checked$/),
    ).toBeOnTheScreen();
  });
});
