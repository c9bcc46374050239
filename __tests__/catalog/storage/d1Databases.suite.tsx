import { screen } from '@testing-library/react-native';

import { storedD1Databases } from '../../../dev/server/routes/storage/d1';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { buildDatabaseRestore } from '../../../src/catalog/storage/d1Databases/changes';
import {
  createRestoreSchema,
  getInitialRestoreValues,
  toRestorePoint,
} from '../../../src/catalog/storage/d1Databases/restoreValues';
import { fill, press, select } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  dispatchChange,
  getStudioItems,
  getWriteQueries,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from '../workers/support';

const DATABASES_PATH = `${STUDIO_PATH}/d1/database`;

export function describeD1Databases(provider) {
  const openDatabases = (...names) => openItemPage(provider, 'd1-databases', ...names);
  const getDatabase = () => getStudioItems(provider, storedD1Databases)[1].database;

  test('creates a database near a region', async () => {
    await openDatabases('Create database');

    await fill('Name', 'orders');
    await press('Next');
    await select('Location', 'Oceania');
    await pressEach('Review', 'Create database');

    await screen.findByText('4 databases');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: DATABASES_PATH,
        body: { name: 'orders', primary_location_hint: 'oc' },
      },
    ]);
  });

  test('shows the size and the current bookmark', async () => {
    await openDatabases(/newsletter/);

    expect(screen.getByText('12.7 MB')).toBeOnTheScreen();
    expect(await screen.findByText(/^00000085-/)).toBeOnTheScreen();
  });

  test('states the consequence of a restore, and shows the bookmark that undoes it', async () => {
    await openDatabases(/newsletter/, 'Restore database', 'Review');

    await screen.findByText(/^Everything written since then disappears/);
    await confirmByTypingName('newsletter', 'Restore database');

    expect(
      await screen.findByRole('button', { name: /Bookmark before the restore, 00000085-/ }),
    ).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: `${DATABASES_PATH}/${getDatabase().uuid}/time_travel/restore` },
    ]);
    const ageHours = (Date.now() - Date.parse(getWriteQueries(provider)[0].timestamp)) / 3_600_000;
    expect(ageHours).toBeCloseTo(1, 1);
  });

  test('restores to a bookmark that was pasted with quotes', async () => {
    const session = await createSession(provider);
    const bookmark = `00000001-00000002-00000003-${'a'.repeat(32)}`;
    const values = createRestoreSchema(Date.now).parse({
      ...getInitialRestoreValues(Date.now()),
      mode: 'bookmark',
      bookmark: ` '${bookmark}'\n`,
    });

    await dispatchChange(
      session,
      'd1.edit',
      buildDatabaseRestore(session.scope, getDatabase(), toRestorePoint(values)),
    );

    expect(getWriteQueries(provider)).toEqual([{ bookmark }]);
  });

  test('rejects a restore time in the future', () => {
    const { error } = createRestoreSchema(Date.now).safeParse(
      getInitialRestoreValues(Date.now() + 86_400_000),
    );

    expect(error.issues[0].message).toBe('Choose a time in the past');
  });

  test('deletes a database once its name is typed', async () => {
    const { uuid } = getDatabase();
    await openDatabases(/newsletter/, 'Delete database');

    await confirmByTypingName('newsletter', 'Delete database');

    await screen.findByText('2 databases');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'DELETE', path: `${DATABASES_PATH}/${uuid}` },
    ]);
  });
}
