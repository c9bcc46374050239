import { ACCOUNT_IDS } from '../../dev/server/fixtureIds';
import { getKvNamespaceId, storedKvEntries } from '../../dev/server/routes/storage/kvFixtures';
import { expect, test } from '../support/fixtures';
import { expectBoundedRowCount } from '../support/mountedRows';

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.launch();
  await app.openProduct('KV keys and values');
});

test('scrolls to the last of 10,000 KV keys with a bounded number of rows', async ({
  app,
  page,
}) => {
  await app.press(/^sessions/);
  await app.getText('session:00003').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getText('session:09999')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await expectBoundedRowCount(page.getByText(/^session:/));
});

test('keeps the CRLF line endings of a KV value through a real text input', async ({ app }) => {
  await app.press(/^site-config/);
  await app.press(/^robots\.txt/);
  await app.press('Edit key');

  await app.fill('Value', 'User-agent: *\nDisallow: /größe\n');
  await app.press('Next');
  await app.press('Review');
  await app.press('Save key');

  await app.getText(/^Key saved/).waitFor();
  const entries = storedKvEntries.get(
    app.provider.state,
    getKvNamespaceId(ACCOUNT_IDS.studio, 'site-config'),
  );
  expect(entries.get('robots.txt').value.toString()).toBe('User-agent: *\r\nDisallow: /größe\r\n');
});
