import { defineScreenshots } from '../support/screenshots';

async function openItemWithFault(app, type, expectedText) {
  await app.launch();
  app.provider.injectFault({ type, pathPattern: 'access_rules' });
  await app.openProduct('IP access rules');
  await app.getText(expectedText).waitFor();
}

defineScreenshots('catalog', {
  async list(app) {
    await app.launch('agency');
    await app.getControl('button', /^Permission gaps, [1-9]\d*(?!.*Checking)/).waitFor();
    await app.press('Products', 'tab');
  },
  async search(app) {
    await app.launch();
    await app.press('Products', 'tab');
    await app.fill(/^Try/, 'ssl');
  },
  async 'zone-picker'(app) {
    await app.launch('agency');
    await app.press('Products', 'tab');
    await app.press(/Switch zone/);
  },
  async 'permission-gaps'(app) {
    await app.launch('agency');
    await app.press(/^Permission gaps, [1-9]\d*(?!.*Checking)/);
    await app.getText(/^Checked/).waitFor();
  },
  async 'permissions-granted'(app) {
    await app.launch();
    await app.press(/^Permission gaps, \d+$/);
    await app.getText(/^Checked/).waitFor();
  },
});

defineScreenshots('states', {
  loading: app => openItemWithFault(app, 'timeout', 'Add rule'),
  error: app => openItemWithFault(app, 'serverError', 'Retry'),
  'missing-permission': app => openItemWithFault(app, 'forbidden', 'Copy permission name'),
  'not-on-plan': app => openItemWithFault(app, 'planRestricted', 'Check again'),
  'not-enabled': app => openItemWithFault(app, 'notEnabled', 'Check again'),
  async 'read-only'(app) {
    await app.launch('readOnly');
    await app.openProduct('IP access rules');
    await app.getText('Try anyway').waitFor();
  },
});
