import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { dnsRecords } from '../../dev/server/routes/dns/dnsRecordFixtures';
import { getTimestamp } from '../../dev/server/state/timestamps';
import { getZoneSetting } from '../../dev/server/state/zoneSettings';
import { defineScreenshots } from '../support/screenshots';

async function openTab(app, tabLabel, { scenario = 'default', zoneName = 'example.com' } = {}) {
  await app.launch(scenario);
  await app.openZone(zoneName, tabLabel);
}

async function openTabWithFault(app, tabLabel, fault, expectedText) {
  app.provider.injectFault(fault);
  await openTab(app, tabLabel);
  await app.getText(expectedText).waitFor();
}

async function openRecordList(app, scenario = 'default') {
  await openTab(app, 'DNS', { scenario });
  await app.getText('192.0.2.10').waitFor();
  await app.getText('Full (strict)').waitFor();
}

async function openRecord(app, searchText, rowName) {
  await openRecordList(app);
  await app.fill('Search 24 records', searchText);
  await app.press(rowName);
  await app.getText('Details').waitFor();
}

async function fillNewRecord(app, type, fields) {
  await openRecordList(app);
  await app.press('Add record');
  await app.getText('New record').waitFor();
  await app.press(type, 'radio');
  for (const [label, text] of Object.entries(fields)) {
    await app.fill(label, text);
  }
}

async function openEditForm(app) {
  await openRecord(app, 'api', /^A api/);
  await app.press('Edit record');
}

async function reviewEdit(app) {
  await openEditForm(app);
  await app.fill('IPv4 address', '192.0.2.21');
  await app.press('Proxied', 'switch');
  await app.press('Save');
}

function changeSetting(app, settingId, changes) {
  Object.assign(getZoneSetting(app.provider.state, ZONE_IDS.exampleCom, settingId), changes);
}

function enableDevelopmentMode(app) {
  changeSetting(app, 'development_mode', {
    value: 'on',
    modified_on: getTimestamp({ minutes: -19 }),
  });
}

async function openSettings(app, scenario = 'default') {
  await openTab(app, 'Settings', { scenario });
  await app.getText('Medium').waitFor();
}

async function openHealth(app, options) {
  await openTab(app, 'DNS', options);
  await app.press(/^Health, .*SSL mode/);
  await app.getText('Done').waitFor();
}

defineScreenshots('zone-dns', {
  list: app => openRecordList(app, 'agency'),
  loading: app =>
    openTabWithFault(app, 'DNS', { type: 'timeout', pathPattern: 'dns_records' }, 'Full (strict)'),
  error: app =>
    openTabWithFault(app, 'DNS', { type: 'serverError', pathPattern: 'dns_records' }, 'Retry'),
  denied: app =>
    openTabWithFault(
      app,
      'DNS',
      { type: 'forbidden', pathPattern: 'dns_records' },
      'Needs: DNS Read',
    ),
  'read-only-token': app => openRecordList(app, 'readOnly'),
  async empty(app) {
    dnsRecords.set(app.provider.state, ZONE_IDS.exampleCom, []);
    await openTab(app, 'DNS');
    await app.getText('No DNS records yet').waitFor();
  },
  async 'no-match'(app) {
    await openRecordList(app);
    await app.fill('Search 24 records', 'intranet');
    await app.getText('Clear search').waitFor();
  },
  async offline(app) {
    await openRecordList(app);
    await app.setNetworkConnected(false);
  },
  async 'from-catalog'(app) {
    await app.launch();
    await app.openProduct('DNS records');
    await app.getText('192.0.2.10').waitFor();
  },
  detail: app => openRecord(app, 'api', /^A api/),
  'detail-srv': app => openRecord(app, 'sip', /^SRV/),
  'detail-managed': app => openRecord(app, 'inbox', /^MX inbox/),
  'detail-other-type': app => openRecord(app, 'vpn', /^SSHFP/),
  async delete(app) {
    await openRecord(app, 'api', /^A api/);
    await app.press('Delete record');
  },
  'form-invalid': app => fillNewRecord(app, 'A', { Name: 'staging', 'IPv4 address': '300.1.1.1' }),
  'form-cname-conflict': app =>
    fillNewRecord(app, 'CNAME', { Name: 'api', Target: 'app.hosting.example' }),
  'form-txt': app =>
    fillNewRecord(app, 'TXT', {
      Name: '@',
      Content: 'site-verification=4f1c9e7d40b6f8235e0c7a19d3',
    }),
  'form-srv': app =>
    fillNewRecord(app, 'SRV', {
      Name: '_imaps._tcp',
      Target: 'mail.example.com',
      Port: '99300',
    }),
  'form-caa': app => fillNewRecord(app, 'CAA', { Name: '@', Value: 'ca.example.net' }),
  async 'form-ttl'(app) {
    await fillNewRecord(app, 'MX', { Name: '@' });
    await app.press('TTL, Auto');
  },
  async 'form-proxy-off'(app) {
    await openEditForm(app);
    await app.press('Proxied', 'switch');
  },
  async 'form-rejected'(app) {
    await fillNewRecord(app, 'A', { Name: 'printer', 'IPv4 address': '10.0.0.8' });
    await app.press('Save');
    await app.getText('Cloudflare code 9003').waitFor();
  },
  review: reviewEdit,
  async 'review-type-change'(app) {
    await openEditForm(app);
    await app.press('CNAME', 'radio');
    await app.fill('Target', 'app.hosting.example');
    await app.press('Save');
  },
  async conflict(app) {
    await reviewEdit(app);
    const records = dnsRecords.get(app.provider.state, ZONE_IDS.exampleCom);
    records.find(({ name }) => name === 'api.example.com').content = '192.0.2.99';
    await app.press('Save record');
    await app.getText('Keep mine').waitFor();
  },
});

defineScreenshots('zone-analytics', {
  async hourly(app) {
    await openTab(app, 'Analytics');
    await app.getText('Top countries').waitFor();
  },
  async readout(app) {
    await openTab(app, 'Analytics');
    await app.press('30 d', 'radio');
    await app.press(/^Requests in the last 30 days/, 'img');
  },
  async breakdowns(app) {
    await openTab(app, 'Analytics');
    await app.press('7 d', 'radio');
    await app.getControl('img', /^Requests in the last 7 days/).waitFor();
    await app.getText('Status codes').scrollIntoViewIfNeeded();
  },
  async empty(app) {
    await openTab(app, 'Analytics', { zoneName: 'example.net' });
    await app.getText('No traffic in this period').waitFor();
  },
  loading: app =>
    openTabWithFault(app, 'Analytics', { type: 'timeout', pathPattern: 'graphql' }, 'Requests'),
  denied: app =>
    openTabWithFault(
      app,
      'Analytics',
      { type: 'forbidden', pathPattern: 'graphql' },
      'Needs: Analytics Read',
    ),
  async sparklines(app) {
    await app.launch('agency');
    await app.press('Zones', 'tab');
    await app
      .getControl('button', /^platform\.example/)
      .getByTestId('sparkline')
      .waitFor();
  },
  async dashboard(app) {
    await app.launch();
    await app.getText(/requests in 24 h$/).scrollIntoViewIfNeeded();
  },
});

defineScreenshots('zone-settings', {
  async list(app) {
    enableDevelopmentMode(app);
    await openSettings(app);
  },
  async picker(app) {
    await openSettings(app);
    await app.press(/^Security level, /);
  },
  async confirm(app) {
    await openSettings(app);
    await app.press(/^SSL mode, /);
    await app.press('Flexible', 'radio');
    await app.getText('Switch to Flexible').waitFor();
  },
  async failures(app) {
    changeSetting(app, 'min_tls_version', { editable: false });
    app.provider.injectFault({ type: 'serverError', pathPattern: 'brotli' });
    app.provider.injectFault({ type: 'unsuccessful', method: 'PATCH' });
    await openSettings(app);
    await app.press('Always Use HTTPS', 'switch');
    await app.getText('Cloudflare code 1002').waitFor();
  },
  'read-only-token': app => openSettings(app, 'readOnly'),
  loading: app =>
    openTabWithFault(app, 'Settings', { type: 'timeout', pathPattern: 'settings' }, 'Brotli'),
  denied: app =>
    openTabWithFault(
      app,
      'Settings',
      { type: 'forbidden', pathPattern: 'settings' },
      'Copy permission name',
    ),
});

defineScreenshots('zone-health', {
  active: app => openHealth(app),
  pending: app => openHealth(app, { zoneName: 'example.net' }),
  moved: app => openHealth(app, { zoneName: 'example.org' }),
  paused: app => openHealth(app, { scenario: 'agency', zoneName: 'shop.example' }),
  async 'weak-settings'(app) {
    changeSetting(app, 'ssl', { value: 'flexible' });
    enableDevelopmentMode(app);
    await openHealth(app);
  },
  async denied(app) {
    app.provider.injectFault({ type: 'forbidden', pathPattern: 'settings' });
    await openHealth(app);
  },
});
