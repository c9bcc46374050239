import { defineScreenshots } from '../support/screenshots';

const URLS = 'https://example.com/\n/assets/app.css\n/pricing#plans';
const DEPLOY_LOG = [
  'Changed files:',
  '12:04:11 Uploaded /assets/app.css (14 kB)',
  '12:04:11 Uploaded /assets/app.js (92 kB)',
  '/assets/app.css',
  'https://docs.example/guides/getting-started/installation',
].join('\n');

async function openTab(app, { scenario = 'default', zoneName = 'example.com' } = {}) {
  await app.launch(scenario);
  await app.openZone(zoneName, 'Cache');
  await app.getText('Paths are on').waitFor();
}

async function pasteText(app, text, { modeLabel = 'URLs', ...tabOptions } = {}) {
  await openTab(app, tabOptions);
  await app.press(modeLabel, 'radio');
  await app.setClipboardText(text);
  await app.press('Paste');
  await app.getText('Clear').waitFor();
}

async function openConfirmation(app) {
  await pasteText(app, URLS);
  await app.press('Purge 3 URLs');
  await app.getText('Purge 3 URLs?').waitFor();
}

async function sendPurge(app, expectedText, faultType?) {
  await openConfirmation(app);
  if (faultType) {
    app.provider.injectFault({ type: faultType, pathPattern: 'purge_cache' });
  }
  await app.press('Purge 3 URLs');
  await app.getText(expectedText).waitFor();
}

async function openEverythingConfirmation(app) {
  await openTab(app);
  await app.press('Everything', 'radio');
  await app.press('Purge everything');
  await app.getText('of bandwidth was cached in 24 h').waitFor();
}

const scrollToText = (app, text) =>
  app.getText(text).evaluate(node => node.scrollIntoView({ block: 'center' }));

defineScreenshots('purge', {
  empty: app => openTab(app),
  async errors(app) {
    await pasteText(app, `${URLS}\nhttps://example.com/blog/*\nhttps://mail.example.com/logo.png`);
    await app.getText('mail.example.com is DNS only.').waitFor();
  },
  'deploy-log': app => pasteText(app, DEPLOY_LOG, { scenario: 'agency' }),
  'too-many': app =>
    pasteText(app, Array.from({ length: 34 }, (_, index) => `/blog/page/${index + 1}`).join('\n')),
  async warnings(app) {
    await pasteText(app, '/products/desk', { scenario: 'agency', zoneName: 'platform.example' });
    await app.getText(/custom cache key/).waitFor();
  },
  prefixes: app =>
    pasteText(app, '/blog/\n/search?q=desk\nwww.example.com', { modeLabel: 'Prefixes' }),
  tags: app => pasteText(app, 'homepage, product-1042\nsummer sale', { modeLabel: 'Tags' }),
  async keyboard(app) {
    await openTab(app);
    await app.simulateKeyboard();
    await app.fill('URLs, one per line', URLS);
  },
  async options(app) {
    await openTab(app);
    await app.press(/^Options/);
    await app.press('Mobile', 'radio');
  },
  async 'options-keyboard'(app) {
    await openTab(app);
    await app.press(/^Options/);
    await app.simulateKeyboard();
    await app.fill('Origin', 'app.example.com');
  },
  async 'top-urls'(app) {
    await pasteText(app, '/');
    await app.press('Top URLs');
    await app.press('/assets/app.css', 'checkbox');
    await app.press('/assets/app.js', 'checkbox');
  },
  confirm: openConfirmation,
  async 'confirm-hosts'(app) {
    await pasteText(app, 'www.example.com', { modeLabel: 'Hosts', scenario: 'agency' });
    await app.press('Purge 1 host');
    await app.getText(/covers the whole site/).waitFor();
  },
  async 'confirm-everything'(app) {
    await openEverythingConfirmation(app);
    await app.fill('Type example.com to confirm', 'example.com');
  },
  async 'confirm-everything-keyboard'(app) {
    await openEverythingConfirmation(app);
    await app.simulateKeyboard();
    await app.fill('Type example.com to confirm', 'example');
  },
  sending: app => sendPurge(app, 'Sending', 'timeout'),
  accepted: app => sendPurge(app, 'Purge accepted'),
  failed: app => sendPurge(app, 'One or more items could not be purged', 'unsuccessful'),
  'unknown-outcome': app => sendPurge(app, 'The change may have been applied', 'htmlGateway'),
  'rate-limited': app => sendPurge(app, /^Retry \d of 3/, 'rateLimited'),
  async 'stale-causes'(app) {
    await sendPurge(app, 'Purge accepted');
    await app.press('Still seeing the old version?');
    await app.getText('Your browser kept its own copy').waitFor();
  },
  async 'save-keyboard'(app) {
    await pasteText(app, URLS);
    await app.press('Save');
    await app.simulateKeyboard();
    await app.fill('Name', 'After deploy');
  },
  async offline(app) {
    await pasteText(app, URLS);
    await app.setNetworkConnected(false);
    await app.getText(/^Offline/).waitFor();
  },
  async 'missing-permission'(app) {
    await openTab(app, { scenario: 'noCachePurge' });
    await app.press('Everything', 'radio');
  },
  async history(app) {
    await openTab(app, { scenario: 'agency' });
    await scrollToText(app, 'Recent purges');
  },
  async recent(app) {
    await openTab(app, { scenario: 'agency' });
    await app.press(/^3 URLs/);
    await app.getText('Purge again').waitFor();
  },
  async 'saved-form'(app) {
    await app.launch('agency');
    await app.press(/^After deploy/);
    await app.getText('Remove saved purge').waitFor();
  },
  async 'dashboard-saved'(app) {
    await app.launch('agency');
    await scrollToText(app, 'After deploy');
  },
  async 'dashboard-latest'(app) {
    await sendPurge(app, 'Purge accepted');
    await app.relaunch();
    await scrollToText(app, 'Latest purge');
  },
  async catalog(app) {
    await app.launch('agency');
    await app.openProduct('Purge cache');
    await app.getText('Saved purges').waitFor();
  },
});
