import { readFileSync } from 'node:fs';

import { getWriteRequests } from '../../dev/server/writeRequests';
import { openLink } from '../support/device';
import { expect, test } from '../support/fixtures';

// Reading the manual also proves that the keys and titles which it shows are current.
const PRODUCTS = [
  ...readFileSync('docs/products.md', 'utf8').matchAll(/^\| (.+?) +\| `(.+?)`/gm),
].map(([, title, key]) => ({ title, key }));

test('the manual lists the 54 products and the four zone tabs', () => {
  expect(PRODUCTS).toHaveLength(58);
});

test('every product opens from its deep link, without a write', async ({ app }) => {
  test.slow();
  await app.launch();

  for (const { title, key } of PRODUCTS) {
    await openLink(app, `app://workspace/${key}`);
    await expect(app.getControl('heading', title)).toBeVisible();
  }

  expect(getWriteRequests(app.provider)).toEqual([]);
});

test('a product that is found and pinned opens from the Dashboard after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press('Products', 'tab');
  await app.fill(/^Try/, 'blok an IP');
  await app.press(/^IP access rules/);
  await app.press('Pin to Dashboard');
  await app.getText('IP access rules pinned').waitFor();

  await page.reload();
  await app.press('IP access rules');

  await expect(app.getText('5 rules')).toBeVisible();
});

test('a rotation keeps the open form and its input', async ({ app, page }) => {
  await app.launch();
  await app.openProduct('IP access rules');
  await app.press('Add rule');
  await app.fill('IP address or range', '203.0.113.7');

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByText('Dashboard').filter({ visible: true }).waitFor();

  await expect(page.getByLabel('IP address or range')).toHaveValue('203.0.113.7');
});

test('on a tablet, choosing another product replaces the whole detail pane', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.press('Products', 'tab');
  await app.press(/^IP access rules/);
  await app.press(/^198\.51\.100\.23/);

  await app.press(/^Bot protection/);
  await app.getControl('heading', 'Bot protection').waitFor();

  await expect(page.getByLabel(/, back$/)).toHaveCount(0);
});
