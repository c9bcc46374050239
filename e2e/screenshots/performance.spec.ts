import { defineScreenshots } from '../support/screenshots';

async function openSpeedTests(app) {
  await app.launch();
  await app.openProduct('Speed tests');
  await app.getText('23 tests left').waitFor();
}

async function openHomePageTest(app) {
  await openSpeedTests(app);
  await app.getText('example.com/').click();
  await app.getText('Timings').waitFor();
}

async function openHealthChecks(app) {
  await app.launch();
  await app.openProduct('Health checks');
  await app.getText('booking-api').waitFor();
}

async function openHealthCheck(app) {
  await openHealthChecks(app);
  await app.press(/^booking-api/);
  await app.getText('What is checked').waitFor();
}

async function openProtocolStep(app) {
  await openHealthCheck(app);
  await app.press('Edit check');
  await app.press('Next');
  await app.getText('How should it be checked?').waitFor();
}

defineScreenshots('performance', {
  'speed-list': openSpeedTests,
  'speed-detail': openHomePageTest,
  async 'speed-history'(app) {
    await openHomePageTest(app);
    await app.page.getByLabel('Phone: 48 out of 100').scrollIntoViewIfNeeded();
  },
  async 'speed-running'(app) {
    await openHomePageTest(app);
    await app.press('Test again');
    await app.press('Run test');
    await app.getText('Test started').waitFor();
  },
  async 'speed-form'(app) {
    await openSpeedTests(app);
    await app.press('Test a page');
    await app.getText('Which page should be tested?').waitFor();
  },
  'check-list': openHealthChecks,
  'check-detail': openHealthCheck,
  async 'check-form-server'(app) {
    await openHealthChecks(app);
    await app.press('Add check');
    await app.fill('Server address', 'origin.example.com');
  },
  'check-form-protocol': openProtocolStep,
  async 'check-form-schedule'(app) {
    await openProtocolStep(app);
    await app.press('Next');
    await app.getText('How often?').waitFor();
  },
});
