import { screen } from '@testing-library/react-native';

import { storedR2Buckets } from '../../../dev/server/routes/storage/r2Fixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import {
  buildBucketCreation,
  buildBucketDeletion,
  buildPublicAccessConfirmation,
} from '../../../src/catalog/storage/r2Buckets/changes';
import { r2RestrictedBucketsQuery } from '../../../src/catalog/storage/r2Buckets/queries';
import { executeChange } from '../../../src/store/changes/executeChange';
import { selectPermissionState } from '../../../src/store/permissions/permissionSelectors';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  dispatchChange,
  getStudioItems,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from '../workers/support';

const BUCKETS_PATH = `${STUDIO_PATH}/r2/buckets`;

export function describeR2Buckets(provider) {
  const openBuckets = (...names) => openItemPage(provider, 'r2-buckets', ...names);

  test('reports a bucket with a custom domain as public, and browses its prefixes', async () => {
    await openBuckets(/site-assets/);
    expect(await screen.findByText(/download it from files\.example\.com/)).toBeOnTheScreen();

    await pressEach(/Browse by folder/, 'images', /hero\.jpg/);

    expect(screen.getByText('images/hero.jpg')).toBeOnTheScreen();
  });

  test('shows an account without R2 as not enabled', async () => {
    await renderWorkspaceItem(provider, 'r2-buckets', { tokenName: 'noZones' });

    expect(await screen.findByText('Not enabled')).toBeOnTheScreen();
  });

  test('creates a bucket in a jurisdiction, and lists that jurisdiction', async () => {
    await openBuckets('Create bucket');

    await fill('Name', 'contracts');
    await press('Next');
    await screen.findByText('Where should the data live?');
    await press('EU only', 'radio');
    await pressEach('Next', 'Review', 'Create bucket');

    await screen.findByText('customer-invoices');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: BUCKETS_PATH, body: { name: 'contracts', storageClass: 'Standard' } },
    ]);
    expect(getStudioItems(provider, storedR2Buckets).at(-1).bucket.jurisdiction).toBe('eu');
  });

  test('states the consequence before making a bucket public', async () => {
    await openBuckets(/backups/, 'Make public on r2.dev');

    await screen.findByText(/^Anyone on the internet can download every file/);
    await confirmByTypingName('backups', 'Make public');

    await screen.findByText('Public');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PUT', path: `${BUCKETS_PATH}/backups/domains/managed`, body: { enabled: true } },
    ]);
  });

  test('warns that turning r2.dev off leaves custom domains open', () => {
    const { warning } = buildPublicAccessConfirmation(
      { bucketName: 'assets' },
      { domain: 'pub.r2.example', enabled: true },
      [{ domain: 'files.example.com', enabled: true }],
    );

    expect(warning).toBe('Its files stay public on files.example.com.');
  });

  test.each([
    ['default', 'import-staging', undefined],
    ['eu', 'customer-invoices', 'The bucket you tried to delete is not empty.'],
  ])(
    'sends the deletion of a %s bucket to its jurisdiction',
    async (jurisdiction, bucketName, expectedMessage) => {
      const { store, scope } = await createSession(provider);

      const outcome = await store.dispatch(
        executeChange(buildBucketDeletion({ ...scope, jurisdiction, bucketName })),
      );

      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${BUCKETS_PATH}/${bucketName}` },
      ]);
      expect(outcome.error?.message).toBe(expectedMessage);
    },
  );

  test('keeps the edit permission when a creation is refused for its jurisdiction', async () => {
    const session = await createSession(provider);
    const { store, scope } = session;
    const input = { name: 'contracts', storageClass: 'Standard' };

    const { error } = await dispatchChange(
      session,
      'workersR2.edit',
      buildBucketCreation({ ...scope, jurisdiction: 'fedramp' }, input, jest.fn()),
    );

    expect(error.httpStatus).toBe(403);
    expect(selectPermissionState(store.getState(), scope, 'workersR2.edit').status).not.toBe(
      'denied',
    );
  });

  test('does not record a refused jurisdiction as a missing permission', async () => {
    const { store, scope } = await createSession(provider);

    const { error } = await store.dispatch(
      r2RestrictedBucketsQuery.refetch({ ...scope, jurisdiction: 'fedramp' }),
    );

    expect(error.httpStatus).toBe(403);
    expect(selectPermissionState(store.getState(), scope, 'workersR2.read').status).not.toBe(
      'denied',
    );
  });
}
