import { getWriteRequests } from '../../dev/server/writeRequests';
import { expect, test } from '../support/fixtures';

async function addCountry(app, countryName) {
  await app.press(/^Choose countries/);
  await app.page.getByRole('dialog').getByRole('searchbox').fill(countryName);
  await app.press(countryName, 'checkbox');
  await app.press('Done');
}

async function saveRule(app) {
  await app.press('Review');
  await expect(app.getText('Cloudflare found no invalid settings.')).toBeVisible();
  await app.press('Save rule');
}

test('builds, reopens and edits a firewall rule without typing an expression', async ({ app }) => {
  await app.launch();
  await app.openProduct('Firewall rules');

  await app.press('Add rule');
  await app.press(/^Start from scratch/);
  await app.fill('Path value', '/staff');
  await app.press(/^And:/);
  await app.press('Field, Path');
  await app.press('Country', 'radio');
  await app.press('Comparison, is');
  await app.press('is not', 'radio');
  await addCountry(app, 'Spain');
  await app.press('Next');
  await app.fill('Rule name', 'Staff area');
  await saveRule(app);

  await app.getText('When the path starts with /staff and the country is not Spain').click();
  await app.press('Edit rule');
  await addCountry(app, 'Portugal');
  await app.press('Next');
  await app.press('Block', 'radio');
  await saveRule(app);

  await expect(app.getText('the country is not Spain or Portugal')).toBeVisible();
  expect(getWriteRequests(app.provider)).toMatchObject([
    {
      method: 'POST',
      body: {
        action: 'managed_challenge',
        expression: '(starts_with(http.request.uri.path, "/staff") and ip.src.country ne "ES")',
      },
    },
    {
      method: 'PATCH',
      body: {
        action: 'block',
        description: 'Staff area',
        expression:
          '(starts_with(http.request.uri.path, "/staff") and not ip.src.country in {"ES" "PT"})',
      },
    },
  ]);
});
