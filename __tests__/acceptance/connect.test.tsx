import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS, ZONE_IDS } from '../../dev/server/fixtureIds';
import { addZones } from '../../dev/server/state/zones';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { TOKEN_TEMPLATE_URL } from '../../src/core/token/tokenTemplateUrl';
import { setUpFakeProvider } from '../support/fakeProvider';
import { fill, press } from '../support/interactions';
import { launchApp, launchConnectedApp } from '../support/render';
import { createSession, createTestServices, openStore } from '../support/testStore';

const provider = setUpFakeProvider();

async function launchFreshApp() {
  const services = createTestServices(provider);
  await launchApp(services);
  return services;
}

async function connect(token, label = 'Production') {
  await fill('Label', label);
  await fill('API token', token);
  await press('Connect');
}

describe('Add Connection', () => {
  test('check 1: an invalid token shows an inline error and creates no connection', async () => {
    const services = await launchFreshApp();

    await connect('cfut_'.padEnd(53, 'X'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/This token is invalid/);
    const { store } = await openStore(services);
    expect([...store.getState().connections.items, ...services.tokenStorage.entries]).toEqual([]);
  });

  test('check 2: a valid token opens the Dashboard with its 3 zones', async () => {
    await launchFreshApp();

    await connect(TEST_TOKENS.default.secret);

    expect(
      await screen.findByLabelText('Total zones: 3, 1 active, 1 pending, 1 moved'),
    ).toBeOnTheScreen();
  });

  test.each([
    [/Global API Key.*Create an API token instead/, 'cfk_'.padEnd(52, 'a')],
    [/limited to other IP addresses/, TEST_TOKENS.ipRestricted.secret],
  ])('names the cause %s', async (message, token) => {
    await launchFreshApp();

    await connect(token);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('says that the device is offline', async () => {
    const services = await launchFreshApp();
    services.networkStatus.isConnected.set(false);

    await connect(TEST_TOKENS.default.secret);

    expect(await screen.findByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  test('refuses a label of 41 characters', async () => {
    await launchFreshApp();

    await connect(TEST_TOKENS.default.secret, 'a'.repeat(41));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 40 characters');
  });

  test('pastes the bare token', async () => {
    const services = await launchFreshApp();
    services.clipboard.setText('Bearer cfut_abc\n');

    await press('Paste');

    expect(await screen.findByDisplayValue('cfut_abc')).toBeOnTheScreen();
  });

  test('opens the prefilled token editor', async () => {
    const services = await launchFreshApp();

    await press(/Need a token/);
    await press('Open Cloudflare');

    expect(services.links.openedUrls.get()).toEqual([TOKEN_TEMPLATE_URL]);
  });
});

describe('Dashboard', () => {
  test('renders from the device before any response', async () => {
    const { services, close } = await createSession(provider);
    await close();
    provider.injectFault({ type: 'timeout' });

    await launchApp(services);

    expect(await screen.findByLabelText(/^Total zones: 3/)).toBeOnTheScreen();
  });

  test('shows the empty state of the account that is switched to', async () => {
    await launchConnectedApp(provider, { tokenName: 'agency' });

    await press(/Switch account/);
    await press('Example Sandbox', 'radio');

    expect(await screen.findByText('No zones reachable with this token')).toBeOnTheScreen();
  });

  test('asks for a revoked token again', async () => {
    const { services, close } = await createSession(provider);
    await close();
    provider.injectFault({ type: 'invalidToken' });

    await launchApp(services);

    expect(await screen.findByRole('button', { name: 'Re-enter token' })).toBeOnTheScreen();
  });
});

describe('Zones', () => {
  test('search finds the last of 53 zones', async () => {
    addZones(provider.state, ACCOUNT_IDS.studio, 50);
    await launchConnectedApp(provider);
    await press('Zones', 'tab');

    await fill('Search 53 zones', '0053');

    expect(await screen.findByText('site-0053.example')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await launchConnectedApp(provider);
    await press('Zones', 'tab');

    await press('Pending 1', 'radio');

    expect(screen.getByText(/^example\./)).toHaveTextContent('example.net');
  });

  async function addZoneById(domain) {
    await launchConnectedApp(provider, { tokenName: 'purgeOnly' });
    await press('Add a zone by its ID');
    await fill('Domain', domain);
    await fill('Zone ID', ` ${ZONE_IDS.exampleCom.toUpperCase()}\n`);
    await press('Add zone');
  }

  test('a token that cannot list zones adds one by its id', async () => {
    await addZoneById('https://Example.com/');

    expect(await screen.findByLabelText(/^Total zones: 1/)).toBeOnTheScreen();
  });

  test('refuses a zone id of another domain', async () => {
    await addZoneById('example.net');

    expect(await screen.findByText('This zone ID belongs to example.com')).toBeOnTheScreen();
  });
});
