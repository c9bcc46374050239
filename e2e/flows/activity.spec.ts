import { parse } from 'papaparse';

import { getWriteRequests } from '../../dev/server/writeRequests';
import { expect, test } from '../support/fixtures';
import { expectBoundedRowCount } from '../support/mountedRows';

async function shareReport(app) {
  await app.press('Share CSV');
  await expect(app.getText('Report exported')).toBeVisible();
  const content = await app.page.evaluate(
    () => window.preview.services.fileSharing.sharedFiles.get().at(-1).content,
  );
  return parse(content, { header: true, skipEmptyLines: true }).data;
}

test('undoes a change, exports it, and buys Pro for a second export, on a tablet', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.openProduct('IP access rules');
  await app.press(/^198\.51\.100\.23/);
  await app.press('Delete rule');
  await app.getText('Delete the rule for 198.51.100.23?').waitFor();
  await app.press('Delete rule');
  await app.getText('4 rules').waitFor();

  await app.press('Activity', 'tab');
  await app.press(/^Delete access rule for 198\.51\.100\.23/);
  await app.press('Undo');
  await app.press('Undo change');
  await expect(app.getText('Change undone')).toBeVisible();
  expect(getWriteRequests(app.provider).map(({ method }) => method)).toEqual(['DELETE', 'POST']);

  await app.press('Export');
  const [deletion, undo] = await shareReport(app);
  expect(undo['Undone entry ID']).toBe(deletion['Entry ID']);

  await app.press('Export');
  await app.press('Subscribe');
  expect(await shareReport(app)).toHaveLength(2);
});

test('switches to an entry’s connection and returns to the entry to undo it', async ({ app }) => {
  await app.launch('agency');
  await app.press('Activity', 'tab');
  await app.fill('Search activity', 'Production access rule');
  await app.press(/^Delete access rule.*Production/);
  await app.press('Switch to Production');
  await app.press('Undo');
  await app.press('Undo change');

  await expect(app.getText('Change undone')).toBeVisible();
  expect(
    app.provider.requests.filter(
      ({ method, path }) => method === 'POST' && path.endsWith('/rules'),
    ),
  ).toMatchObject([{ tokenName: 'default' }]);
});

test('scrolls to the end of 10,000 entries and exports them', async ({ app, page }) => {
  await app.launch('large');
  await app.press('Activity', 'tab');
  await app.press('Export');
  await app.press('All time', 'radio');
  expect(await shareReport(app)).toHaveLength(10_000);

  const oldestYear = new Date().getFullYear() - 4;
  const oldDayTitle = page.getByRole('heading', {
    name: new RegExp(` (${oldestYear}|${oldestYear - 1})$`),
  });
  await expect(async () => {
    await app.getText(/^Activity keeps the newest/).scrollIntoViewIfNeeded();
    await expect(oldDayTitle.first()).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await expectBoundedRowCount(page.getByRole('button', { name: /· \d\d:\d\d/ }));
});
