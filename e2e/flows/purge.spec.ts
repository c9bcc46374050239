import { ZONE_IDS } from '../../dev/server/fixtureIds';
import { TEST_TOKENS } from '../../dev/server/testTokens';
import { getWriteRequests } from '../../dev/server/writeRequests';
import { expect, test, type AppDriver } from '../support/fixtures';

const INPUT_LABEL = 'URLs, one per line';
const FILES = ['/', '/pricing', '/assets/app.css'].map(path => `https://example.com${path}`);

const createPurgeRequest = (zoneId: string, files: string[]) => ({
  method: 'POST',
  path: `/zones/${zoneId}/purge_cache`,
  body: { files },
});

async function confirmPurge(app: AppDriver, action: string) {
  await app.getText(`${action}?`).waitFor();
  await app.press(action);
  await app.getText('Purge accepted').waitFor();
}

test('a first launch connects, opens a zone and purges URLs', async ({ app, page }) => {
  const requestedHostnames = new Set<string>();
  page.on('request', request => requestedHostnames.add(new URL(request.url()).hostname));
  await app.launch('fresh');

  await app.fill('Label', 'Production');
  await app.fill('API token', TEST_TOKENS.default.secret);
  await app.press('Connect');
  await app.openZone('example.com', 'Cache');
  await app.fill(INPUT_LABEL, 'Example.com\n/pricing#plans\n/assets/app.css');
  await app.press('Purge 3 URLs');
  await confirmPurge(app, 'Purge 3 URLs');

  expect(getWriteRequests(app.provider)).toEqual([createPurgeRequest(ZONE_IDS.exampleCom, FILES)]);
  expect([...requestedHostnames]).toEqual(['127.0.0.1']);
});

test('a saved purge of 3 URLs takes two taps from the Dashboard', async ({ app }) => {
  await app.launch('agency');

  await app.press('Purge After deploy');
  await confirmPurge(app, 'Purge 3 URLs');

  expect(getWriteRequests(app.provider)).toEqual([
    createPurgeRequest(ZONE_IDS.agencyExampleCom, FILES),
  ]);
});

test('a URL of another zone is purged in that zone', async ({ app }) => {
  await app.launch();
  await app.openZone('example.com', 'Cache');
  await app.fill(INPUT_LABEL, 'https://example.net/feed');

  await app.press('Open zone');
  await app.press('Purge 1 URL');
  await confirmPurge(app, 'Purge 1 URL');

  expect(getWriteRequests(app.provider)).toEqual([
    createPurgeRequest(ZONE_IDS.exampleNet, ['https://example.net/feed']),
  ]);
});

test('pressing the rows returns to the text input', async ({ app, page }) => {
  await app.launch();
  await app.openZone('example.com', 'Cache');
  await app.setClipboardText('/pricing');
  await app.press('Paste');

  await app.press(/\/pricing/);

  await expect(page.getByRole('textbox', { name: INPUT_LABEL })).toBeFocused();
});

test('a purge-only token purges a zone that is added by id', async ({ app }) => {
  await app.launch('purgeOnly');
  await app.press('Add a zone by its ID');
  await app.fill('Zone ID', ZONE_IDS.exampleCom);
  await app.fill('Domain', 'example.com');
  await app.press('Add zone');
  await app.getText('Zone added').waitFor();

  await app.openZone('example.com', 'Cache');
  await app.fill(INPUT_LABEL, FILES.join(' '));
  await app.press('Purge 3 URLs');
  await confirmPurge(app, 'Purge 3 URLs');

  expect(getWriteRequests(app.provider)).toEqual([createPurgeRequest(ZONE_IDS.exampleCom, FILES)]);
});
