import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { getZone } from '../../dev/server/state/zones';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { resumeAfter } from '../support/device';
import { defineScreenshots } from '../support/screenshots';

async function openDashboard(app, scenario) {
  await app.launch(scenario);
  await app.getControl('button', /^Available products, \d+(, \d+ not checked)?$/).waitFor();
}

async function openZoneList(app, scenario = 'agency') {
  await app.launch(scenario);
  await app.press('Zones', 'tab');
}

defineScreenshots('connect', {
  empty: app => app.launch('fresh'),
  async 'expired-token'(app) {
    await app.launch('fresh');
    await app.fill('Label', 'Production');
    await app.fill('API token', TEST_TOKENS.expired.secret);
    await app.press('Connect');
    await app.getText(/has expired/).waitFor();
  },
  async keyboard(app) {
    await app.launch('fresh');
    await app.simulateKeyboard();
    await app.fill('Label', 'Production');
  },
  async 'token-help'(app) {
    await app.launch('fresh');
    await app.press(/Need a token/);
  },
  async 'replace-token'(app) {
    await openDashboard(app, 'default');
    app.provider.injectFault({ type: 'invalidToken' });
    await resumeAfter(app, 1000);
    await app.press('Re-enter token');
  },
});

defineScreenshots('dashboard', {
  free: app => openDashboard(app, 'default'),
  pro: app => openDashboard(app, 'agency'),
  empty: app => openDashboard(app, 'noZones'),
  'not-checked': app => openDashboard(app, 'zoneScoped'),
  async accounts(app) {
    await openDashboard(app, 'agency');
    await app.press(/Switch account/);
  },
  async connections(app) {
    await openDashboard(app, 'agency');
    await app.press(/Switch connection/);
  },
  async 'reorder-pins'(app) {
    await openDashboard(app, 'agency');
    await app.press('Reorder');
  },
  async 'invalid-token'(app) {
    await openDashboard(app, 'default');
    app.provider.injectFault({ type: 'invalidToken' });
    await resumeAfter(app, 1000);
    await app.getText('Re-enter token').waitFor();
  },
  async 'rate-limited'(app) {
    await openDashboard(app, 'default');
    app.provider.injectFault({ type: 'rateLimited' });
    await resumeAfter(app, 1000);
    await app.getText(/^Retry \d of 3/).waitFor();
  },
});

defineScreenshots('zones', {
  list: app => openZoneList(app),
  empty: app => openZoneList(app, 'noZones'),
  async offline(app) {
    await openZoneList(app);
    await app.setNetworkConnected(false);
  },
  async 'no-match'(app) {
    await openZoneList(app);
    await app.fill(/^Search/, 'intranet');
  },
  async 'add-by-id'(app) {
    await app.launch('purgeOnly');
    await app.press('Add a zone by its ID');
  },
});

const LONGEST_ZONE_NAME = [...Array(3).fill('a'.repeat(63)), 'b'.repeat(53), 'example'].join('.');

async function openLongestZone(app, tabLabel) {
  getZone(app.provider.state, ZONE_IDS.exampleCom).name = LONGEST_ZONE_NAME;
  await app.launch();
  await app.openZone(LONGEST_ZONE_NAME, tabLabel);
}

defineScreenshots('long-name', {
  dns: app => openLongestZone(app, 'DNS'),
  async 'dns-form'(app) {
    await openLongestZone(app, 'DNS');
    await app.press('Add record');
  },
  async health(app) {
    await openLongestZone(app, 'DNS');
    await app.press(/^Health/);
  },
  async 'purge-everything'(app) {
    await openLongestZone(app, 'Cache');
    await app.press('Everything', 'radio');
    await app.press('Purge everything');
  },
});
