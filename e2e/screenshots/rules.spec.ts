import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { rulesets } from '../../dev/server/routes/rules/rulesetFixtures';
import { defineScreenshots } from '../support/screenshots';

async function openList(app, title = 'Firewall rules') {
  await app.launch();
  await app.openProduct(title);
  await app.getText(/^\d rules?/).waitFor();
}

async function openRule(app, title, ruleName) {
  await openList(app, title);
  await app.getText(ruleName).click();
  await app.getControl('button', 'Edit rule').waitFor();
}

async function editRule(app, title, ruleName, stepIndex = 0) {
  await openRule(app, title, ruleName);
  await app.press('Edit rule');
  for (let stepNumber = 2; stepNumber <= stepIndex + 1; stepNumber += 1) {
    await app.press('Next');
    await app.getText(new RegExp(`^${stepNumber} of [34]$`)).waitFor();
  }
}

async function addRule(app, title, templateTitle) {
  await openList(app, title);
  await app.press('Add rule');
  await app.getText(templateTitle).click();
  await app.getText('Which requests?').waitFor();
}

async function openReview(app) {
  await app.press('Review');
  await app.getText(/no invalid settings|won’t accept/).waitFor();
}

defineScreenshots('rules', {
  'firewall-list': openList,
  'firewall-detail': app => openRule(app, 'Firewall rules', 'Guard the order API'),
  async 'firewall-empty'(app) {
    rulesets.set(app.provider.state, ZONE_IDS.exampleCom, []);
    await app.launch();
    await app.openProduct('Firewall rules');
    await app.getText('No firewall rules').waitFor();
  },
  async templates(app) {
    await openList(app);
    await app.press('Add rule');
  },
  builder: app => editRule(app, 'Firewall rules', 'Protect admin'),
  async 'builder-errors'(app) {
    await addRule(app, 'Firewall rules', 'Allow my office');
    await app.press(/^Or:/);
    await app.press('Field, Path');
    await app.press('Header', 'radio');
    await app.fill('Header name', 'x-office');
    await app.fill('IP address value', '203.0.113.7, 203.0.113');
    await app.press('Next');
  },
  expression: app => editRule(app, 'Firewall rules', 'Guard the order API'),
  'firewall-action': app => editRule(app, 'Firewall rules', 'Protect admin', 1),
  async review(app) {
    await editRule(app, 'Firewall rules', 'Protect admin');
    await app.press(/^Choose countries/);
    await app.press('France', 'checkbox');
    await app.press('Done');
    await app.press('Next');
    await app.press('Block', 'radio');
    await openReview(app);
  },
  async 'review-rejected'(app) {
    await editRule(app, 'Firewall rules', 'Guard the order API');
    await app.fill('Expression', 'http.path eq "/api"');
    await app.press('Next');
    await openReview(app);
  },
  async position(app) {
    await openRule(app, 'Firewall rules', 'No XML-RPC');
    await app.press('Change position');
  },
  async 'turn-on'(app) {
    await openRule(app, 'Firewall rules', 'Old crawler');
    await app.press('Turn on');
  },
  'rate-limit-detail': app => openRule(app, 'Rate limiting', 'Slow down search'),
  'rate-limit-form': app => editRule(app, 'Rate limiting', 'Slow down search', 1),
  'rate-limit-action': app => editRule(app, 'Rate limiting', 'Slow down search', 2),
  'cache-list': app => openList(app, 'Cache rules'),
  'cache-detail': app => openRule(app, 'Cache rules', 'Static files'),
  'cache-form': app => editRule(app, 'Cache rules', 'Static files', 1),
  'redirect-list': app => openList(app, 'Redirects'),
  'redirect-form': app => editRule(app, 'Redirects', 'Drop www', 1),
  'redirect-kind': app => editRule(app, 'Redirects', 'Drop www', 2),
  async 'redirect-loop'(app) {
    await addRule(app, 'Redirects', 'Add www');
    await app.press('All requests', 'tab');
    await app.press('Next');
    await app.getText('2 of 4').waitFor();
    await app.press('Next');
    await openReview(app);
  },
  'header-list': app => openList(app, 'Headers and URL rewrites'),
  'header-form': app => editRule(app, 'Headers and URL rewrites', 'Keep staging out of search', 1),
  async 'rewrite-form'(app) {
    await openList(app, 'Headers and URL rewrites');
    await app.press('Rewrites', 'tab');
    await app.getText('Serve the feed').click();
    await app.press('Edit rule');
    await app.press('Next');
  },
  'origin-list': app => openList(app, 'Origin rules'),
  'origin-form': app => editRule(app, 'Origin rules', 'API server', 1),
  'page-list': app => openList(app, 'Page rules'),
  'page-detail': app => openRule(app, 'Page rules', 'blog.example.com/*'),
  'page-form': app => editRule(app, 'Page rules', '*example.com/downloads/*', 1),
});
