import { getWriteRequests } from '../../dev/server/writeRequests';
import { expect, test } from '../support/fixtures';

test('adds a DNS record, changes its type and deletes it', async ({ app }) => {
  await app.launch();
  await app.openZone('example.com', 'DNS');

  await app.press('Add record');
  await app.fill('Name', 'App.example.com.');
  await app.fill('IPv4 address', '192.0.2.7');
  await app.press('Save');
  await app.press('A app, 192.0.2.7, Proxied, TTL auto');

  await app.press('Edit record');
  await app.press('CNAME', 'radio');
  await app.fill('Target', 'app.hosting.example');
  await app.press('Save');
  await app.press('Replace record');
  await expect(app.getText('CNAME record')).toBeVisible();

  await app.press('Delete record');
  await app.getText('Delete app.example.com?').waitFor();
  await app.press('Delete record');

  await expect(app.getControl('searchbox', 'Search 24 records')).toBeVisible();
  expect(getWriteRequests(app.provider)).toMatchObject([
    { method: 'POST', body: { type: 'A', name: 'app.example.com' } },
    { method: 'POST', body: { posts: [{ type: 'CNAME', name: 'app.example.com' }] } },
    { method: 'DELETE' },
  ]);
});

test('the health strip follows a confirmed change of the SSL mode', async ({ app }) => {
  await app.launch();
  await app.openZone('example.com', 'Settings');

  await app.press('SSL mode, Full (strict)');
  await app.press('Off', 'radio');
  await app.press('Turn SSL off');

  await expect(app.getControl('button', /^Health, /)).toContainText('Traffic isn’t encrypted');
});

test('a rotation keeps the DNS search, and puts health beside the tabs', async ({ app, page }) => {
  await app.launch();
  await app.openZone('example.com', 'DNS');
  await app.fill('Search 24 records', 'mail');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getControl('button', /^Health, /)).toHaveText('');
  await expect(app.getControl('searchbox', 'Search 24 records')).toHaveValue('mail');
  await expect(app.getControl('button', /^TXT example\.com/)).toBeInViewport();
});
