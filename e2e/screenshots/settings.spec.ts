import { TEST_TOKENS } from '../../dev/server/testTokens';
import { defineScreenshots } from '../support/screenshots';

async function openSettings(app, scenario = 'default') {
  await app.launch(scenario);
  await app.press('Settings', 'tab');
  await app.getText('Connections').waitFor();
}

function setBillingSwitch(app, name, value) {
  return app.page.evaluate(
    ([switchName, option]) => window.preview.services.billing[switchName].set(option),
    [name, value],
  );
}

async function openDowngradedSettings(app) {
  await openSettings(app, 'agency');
  await setBillingSwitch(app, 'subscription', 'expired');
}

/** Returns a state that opens Settings and presses `buttonNames` in order. */
function createSettingsState(scenario, ...buttonNames) {
  return async app => {
    await (scenario === 'downgraded' ? openDowngradedSettings(app) : openSettings(app, scenario));
    for (const name of buttonNames) {
      await app.press(name);
    }
  };
}

function createBillingState(outcome, buttonName, expectedText) {
  return async app => {
    await createSettingsState('default', 'Add Connection')(app);
    await setBillingSwitch(app, 'outcome', outcome);
    await app.press(buttonName);
    await app.getText(expectedText).waitFor();
  };
}

defineScreenshots('app-settings', {
  free: createSettingsState('default'),
  pro: createSettingsState('agency'),
  downgraded: createSettingsState('downgraded'),
  connection: createSettingsState('agency', /^Agency Token/),
  'connection-other': createSettingsState('agency', /^Production Token/),
  'connection-read-only': createSettingsState('downgraded', /^Agency Token/),
  rename: createSettingsState('agency', /^Agency Token/, 'Rename'),
  delete: createSettingsState('default', /^Production Token/, 'Delete connection'),
  async 'replace-token-confirmation'(app) {
    await createSettingsState('default', /^Production Token/, 'Replace token')(app);
    await app.fill('API token', TEST_TOKENS.agency.secret);
    await app.press('Save token');
    await app.getText('Use this token').waitFor();
  },
  about: createSettingsState('default', /^About Edgehelm/),
  licenses: createSettingsState('default', /^About Edgehelm/, 'Open-source licenses'),
  license: createSettingsState(
    'default',
    /^About Edgehelm/,
    'Open-source licenses',
    /^abort-controller/,
  ),
  async 'other-zone-matches'(app) {
    await app.launch('agency');
    await app.press('Zones', 'tab');
    await app.fill(/^Search/, 'et');
    await app.getText('example.net').waitFor();
  },
});

defineScreenshots('plans', {
  free: createSettingsState('default', /^Free plan/),
  pro: createSettingsState('agency', /^Edgehelm Pro/),
  downgraded: createSettingsState('downgraded', /^Free plan/),
  paywall: createSettingsState('default', 'Add Connection'),
  'paywall-expired': createSettingsState('downgraded', /^Free plan/, 'See Edgehelm Pro'),
  'paywall-cancelled': createBillingState('cancelled', 'Subscribe', 'Cancelled'),
  'paywall-failed': createBillingState('failed', 'Subscribe', 'That didn’t go through'),
  'paywall-store-unavailable': createBillingState(
    'storeUnavailable',
    'Subscribe',
    'Couldn’t reach the app store',
  ),
  'paywall-nothing-to-restore': createBillingState(
    'success',
    'Restore Purchases',
    'No subscription found',
  ),
  async 'paywall-pro-limit'(app) {
    await createSettingsState('agency', 'Add Connection')(app);
    for (const { label, secret } of [
      TEST_TOKENS.readOnly,
      TEST_TOKENS.noZones,
      TEST_TOKENS.accountOwned,
    ]) {
      await app.fill('Label', label);
      await app.fill('API token', secret);
      await app.press('Connect');
      await app.getControl('button', `Connection: ${label}. Switch connection`).waitFor();
      await app.press('Settings', 'tab');
      await app.press('Add Connection');
    }
    await app.getText('That’s the maximum').waitFor();
  },
  async 'dashboard-read-only'(app) {
    await app.launch('agency');
    await setBillingSwitch(app, 'subscription', 'expired');
    await app.getText('Advertisement').waitFor();
  },
});
