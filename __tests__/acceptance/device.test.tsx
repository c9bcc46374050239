import { screen, waitFor } from '@testing-library/react-native';

import { simulateResume } from '../../dev/controls/devSwitches';
import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { selectConnectionZones } from '../../src/store/zones/zoneSelectors';
import { createSessionWith, USER_DATA_CHUNK_KEY } from '../device/deviceHelpers';
import { describeLockScreen } from '../device/lockScreen.suite';
import { describeDeviceSettings } from '../device/settings.suite';
import { getWriteRequests, setUpFakeProvider } from '../support/fakeProvider';
import { fill, press } from '../support/interactions';
import { launchApp, launchConnectedApp } from '../support/render';
import { createSession, createTestServices } from '../support/testStore';

const LOCK_TITLE = 'Edgehelm is locked';
const NOT_FOUND_TITLE = 'Not found in this connection';

const provider = setUpFakeProvider();

async function createStoredServices(preferences = {}) {
  const { services, close } = await createSessionWith(provider, preferences);
  await close();
  return services;
}

test('check 9: the app locks after 2 minutes in the background, and cancelling keeps it locked', async () => {
  const services = await launchConnectedApp(provider);
  await press('Settings', 'tab');
  await press('App Lock', 'switch');
  await screen.findByRole('switch', { name: 'App Lock', checked: true });
  services.biometrics.promptResult.set('cancelled');

  simulateResume(services, 120_000);

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByText('Production')).toBeNull();
});

test('check 11: a link to an unknown zone shows "Not found in this connection" after unlocking', async () => {
  const services = await createStoredServices({ appLock: true });
  services.biometrics.promptResult.set('cancelled');
  services.links.initialUrl.set(`app://zone/${'0'.repeat(32)}`);
  await launchApp(services);
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText(NOT_FOUND_TITLE, { includeHiddenElements: true })).toBeNull();

  services.biometrics.promptResult.set('success');
  await press('Try again');

  expect(await screen.findByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
});

test('a launch link to a zone of another account switches to that account', async () => {
  const { store, services, scope, close } = await createSession(provider, { tokenName: 'agency' });
  const zone = selectConnectionZones(store.getState(), scope.connectionId).find(
    ({ name }) => name === 'market.example',
  );
  await close();
  services.links.initialUrl.set(`app://zone/${zone.id}/dns`);

  await launchApp(services);

  await screen.findByRole('tab', { name: 'DNS', selected: true });
  expect(screen.getAllByText('outlet.example', { includeHiddenElements: true })).not.toEqual([]);
  expect(getWriteRequests(provider)).toEqual([]);
});

test('a link waits for onboarding', async () => {
  const services = createTestServices(provider);
  services.links.initialUrl.set(`app://zone/${ZONE_IDS.exampleCom}/dns`);
  await launchApp(services);

  await fill('Label', 'Production');
  await fill('API token', TEST_TOKENS.default.secret);
  await press('Connect');

  expect(await screen.findByRole('tab', { name: 'DNS', selected: true })).toBeOnTheScreen();
});

test('a launch without an answer shows the cached Dashboard until Retry succeeds', async () => {
  const services = await createStoredServices();
  provider.injectFault({ type: 'droppedConnection' });
  await launchApp(services);
  await screen.findByText(/^No answer · Last updated/);
  expect(screen.getByText('Total zones')).toBeOnTheScreen();

  provider.clearFaults();
  await press('Retry');

  await waitFor(() => expect(screen.queryAllByText(/Last updated/).length).toBe(0));
});

test('a retry after a read error opens the Lock Screen', async () => {
  const services = await createStoredServices({ appLock: true });
  services.biometrics.promptResult.set('cancelled');
  services.keyValueStorage.fault.set('read');
  await launchApp(services);
  await press('Try again');
  await screen.findByText('It still can’t be read.');

  services.keyValueStorage.fault.set('none');
  await press('Try again');

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a confirmed reset deletes the tokens and opens onboarding', async () => {
  const services = await createStoredServices({ appLock: true });
  services.keyValueStorage.entries.set(USER_DATA_CHUNK_KEY, '{}');
  await launchApp(services);
  await press('Reset Edgehelm');
  expect(services.tokenStorage.entries.size).toBe(1);

  await press('Delete and reset');

  await screen.findByLabelText('API token');
  expect(services.tokenStorage.entries.size).toBe(0);
});

test('an unreadable activity log is repaired without losing the connection', async () => {
  const services = await createStoredServices();
  services.keyValueStorage.entries.set('activity/0', '1');
  await launchApp(services);

  await press('Repair');

  await screen.findByText('Activity repaired');
  expect(await screen.findByText('Total zones')).toBeOnTheScreen();
});

describeLockScreen(provider);
describeDeviceSettings(provider);
