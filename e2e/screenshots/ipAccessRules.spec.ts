import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { ipAccessRules } from '../../dev/server/routes/security/ipAccessRuleFixtures';
import { defineScreenshots } from '../support/screenshots';

async function openList(app) {
  await app.launch();
  await app.openProduct('IP access rules');
  await app.getText('5 rules').waitFor();
}

async function openDetail(app) {
  await openList(app);
  await app.press(/^198\.51\.100\.23/);
}

async function reviewEdit(app) {
  await openDetail(app);
  await app.press('Edit rule');
  await app.press('Allow', 'radio');
  await app.fill('Note', 'Uptime monitor');
  await app.press('Review');
}

defineScreenshots('ip-access-rules', {
  list: openList,
  detail: openDetail,
  async 'form-visitor'(app) {
    await openList(app);
    await app.press('Add rule');
    await app.fill('IP address or range', '203.0.113.0/20');
    await app.press('Next');
  },
  async 'form-action'(app) {
    await openList(app);
    await app.press('Add rule');
    await app.fill('IP address or range', '203.0.113.7');
    await app.press('Next');
  },
  review: reviewEdit,
  async conflict(app) {
    await reviewEdit(app);
    ipAccessRules.get(app.provider.state, ZONE_IDS.exampleCom)[0].notes = 'Credential stuffing';
    await app.press('Save rule');
    await app.getText('Keep mine').waitFor();
  },
  async discard(app) {
    await reviewEdit(app);
    await app.press('Cancel');
  },
  async delete(app) {
    await openDetail(app);
    await app.press('Delete rule');
  },
});
