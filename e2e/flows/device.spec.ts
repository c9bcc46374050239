import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { findZone } from '../../dev/server/state/zones';
import { getWriteRequests } from '../../dev/server/writeRequests';
import {
  launchUnlocked,
  lockApp,
  openLink,
  resumeAfter,
  startDraft,
  unlockApp,
} from '../support/device';
import { expect, test } from '../support/fixtures';

const getDraft = app => app.page.getByLabel('IP address or range', { exact: true }).last();

function pressNotification({ page }) {
  return page.evaluate(() => {
    const { notifications } = window.preview.services;
    notifications.pressNotification(notifications.displayed.get()[0]);
  });
}

test('the lock hides an open dialog, and unlocking restores it and the draft', async ({
  app,
  page,
}) => {
  await launchUnlocked(app);
  await startDraft(app);
  await app.press('Cancel');
  await app.getText('Discard your changes?').waitFor();

  await lockApp(app);

  await expect(page.getByText('Discard your changes?')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveCount(1);

  await unlockApp(app);
  await app.press('Keep editing');

  await expect(getDraft(app)).toHaveValue('203.0.113.7');
});

test('links open behind the lock, with a way back and without a write', async ({ app, page }) => {
  await launchUnlocked(app);
  await app.openZone('example.com', 'Cache');
  await lockApp(app);

  await openLink(app, `app://zone/${ZONE_IDS.exampleCom}/dns`);
  await unlockApp(app);
  await expect(app.getControl('tab', 'DNS')).toHaveAttribute('aria-selected', 'true');

  await openLink(app, 'app://workspace/unknown');
  await expect(app.getControl('heading', 'Not found in this connection')).toBeVisible();

  await openLink(app, `app://zone/${ZONE_IDS.exampleOrg}`);
  await expect(app.getControl('heading', 'example.org')).toBeVisible();

  await page
    .getByRole('link', { name: /back/i })
    .or(page.getByRole('button', { name: /back/i }))
    .click();
  await expect(page.getByRole('searchbox', { name: /zones/ })).toBeVisible();
  expect(getWriteRequests(app.provider)).toEqual([]);
});

test('a link waits until an open dialog is closed', async ({ app }) => {
  await launchUnlocked(app);
  await app.openProduct('IP access rules');
  await app.press(/^198\.51\.100\.23/);
  await app.press('Delete rule');

  await openLink(app, `app://zone/${ZONE_IDS.exampleOrg}`);
  await app.press('Cancel');

  await expect(app.getControl('heading', 'example.org')).toBeVisible();
});

test('a notification opens its own connection, and asks before discarding a draft', async ({
  app,
  page,
}) => {
  await launchUnlocked(app);
  findZone(app.provider.state, ZONE_IDS.exampleNet).status = 'active';
  await resumeAfter(app, 1000);
  await page.waitForFunction(
    () => window.preview.services.notifications.displayed.get().length === 1,
  );
  await app.press(/Switch connection/);
  await app.press(/^Agency/, 'radio');
  await app.getControl('button', /^Connection: Agency/).waitFor();
  await startDraft(app);

  await pressNotification(app);
  await app.press('Keep editing');
  await expect(page.getByText('Discard and open')).toHaveCount(0);
  await expect(getDraft(app)).toHaveValue('203.0.113.7');

  await pressNotification(app);
  await app.press('Discard and open');
  await expect(app.getControl('heading', 'example.net')).toBeVisible();
});

test('the notification of a failed change opens its entry after unlocking', async ({ app }) => {
  await launchUnlocked(app);
  await startDraft(app);
  app.provider.injectFault({ type: 'serverError', method: 'POST', pathPattern: 'access_rules' });
  await app.press('Next');
  await app.press('Block', 'radio');
  await app.press('Review');
  await app.press('Save rule');
  await app.getText('The change may have been applied').waitFor();
  await lockApp(app);

  await pressNotification(app);
  await unlockApp(app);
  await app.press('Discard and open');

  await expect(app.getControl('heading', /Block.*203\.0\.113\.7/)).toBeVisible();
});
