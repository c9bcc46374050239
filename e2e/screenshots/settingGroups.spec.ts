import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { tieredCacheSettings } from '../../dev/server/routes/performance/tieredCache';
import { defineScreenshots } from '../support/screenshots';

const HEADLINES = {
  'Browser cache': /^Files are kept/,
  'Speed and protocols': /are on$/,
  'Tiered cache': /cache is o(n|ff)$/,
  'Network settings': /^Reachable over/,
};

async function openSummary(app, title: keyof typeof HEADLINES) {
  await app.launch();
  await app.openProduct(title);
  await app.getText(HEADLINES[title]).waitFor();
}

async function openForm(app, title: keyof typeof HEADLINES) {
  await openSummary(app, title);
  await app.press('Change settings');
}

defineScreenshots('setting-groups', {
  'cache-summary': app => openSummary(app, 'Browser cache'),
  async 'cache-form'(app) {
    await openForm(app, 'Browser cache');
    await app.press('Next');
    await app.press('Ignore query string', 'radio');
  },
  async 'cache-partial'(app) {
    await app.launch();
    app.provider.injectFault({ type: 'serverError', pathPattern: 'cache_level' });
    await app.openProduct('Browser cache');
    await app.getText(/^Some settings didn’t load/).waitFor();
  },
  'speed-summary': app => openSummary(app, 'Speed and protocols'),
  async 'speed-form'(app) {
    await openForm(app, 'Speed and protocols');
    await app.press('0-RTT resumption', 'switch');
  },
  async 'speed-review'(app) {
    await openForm(app, 'Speed and protocols');
    await app.press('Next');
    await app.press('Early Hints', 'switch');
    await app.press('Rocket Loader', 'switch');
    await app.press('Review');
  },
  async 'tiered-summary'(app) {
    tieredCacheSettings.get(app.provider.state, ZONE_IDS.exampleCom)[0].value = 'on';
    await openSummary(app, 'Tiered cache');
  },
  async 'tiered-form'(app) {
    await openForm(app, 'Tiered cache');
    await app.press('Tiered cache', 'switch');
  },
  'network-summary': app => openSummary(app, 'Network settings'),
  async 'network-form'(app) {
    await openForm(app, 'Network settings');
    await app.press('Next');
    await app.press('Add a header', 'radio');
  },
});
