import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { getKvNamespaceId } from '../../../dev/server/routes/storage/kvFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { fill } from '../../support/interactions';
import { confirmByTypingName, openItemPage, pressEach, STUDIO_PATH } from '../workers/support';

const NAMESPACES_PATH = `${STUDIO_PATH}/storage/kv/namespaces`;
const NAMESPACE_PATH = `${NAMESPACES_PATH}/${getKvNamespaceId(ACCOUNT_IDS.studio, 'redirects')}`;

export function describeKvNamespaces(provider) {
  const openNamespaces = (...names) => openItemPage(provider, 'kv-namespaces', ...names);

  test('links to its keys, whose slashes are percent-encoded', async () => {
    await openNamespaces(/redirects/, /3 keys/, /\/docs\/start/);

    expect(await screen.findByText('https://help.example.com/getting-started')).toBeOnTheScreen();
    expect(provider.requests.map(request => request.path)).toContain(
      `${NAMESPACE_PATH}/values/%2Fdocs%2Fstart`,
    );
  });

  test('places a duplicate title at its field, and creates the corrected one', async () => {
    await openNamespaces('Create namespace');
    await fill('Name', 'sessions');
    await pressEach('Review', 'Save namespace');
    await screen.findByText(/title already exists/);

    await fill('Name', ' carts ');
    await pressEach('Review', 'Save namespace');

    await screen.findByText('4 namespaces');
    expect(getWriteRequests(provider).at(-1)).toEqual({
      method: 'POST',
      path: NAMESPACES_PATH,
      body: { title: 'carts' },
    });
  });

  test('renames a namespace', async () => {
    await openNamespaces(/redirects/, 'Rename');

    await fill('Name', 'short-links');
    await pressEach('Review', 'Save namespace');

    await screen.findByRole('heading', { name: 'short-links' });
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PUT', path: NAMESPACE_PATH, body: { title: 'short-links' } },
    ]);
  });

  test('deletes a namespace once its title is typed', async () => {
    await openNamespaces(/redirects/, 'Delete namespace');

    await confirmByTypingName('redirects', 'Delete namespace');

    await screen.findByText('2 namespaces');
    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: NAMESPACE_PATH }]);
  });
}
