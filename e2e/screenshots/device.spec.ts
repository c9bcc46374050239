import { launchUnlocked, lockApp, openLink, startDraft } from '../support/device';
import { defineScreenshots } from '../support/screenshots';

async function relaunchWithEntry(app, key, value) {
  await app.launch();
  await app.getControl('button', /^Available products, \d+/).waitFor();
  // The running app can still write `key`, so its reads are replaced instead of its value.
  await app.page.evaluate(
    entries => {
      const { keyValueStorage } = window.preview.services;
      const { getItem } = keyValueStorage;
      keyValueStorage.getItem = async storageKey => entries[storageKey] ?? getItem(storageKey);
      return keyValueStorage.setItems(entries);
    },
    { [key]: value },
  );
  await app.relaunch();
}

async function openStorageError(app) {
  await relaunchWithEntry(app, 'persist:userData', '2');
  await app.getText('Reset Edgehelm').waitFor();
}

async function openSettingsAt(app, text) {
  await app.press('Settings', 'tab');
  await app.getText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
}

defineScreenshots('device', {
  async settings(app) {
    await launchUnlocked(app);
    await openSettingsAt(app, 'Screen protection');
  },
  async 'settings-unavailable'(app) {
    await app.launch();
    await app.page.evaluate(() => {
      window.preview.services.biometrics.biometryType.set(null);
      window.preview.services.notifications.promptResult.set('denied');
    });
    await openSettingsAt(app, 'Zone status');
    await app.press('Zone status', 'switch');
    await app.getText('Open Settings').scrollIntoViewIfNeeded();
  },
  async locked(app) {
    await launchUnlocked(app);
    await lockApp(app);
  },
  async 'unlock-failed'(app) {
    await launchUnlocked(app);
    await lockApp(app, 'failed');
  },
  async 'privacy-cover'(app) {
    await launchUnlocked(app);
    await app.page.evaluate(() => window.preview.services.appLifecycle.status.set('inactive'));
  },
  async 'link-not-found'(app) {
    await launchUnlocked(app);
    await openLink(app, 'app://zone/unknown');
    await app.getText('Not found in this connection').waitFor();
  },
  async 'link-over-draft'(app) {
    await launchUnlocked(app);
    await startDraft(app);
    await openLink(app, 'app://zone/unknown');
    await app.getText('Discard and open').waitFor();
  },
  'storage-error': openStorageError,
  async 'storage-reset'(app) {
    await openStorageError(app);
    await app.press('Reset Edgehelm');
  },
  async 'activity-repair'(app) {
    await relaunchWithEntry(app, 'activity/0', '1');
    await app.getText('Repair Activity?').waitFor();
  },
});
