import { defineScreenshots } from '../support/screenshots';

async function openPools(app) {
  await app.launch();
  await app.openProduct('Load balancer pools');
  await app.getText('Degraded').waitFor();
}

async function openPool(app) {
  await openPools(app);
  await app.press(/^web-europe/);
  await app.getText('ams-1').waitFor();
}

async function editPool(app) {
  await openPool(app);
  await app.press('Edit pool');
  await app.fill('Weight of ams-1', '40');
}

async function openRooms(app) {
  await app.launch('agency');
  await app.openProduct('Waiting rooms');
  await app.getText('example.com').click();
  await app.press('docs.example', 'radio');
  await app.getText('Queueing').waitFor();
}

async function openRoom(app) {
  await openRooms(app);
  await app.press(/^conference-tickets/);
  await app.getText('1,840').waitFor();
}

defineScreenshots('traffic', {
  'pool-list': openPools,
  'pool-detail': openPool,
  async 'pool-server'(app) {
    await openPool(app);
    await app.press(/^ams-2/);
    await app.getText('Checks by location').waitFor();
  },
  'pool-form': editPool,
  async 'pool-review'(app) {
    await editPool(app);
    await app.press('Next');
    await app.press('3 servers', 'radio');
    await app.press('Review');
  },
  'room-list': openRooms,
  'room-detail': openRoom,
  async 'room-hold'(app) {
    await openRoom(app);
    await app.press('Hold everyone');
    await app.getText('Hold everyone in conference-tickets?').waitFor();
  },
  async 'room-form-page'(app) {
    await openRooms(app);
    await app.press('Add room');
    await app.getText('Which page needs a queue?').waitFor();
  },
  async 'room-form-limits'(app) {
    await openRoom(app);
    await app.press('Edit room');
    await app.press('Next');
    await app.getText('How many visitors can it take?').waitFor();
  },
});
