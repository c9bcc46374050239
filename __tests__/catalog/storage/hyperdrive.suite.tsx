import { screen } from '@testing-library/react-native';

import { storedHyperdriveConfigs } from '../../../dev/server/routes/storage/hyperdrive';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { buildHyperdriveUpdate } from '../../../src/catalog/storage/hyperdrive/changes';
import {
  toOriginPatch,
  toOriginValues,
} from '../../../src/catalog/storage/hyperdrive/originValues';
import {
  createHyperdriveSettingsSchema,
  toSettingsPatch,
  toSettingsValues,
} from '../../../src/catalog/storage/hyperdrive/settingsValues';
import { executeChange } from '../../../src/store/changes/executeChange';
import { fill, press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import {
  confirmByTypingName,
  getStudioItems,
  openItemPage,
  pressEach,
  STUDIO_PATH,
} from '../workers/support';

export function describeHyperdriveConfigs(provider) {
  const openConfigs = (...names) => openItemPage(provider, 'hyperdrive-configs', ...names);
  const getConfig = index => getStudioItems(provider, storedHyperdriveConfigs)[index];
  const getPath = index => `${STUDIO_PATH}/hyperdrive/configs/${getConfig(index).id}`;

  test('edits the cache age and keeps unknown caching options', async () => {
    getConfig(0).caching.futureOption = true;
    await openConfigs(/accounting/, 'Change settings');

    await fill('Keep results for', '300');
    await pressEach('Next', 'Review', 'Save connection');

    await screen.findByText('Connection saved');
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: getPath(0),
        body: {
          name: 'accounting',
          origin_connection_limit: 40,
          caching: {
            disabled: false,
            max_age: 300,
            stale_while_revalidate: 30,
            futureOption: true,
          },
        },
      },
    ]);
  });

  test('omits the cache ages when caching is turned off', () => {
    const config = getConfig(0);

    expect(
      toSettingsPatch(config, { ...toSettingsValues(config), isCaching: false }).caching,
    ).toEqual({ disabled: true });
  });

  test('names the range of an invalid optional connection limit', () => {
    const { error } = createHyperdriveSettingsSchema(false).safeParse({
      ...toSettingsValues(getConfig(1)),
      connectionLimit: '2',
    });

    expect(error.issues[0].message).toBe('Enter a whole number from 5 to 1,000');
  });

  test('changes only the password of a VPC origin, without storing it', async () => {
    const { store } = await openConfigs(/inventory/);
    expect(screen.getByText('Private network (VPC)')).toBeOnTheScreen();

    await press('Change database or password');
    await fill('New password', 'sample password ');
    await pressEach('Review', 'Save connection');

    await screen.findByText('Connection saved');
    expect(getWriteRequests(provider)).toEqual([
      { method: 'PATCH', path: getPath(1), body: { origin: { password: 'sample password ' } } },
    ]);
    expect(JSON.stringify(store.getState())).not.toContain('sample password');
  });

  test('sends the port with a new host, and no password', async () => {
    const { store, scope } = await createSession(provider);

    await store.dispatch(
      executeChange(
        buildHyperdriveUpdate({ scope, config: getConfig(0) }, config =>
          toOriginPatch(config, { ...toOriginValues(config), host: 'db2.example.com' }),
        ),
      ),
    );

    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'PATCH',
        path: getPath(0),
        body: { origin: { host: 'db2.example.com', port: 5432 } },
      },
    ]);
  });

  test('restarts the pool after saying that connections are drained', async () => {
    await openConfigs(/accounting/, 'Restart connections');

    await screen.findByText(/connections are drained/);
    await press('Restart connections');

    await screen.findByText('Last restarted');
    expect(getWriteRequests(provider)).toEqual([{ method: 'POST', path: `${getPath(0)}/restart` }]);
  });

  test('deletes a configuration once its name is typed', async () => {
    const path = getPath(0);
    await openConfigs(/accounting/, 'Delete connection');

    await confirmByTypingName('accounting', 'Delete connection');

    await screen.findByText('2 connections');
    expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path }]);
  });
}
