import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { getZoneSetting } from '../../dev/server/state/zoneSettings';
import { defineScreenshots } from '../support/screenshots';

async function openUnderAttackMode(app) {
  await app.launch();
  await app.openProduct('Under Attack mode');
  await app.getText('Off').waitFor();
}

async function openTurnOnDialog(app) {
  await openUnderAttackMode(app);
  await app.press('Turn on');
  await app.getText('Turn on Under Attack mode?').waitFor();
}

async function turnOnUnderAttackMode(app) {
  await openTurnOnDialog(app);
  await app.press('Turn on');
  await app.getText('Every visitor is being checked').waitFor();
  await app.getText('Under Attack mode is on').waitFor();
}

async function openAttackedZone(app) {
  getZoneSetting(app.provider.state, ZONE_IDS.exampleCom, 'security_level').value = 'under_attack';
  await app.launch();
  await app.openZone('example.com', 'Cache');
  await app.getText('Under Attack mode is on').waitFor();
}

async function openEvents(app) {
  await app.launch();
  await app.openProduct('Security events');
  await app.getText('Latest 100 events').waitFor();
}

async function openBotProtection(app) {
  await app.launch();
  await app.openProduct('Bot protection');
  await app.getText('Bad bots are challenged').waitFor();
}

defineScreenshots('security', {
  'attack-off': openUnderAttackMode,
  'attack-confirm': openTurnOnDialog,
  'attack-on': turnOnUnderAttackMode,
  'attack-zone': openAttackedZone,
  async 'attack-dashboard'(app) {
    await turnOnUnderAttackMode(app);
    await app.relaunch();
    await app.getText('Under Attack mode is on for example.com').waitFor();
  },
  'events-list': openEvents,
  async 'events-rule'(app) {
    await openEvents(app);
    await app.press('Countries', 'tab');
    await app.press(/^Block or challenge this country, Netherlands/);
    await app.getText('Which requests?').waitFor();
  },
  async 'events-detail'(app) {
    await openEvents(app);
    await app.page
      .getByRole('button', { name: /^203\.0\.113\.45/ })
      .first()
      .click();
    await app.getText('Ray ID').waitFor();
  },
  'bots-summary': openBotProtection,
  async 'bots-form'(app) {
    await openBotProtection(app);
    await app.press('Change settings');
    await app.getText('What should happen to bots?').waitFor();
  },
  async 'bots-form-ai'(app) {
    await openBotProtection(app);
    await app.press('Change settings');
    await app.press('Next');
    await app.getText('What may AI crawlers do?').waitFor();
  },
});
