import { screen } from '@testing-library/react-native';

import { TEST_TOKENS } from '../../../dev/server/testTokens';
import { version } from '../../../package.json';
import { describeToken } from '../../../src/screens/settings/describeToken';
import { selectAccounts } from '../../../src/store/zones/zoneSelectors';
import { palettes } from '../../../src/theme';
import { createAgencySession } from '../../support/activity';
import { setUpFakeProvider } from '../../support/fakeProvider';
import { fill, press, waitForSheetToClose } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { describePaywall } from './paywall.suite';

const provider = setUpFakeProvider();

async function renderSettings(...buttonNames) {
  const session = await createAgencySession(provider);
  renderRoute(session, 'SettingsHome');
  for (const name of buttonNames) {
    await press(name);
  }
  return {
    ...session,
    getLabels: () => session.store.getState().connections.items.map(({ label }) => label),
    getTokens: () => [...session.services.tokenStorage.entries.values()],
  };
}

async function submitReplacement(tokenName) {
  const session = await renderSettings(/^Production/, 'Replace token');
  await fill('API token', TEST_TOKENS[tokenName].secret);
  await press('Save token');
  return session;
}

describe('renaming a connection', () => {
  test('saves the trimmed label', async () => {
    const { getLabels } = await renderSettings(/^Production/, 'Rename');
    await fill('Label', '  Bücher & Co ');
    await press('Save');
    await screen.findByText('Connection renamed');

    expect(getLabels()).toEqual(['Bücher & Co', 'Agency']);
  });

  test.each([
    ['   ', 'Give this connection a name'],
    ['a'.repeat(41), 'Use at most 40 characters'],
  ])('rejects %j', async (label, expectedMessage) => {
    const { getLabels } = await renderSettings(/^Production/, 'Rename');
    await fill('Label', label);
    await press('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getLabels()).toEqual(['Production', 'Agency']);
  });
});

describe('replacing a token', () => {
  test('does not ask when the new token reaches the same accounts', async () => {
    const { getTokens } = await submitReplacement('readOnly');
    await screen.findByText('Token saved');

    expect(getTokens()).toEqual([TEST_TOKENS.agency.secret, TEST_TOKENS.readOnly.secret]);
  });

  test('keeps the old token when the user declines one for other accounts', async () => {
    const { getTokens } = await submitReplacement('noZones');
    await screen.findByText(/doesn’t reach Example Studio/);
    await press('Cancel');
    await waitForSheetToClose();

    expect(getTokens()).toEqual([TEST_TOKENS.default.secret, TEST_TOKENS.agency.secret]);
  });

  test('drops the old accounts once the user accepts one for other accounts', async () => {
    const { store, services, scope } = await submitReplacement('noZones');
    await press('Use this token');
    await screen.findByText('Token saved');

    expect(selectAccounts(store.getState(), scope.connectionId)).toMatchObject([
      { name: 'Example Sandbox' },
    ]);
    expect([...services.keyValueStorage.entries.values()].join()).not.toContain('Example Studio');
  });

  test('refuses the token of another connection', async () => {
    await submitReplacement('agency');

    expect(await screen.findByText(/already connected as “Agency”/)).toBeOnTheScreen();
  });
});

describe('deleting a connection', () => {
  async function openConfirmation() {
    const session = await renderSettings(/^Production/, 'Delete connection');
    await screen.findByText('Delete Production?');
    return session;
  }

  test('keeps it after Cancel', async () => {
    const { getLabels } = await openConfirmation();
    await press('Cancel');
    await waitForSheetToClose();

    expect(getLabels()).toEqual(['Production', 'Agency']);
  });

  test('removes only that connection', async () => {
    const { getLabels } = await openConfirmation();
    await press('Delete connection');
    await screen.findByText('Production deleted');

    expect(getLabels()).toEqual(['Agency']);
  });

  test('keeps it and says so when its token cannot be deleted', async () => {
    const { services, getLabels } = await openConfirmation();
    services.tokenStorage.fault.set('write');
    await press('Delete connection');
    await screen.findByText(/^Couldn’t remove/);

    expect(getLabels()).toEqual(['Production', 'Agency']);
  });
});

test.each([
  ['active', null, 'Token active'],
  ['active', '2026-06-01T00:00:00Z', 'Token active'],
  ['active', '2026-03-04T00:00:00Z', 'Token expires in 3 days'],
  ['active', '2026-02-01T00:00:00Z', 'Token may have expired'],
  ['expired', '2026-02-01T00:00:00Z', 'Token expired'],
  ['invalid', null, 'Token invalid'],
])('an %s token with expiry %s reads %j', (tokenStatus, tokenExpiresAt, expectedLabel) => {
  const { status } = describeToken(
    { tokenStatus, tokenExpiresAt },
    Date.parse('2026-03-01T00:00:00Z'),
  );

  expect(status.label).toBe(expectedLabel);
});

test('applies the chosen theme', async () => {
  await renderSettings();
  await press('Dark', 'tab');

  expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.dark.text });
});

test('a restore reports an unreachable store and keeps Pro', async () => {
  const { services } = await renderSettings();
  services.billing.outcome.set('storeUnavailable');
  await press('Restore Purchases');

  expect(await screen.findByText(/^Couldn’t reach the app store/)).toBeOnTheScreen();
  expect(screen.getByText('Edgehelm Pro')).toBeOnTheScreen();
});

test('About shows the version and the independence notice', async () => {
  await renderSettings(/^About Edgehelm/);

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/independent of Cloudflare/)).toBeOnTheScreen();
});

test('shows the license text of a package that search finds', async () => {
  await renderSettings(/^About Edgehelm/, 'Open-source licenses');
  await fill(/^Search \d+ packages/, 'react-redux');
  await press(/^react-redux/);

  expect(screen.getByText(/Copyright .* Permission is hereby granted/)).toBeOnTheScreen();
});

describePaywall(provider);
