import { screen, waitFor } from '@testing-library/react-native';

import { exportActivity } from '../../src/store/activity/exportActivity';
import { createAgencySession, loadSampleActivity, parseReport } from '../support/activity';
import { setUpFakeProvider } from '../support/fakeProvider';
import { press } from '../support/interactions';
import { launchApp, launchConnectedApp } from '../support/render';
import { createSession, createTestServices } from '../support/testStore';
import { describeConnectionIsolation } from './connectionIsolation.suite';

const provider = setUpFakeProvider();
const queryAd = () => screen.queryByText('Advertisement', { includeHiddenElements: true });

async function pressExportAfterOneExport(subscription) {
  const session = await createSession(provider);
  session.services.billing.subscription.set(subscription);
  await loadSampleActivity(session, 3);
  await session.store.dispatch(exportActivity(session.getActivityEntries()));
  await session.close();
  await launchApp(session.services);
  await press('Activity', 'tab');
  await press('Export');
  return session.services.fileSharing.sharedFiles;
}

async function pressAddConnection() {
  await launchConnectedApp(provider);
  await press('Settings', 'tab');
  await press('Add Connection');
}

test('check 3: Add Connection opens the Paywall on the free plan with one connection', async () => {
  await pressAddConnection();

  expect(await screen.findByText(/The free plan holds 1 connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByLabelText('API token')).toBeNull();
});

test('Add Connection continues after a purchase', async () => {
  await pressAddConnection();
  await press('Subscribe');

  expect(await screen.findByLabelText('API token')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe', { includeHiddenElements: true })).toBeNull();
});

test('check 10: the second export of a month opens the Paywall on the free plan', async () => {
  const sharedFiles = await pressExportAfterOneExport('none');

  expect(
    await screen.findByText(/includes 1 export a month, and the next is on 1 /),
  ).toBeOnTheScreen();
  expect(sharedFiles.get()).toHaveLength(1);
});

test('check 10: the second export of a month proceeds on Pro', async () => {
  const sharedFiles = await pressExportAfterOneExport('active');
  await press('Share CSV');
  await screen.findByText('Report exported');

  expect(parseReport(sharedFiles.get()[1])).toHaveLength(3);
});

test('check 12: Restore Purchases after a reinstall activates Pro and removes the ad', async () => {
  const services = createTestServices(provider);
  services.billing.subscription.set('restorable');
  await launchConnectedApp(provider, { services });
  await screen.findByText('Advertisement');

  await press('Settings', 'tab');
  await press('Restore Purchases');
  await screen.findByText('Edgehelm Pro');
  await press('Dashboard', 'tab');

  expect(await screen.findByText('Total zones')).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});

test('the ad is not behind a sheet or a modal screen, and returns after them', async () => {
  await launchConnectedApp(provider);
  await press(/Switch connection/);
  await waitFor(() => expect(queryAd()).toBeNull());

  await press('Add Connection');
  await screen.findByText('Subscribe');
  expect(queryAd()).toBeNull();

  await press('Close');
  expect(await screen.findByText('Advertisement')).toBeOnTheScreen();
});

test('the Dashboard explains a read-only connection after a downgrade', async () => {
  const { services, close } = await createAgencySession(provider);
  await close();
  services.billing.subscription.set('expired');
  await launchApp(services);

  expect(await screen.findByText('Agency is read-only')).toBeOnTheScreen();
  expect(screen.getByText(/oldest connection, Production, can make changes/)).toBeOnTheScreen();
});

describeConnectionIsolation(provider);
