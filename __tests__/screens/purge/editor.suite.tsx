import { screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import { selectPurgeDraft } from '../../../src/store/purge/purgeDraftsSlice';
import { selectZoneChoices } from '../../../src/store/zones/zoneChoicesSlice';
import { fill, press, select, waitForSheetToClose } from '../../support/interactions';
import {
  getSentBodies,
  getUrlInput,
  openConfirmation,
  openEditor,
  sendPurge,
} from './purgeActions';

const PATHS = Array.from({ length: 31 }, (_, index) => `/page-${index + 1}`);

export function describeEditor(provider) {
  describe('editor', () => {
    test('keeps one draft per mode', async () => {
      await openEditor(provider, '/pricing');

      await press('Tags', 'radio');
      await fill('Tags, one per line', 'home');
      await press('URLs', 'radio');

      expect(getUrlInput()).toHaveDisplayValue('/pricing');
    });

    test('appends two pasted URLs on one line as two targets', async () => {
      const { services } = await openEditor(provider, '/pricing');
      services.clipboard.setText('https://example.com/a https://example.com/b');

      await press('Paste');

      expect(await screen.findByText('3 of 30')).toBeOnTheScreen();
    });

    test('restores a list that was cleared', async () => {
      await openEditor(provider, '/pricing');
      await press('Clear');
      await screen.findByText('0 of 30');

      await press('Undo');

      expect(getUrlInput()).toHaveDisplayValue('/pricing');
    });

    test('refuses a paste over 100 KB and keeps the list', async () => {
      const { services } = await openEditor(provider, '/pricing');
      services.clipboard.setText('/a\n'.repeat(40_000));

      await press('Paste');

      expect(await screen.findByText(/over 100 KB/)).toBeOnTheScreen();
      expect(getUrlInput()).toHaveDisplayValue('/pricing');
    });

    test('blocks 31 URLs and shows the count', async () => {
      await openEditor(provider, PATHS.join('\n'));

      expect(screen.getByText('31 of 30')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: '31 URLs: the limit is 30' })).toBeDisabled();
    });

    test('purges the first 30 URLs and keeps the rest', async () => {
      await openEditor(provider, PATHS.join('\n'));

      await press('Purge first 30');
      await press('Purge 30 URLs');

      await screen.findByText('Purge accepted');
      expect(getSentBodies(provider)).toEqual([
        { files: PATHS.slice(0, 30).map(path => `https://example.com${path}`) },
      ]);
      expect(getUrlInput()).toHaveDisplayValue('/page-31');
    });

    test('flags the line of a URL in another zone', async () => {
      await openEditor(provider, '/pricing\nhttps://example.net/feed');

      expect(screen.getByText('Line 2: not in this zone')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Fix 1 line to purge' })).toBeDisabled();
    });

    test('moves a URL to the zone that it belongs to', async () => {
      const { store, scope } = await openEditor(provider, '/pricing\nhttps://example.net/feed');
      const zoneId = ZONE_IDS.exampleNet;

      await press('Open zone');

      const state = store.getState();
      expect(selectPurgeDraft(state, scope, 'files').inputText).toBe('/pricing');
      expect(selectPurgeDraft(state, { ...scope, zoneId }, 'files').inputText).toBe(
        'https://example.net/feed',
      );
    });

    test('keeps a foreign URL as a custom hostname', async () => {
      await openEditor(provider, 'https://customer.example/feed');

      await press('Keep as custom hostname');

      expect(screen.getByRole('button', { name: 'Purge 1 URL' })).toBeEnabled();
    });

    test('sends a wildcard URL as its prefix', async () => {
      await openEditor(provider, 'https://example.com/news/*');

      await press('Use prefix');
      await sendPurge('Purge 1 prefix');

      await screen.findByText('Purge accepted');
      expect(getSentBodies(provider)).toEqual([{ prefixes: ['example.com/news/'] }]);
    });

    test.each([
      ['Prefixes', '/blog?page=2', 'Use prefix', 'example.com/blog'],
      ['Tags', 'home, café', 'Remove', 'home'],
      ['URLs', 'Uploaded /a.css (2 kB)\nUploaded /b.css', 'Clean up', '/a.css\n/b.css'],
    ])('fixes the %s input %j in one tap', async (modeLabel, inputText, fixLabel, expectedText) => {
      const inputLabel = `${modeLabel}, one per line`;
      await openEditor(provider);
      await press(modeLabel, 'radio');
      await fill(inputLabel, inputText);

      await press(fixLabel);

      expect(screen.getByLabelText(inputLabel).props.value).toBe(expectedText);
    });

    test('resolves paths on the chosen host, and remembers it', async () => {
      const { store, scope } = await openEditor(provider, '/app.css');

      await select('Paths are on', 'assets.example.com');
      await openConfirmation('Purge 1 URL');

      expect(screen.getByText('https://assets.example.com/app.css')).toBeOnTheScreen();
      expect(selectZoneChoices(store.getState(), scope).purgeHostname).toBe('assets.example.com');
    });

    test('sends the chosen options', async () => {
      await openEditor(provider, '/a');

      await press('Options, Standard purge');
      await press('Mark as stale instead', 'switch');
      await press('Mobile', 'radio');
      await fill('Origin', 'App.Example.com/');
      await press('Done');
      await waitForSheetToClose();
      await sendPurge('Mark 1 URL as stale');

      await screen.findByText('Purge accepted');
      const headers = { 'CF-Device-Type': 'mobile', Origin: 'https://app.example.com' };
      expect(getSentBodies(provider)).toEqual([
        { files: [{ url: 'https://example.com/a', headers }] },
      ]);
    });

    test('adds the top URLs that are searched and selected', async () => {
      await openEditor(provider);

      await press('Top URLs');
      await press('/pricing', 'checkbox');
      await fill('Search top URLs', 'CSS');
      await press('/assets/app.css', 'checkbox');
      await press('Add 2 URLs');

      await screen.findByText('2 of 30');
      expect(getUrlInput().props.value).toBe(
        'https://example.com/pricing\nhttps://example.com/assets/app.css',
      );
    });
  });

  describe('warnings', () => {
    test.each([
      ['mail.example.com is DNS only.', 'mail.example.com/logo.png', {}],
      [/zone is not active/, '/a', { zoneId: ZONE_IDS.exampleNet }],
      [/zone is paused/, '/a', { tokenName: 'agency', zoneId: ZONE_IDS.paused }],
      [/custom cache key/, '/a', { tokenName: 'agency', zoneId: ZONE_IDS.enterprise }],
    ])('shows %s without blocking the purge', async (warning, inputText, options) => {
      await openEditor(provider, inputText, options);

      expect(await screen.findByText(warning)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Purge 1 URL' })).toBeEnabled();
    });

    test('shows that development mode is on', async () => {
      Object.assign(getZoneSetting(provider.state, ZONE_IDS.exampleCom, 'development_mode'), {
        value: 'on',
        modified_on: new Date().toISOString(),
      });

      await openEditor(provider);

      expect(await screen.findByText(/Development mode is on, so/)).toBeOnTheScreen();
    });

    test('shows neither a warning nor an error when DNS is not readable', async () => {
      provider.injectFault({ type: 'forbidden', pathPattern: 'dns_records' });

      const { store } = await openEditor(provider, 'mail.example.com/logo.png');

      await waitFor(() => expect(JSON.stringify(store.getState().permissions)).toContain('denied'));
      expect(screen.queryByText(/DNS only|Needs:/)).toBeNull();
    });
  });
}
