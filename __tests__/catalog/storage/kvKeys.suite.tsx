import { FlashList } from '@shopify/flash-list';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { getKvNamespaceId, storedKvEntries } from '../../../dev/server/routes/storage/kvFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { buildKeyCreation, buildKeyUpdate } from '../../../src/catalog/storage/kvKeys/changes';
import { createKeySchema, EMPTY_KEY_VALUES } from '../../../src/catalog/storage/kvKeys/formValues';
import { kvEntryQuery, kvKeysQuery } from '../../../src/catalog/storage/kvKeys/queries';
import { WorkspacePageScreen } from '../../../src/screens/catalog/WorkspacePageScreen';
import { skipEmptyPages } from '../../../src/services/provider/cursorPage';
import { executeChange } from '../../../src/store/changes/executeChange';
import { invalidateQueries } from '../../../src/store/queries/defineProviderQuery';
import { fill, press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  getWriteQueries,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from '../workers/support';

const NAMESPACE_ID = getKvNamespaceId(ACCOUNT_IDS.studio, 'site-config');
const VALUES_PATH = `${STUDIO_PATH}/storage/kv/namespaces/${NAMESPACE_ID}/values`;

export function describeKvKeys(provider) {
  const openKeys = (...names) => openItemPage(provider, 'kv-keys', ...names);
  const getEntries = () => storedKvEntries.get(provider.state, NAMESPACE_ID);
  const getListRequests = () => provider.requests.filter(({ path }) => path.endsWith('/keys'));
  const reachListEnd = () =>
    fireEventAsync(screen.UNSAFE_getAllByType(FlashList).at(-1), 'endReached');

  async function sendKeyChange(buildChange, ...args) {
    const { store, scope } = await createSession(provider);
    return store.dispatch(
      executeChange(
        buildChange({ scope, namespace: { id: NAMESPACE_ID, title: 'site-config' } }, ...args),
      ),
    );
  }

  test('loads 10,000 keys only on demand and mounts a bounded number of rows', async () => {
    await openKeys(/sessions/);

    for (let pageCount = 1; pageCount < 10; pageCount += 1) {
      await screen.findByText(`First ${pageCount},000`);
      expect(getListRequests()).toHaveLength(pageCount);
      await reachListEnd();
    }

    await screen.findByText('10,000 keys');
    expect(screen.getAllByText(/^session:/).length).toBeLessThan(40);
  });

  test('keeps the loaded keys when the next page fails, and retries it', async () => {
    await openKeys(/sessions/);
    await screen.findByText('First 1,000');
    provider.injectFault({ type: 'serverError', count: 1 });

    await reachListEnd();
    await press('Retry');

    expect(await screen.findByText('First 2,000')).toBeOnTheScreen();
  });

  test('reloads the loaded pages after a change shifts their boundary', async () => {
    const { store, scope } = await openKeys(/sessions/);
    await screen.findByText('First 1,000');
    await reachListEnd();
    await screen.findByText('First 2,000');
    storedKvEntries
      .get(provider.state, getKvNamespaceId(scope.accountId, 'sessions'))
      .set('added', { value: Buffer.from('') });

    store.dispatch(invalidateQueries(scope.connectionId, [kvKeysQuery]));

    await screen.findByText('added');
    expect(await screen.findByText('First 2,000')).toBeOnTheScreen();
    await waitFor(() => expect(getListRequests()).toHaveLength(4));
  });

  test('searches by prefix at the provider', async () => {
    await openKeys(/sessions/);

    await fill('Name starts with…', ' session:0999 ');

    expect(await screen.findByText('10 keys')).toBeOnTheScreen();
    expect(getListRequests().at(-1).query).toEqual({ limit: '1000', prefix: 'session:0999' });
  });

  test('follows the cursor past an empty page', async () => {
    const pages = { first: { items: [], nextCursor: 'second' }, second: { items: ['key'] } };

    expect(await skipEmptyPages(async cursor => pages[cursor], 'first')).toEqual({
      items: ['key'],
    });
  });

  test('edits a JSON value byte for byte, keeping its metadata and expiration', async () => {
    const text = ' {"text":  "Größe ✓", "id": 12345678901234567890, "price": 1.50}\n\n';
    const { metadataText, expiration } = getEntries().get('banner:spring-sale');
    const { getActivityEntries } = await openKeys(/site-config/, /banner:spring-sale/, 'Edit key');
    const routeParams = screen
      .UNSAFE_getAllByType(WorkspacePageScreen)
      .map(page => page.props.route.params);

    await fill('Value', text);
    await pressEach('Next', 'Review', 'Save key');

    await screen.findByText(/^Key saved/);
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PUT',
        path: `${VALUES_PATH}/banner%3Aspring-sale`,
        body: { value: text, metadata: metadataText },
      },
    ]);
    expect(getEntries().get('banner:spring-sale')).toEqual({
      value: Buffer.from(text),
      metadataText,
      expiration,
    });
    expect(JSON.stringify([getActivityEntries(), routeParams])).not.toMatch(
      /Größe|workshops|marketing/,
    );
  });

  test.each([
    ['CRLF', 'a\r\nb\r\n', 'a\nc\nb\n', 'a\r\nc\r\nb\r\n'],
    ['mixed line endings', 'a\r\nb\nc\rd', 'a\nB\nc\nd', 'a\r\nB\nc\rd'],
    ['a byte order mark', '\uFEFFa', '\uFEFFb', '\uFEFFb'],
    ['an emptied value', 'a', '', ''],
  ])('writes the exact bytes of %s', async (_description, storedText, editedText, expectedText) => {
    getEntries().set('sample', { value: Buffer.from(storedText) });

    await sendKeyChange(buildKeyUpdate, 'sample', remoteValues => ({
      ...remoteValues,
      text: editedText,
    }));

    expect(getEntries().get('sample')).toEqual({ value: Buffer.from(expectedText) });
  });

  test('keeps an integer above 2^53 in the metadata of an edited value', async () => {
    const metadataText = '{"userId":12345678901234567891}';
    getEntries().set('sample', { value: Buffer.from('a'), metadataText });

    await sendKeyChange(buildKeyUpdate, 'sample', remoteValues => ({ ...remoteValues, text: 'b' }));

    expect(getEntries().get('sample')).toEqual({ value: Buffer.from('b'), metadataText });
  });

  test('aborts the download of a value above 1 MB', async () => {
    const { store, scope } = await createSession(provider);
    getEntries().set('sample', { value: Buffer.alloc(2_000_000, 'a') });

    const { data } = await store.dispatch(
      kvEntryQuery.refetch({ ...scope, namespaceId: NAMESPACE_ID, keyName: 'sample' }),
    );

    expect(data.value).toMatchObject({ format: 'oversized', text: '' });
  });

  test('shows both values when the value was changed remotely', async () => {
    await openKeys(/site-config/, /maintenance/, 'Edit key');
    await fill('Value', 'edited here');
    getEntries().set('maintenance', { value: Buffer.from('edited remotely') });

    await pressEach('Next', 'Review', 'Save key');

    expect(await screen.findByText('edited remotely')).toBeOnTheScreen();
    expect(screen.getByText('edited here')).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([]);
  });

  test('refuses to create a key that exists, and keeps the input', async () => {
    await openKeys(/site-config/, 'Add key');
    await fill('Key', 'maintenance');
    await fill('Value', 'on');

    await pressEach('Next', 'Review', 'Save key');

    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('on');
    expect(screen.getByText(/^This key already exists/)).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([]);
  });

  test('creates a key with a time to live', async () => {
    await sendKeyChange(buildKeyCreation, {
      ...EMPTY_KEY_VALUES,
      name: '/a?b#100%',
      text: 'x',
      expiryMode: 'after',
      ttlAmount: ' 2 ',
      ttlUnit: 'hours',
    });

    expect(getWriteRequests(provider)).toEqual([
      { method: 'PUT', path: `${VALUES_PATH}/%2Fa%3Fb%23100%25`, body: { value: 'x' } },
    ]);
    expect(getWriteQueries(provider)).toEqual([{ expiration_ttl: '7200' }]);
    expect(getEntries().has('/a?b#100%')).toBe(true);
  });

  test.each([
    ['name', { name: '..' }],
    ['name', { name: 'two words' }],
    ['name', { name: 'é'.repeat(257) }],
    ['metadataText', { metadataText: '{“owner”: 1}' }],
    ['ttlAmount', { expiryMode: 'after', ttlAmount: '0' }],
  ])('rejects an invalid %s (%#)', (fieldName, values) => {
    const { error } = createKeySchema(true).safeParse({
      ...EMPTY_KEY_VALUES,
      name: 'key',
      ...values,
    });

    expect(error.issues[0].path).toEqual([fieldName]);
  });

  test('previews a binary value without offering to edit it', async () => {
    await openKeys(/site-config/, /images:favicon/);

    expect(await screen.findByText(/^89 50 4e 47/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit key' })).toBeNull();
  });

  test.each(['images:favicon', 'export:catalog'])(
    'never writes the preview of %s back',
    async keyName => {
      const outcome = await sendKeyChange(buildKeyUpdate, keyName, remoteValues => remoteValues);

      expect(outcome.error.message).toMatch(/can’t be edited here/);
      expect(getWriteRequests(provider)).toEqual([]);
    },
  );

  test('reports a key that was deleted after it was listed', async () => {
    await openKeys(/site-config/);
    await screen.findByText('maintenance');
    getEntries().delete('maintenance');

    await press(/maintenance/);

    expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
  });

  test('deletes a key once its name is typed', async () => {
    await openKeys(/site-config/, /flags:checkout/, 'Delete key');

    await confirmByTypingName('flags:checkout', 'Delete key');

    await screen.findByText('5 keys');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: `${VALUES_PATH}/flags%3Acheckout` },
    ]);
  });
}
