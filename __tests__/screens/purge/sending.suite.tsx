import { fireEvent, screen } from '@testing-library/react-native';

import { selectActiveConnection } from '../../../src/store/connections/connectionsSlice';
import { fill, press, waitForSheetToClose } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import {
  getSentBodies,
  getUrlInput,
  openConfirmation,
  openEditor,
  sendPurge,
  URL_INPUT_LABEL,
} from './purgeActions';

const TYPED_NAME_LABEL = 'Type example.com to confirm';

const getTopmostButton = name => screen.getAllByRole('button', { name }).at(-1);

async function openEverythingConfirmation() {
  await press('Everything', 'radio');
  await press('Purge everything');
  await screen.findByLabelText(TYPED_NAME_LABEL);
}

export function describeSending(provider) {
  const injectPurgeFault = (type, count?) =>
    provider.injectFault({ type, count, pathPattern: 'purge_cache' });

  describe('sending', () => {
    test('confirms a bare path as its full URL before sending anything', async () => {
      await openEditor(provider, '/images/logo.png');

      await openConfirmation('Purge 1 URL');

      expect(screen.getByText('https://example.com/images/logo.png')).toBeOnTheScreen();
      expect(getSentBodies(provider)).toEqual([]);
    });

    test('says that a host covers a whole site', async () => {
      await openEditor(provider);
      await press('Hosts', 'radio');
      await fill('Hosts, one per line', 'www.example.com');

      await openConfirmation('Purge 1 host');

      expect(screen.getByText('This covers the whole site at www.example.com.')).toBeOnTheScreen();
    });

    test('shows the cached share and the origin load before purging everything', async () => {
      await openEditor(provider);

      await openEverythingConfirmation();

      expect(await screen.findByText(/^8\d(\.\d)?%$/)).toBeOnTheScreen();
      expect(screen.getByText(/up to \d(\.\d)?× its usual traffic/)).toBeOnTheScreen();
    });

    test('needs the zone name for every purge of everything', async () => {
      await openEditor(provider);
      await openEverythingConfirmation();
      await fill(TYPED_NAME_LABEL, 'example.com');
      await press('Purge everything');
      await press('Done');
      await waitForSheetToClose();

      await openEverythingConfirmation();

      expect(getTopmostButton('Purge everything')).toBeDisabled();
      expect(getSentBodies(provider)).toEqual([{ purge_everything: true }]);
    });

    test('sends once for a double tap', async () => {
      await openEditor(provider, '/a');
      await openConfirmation('Purge 1 URL');
      const button = getTopmostButton('Purge 1 URL');

      fireEvent.press(button);
      fireEvent.press(button);

      await screen.findByText('Purge accepted');
      expect(getSentBodies(provider)).toHaveLength(1);
    });

    test.each([
      ['unsuccessful', 'One or more items could not be purged'],
      ['htmlGateway', 'The change may have been applied'],
    ])('names the cause of the fault %s and keeps the input', async (faultType, message) => {
      await openEditor(provider, '/a');
      injectPurgeFault(faultType);

      await sendPurge('Purge 1 URL');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(getUrlInput()).toHaveDisplayValue('/a');
    });

    test('reports a 401 as the missing permission while the token verifies', async () => {
      const { store } = await openEditor(provider, '/a', { tokenName: 'noPermissionInfo' });

      await sendPurge('Purge 1 URL');

      await screen.findAllByText('Needs: Cache Purge');
      expect(getTopmostButton('Needs: Cache Purge')).toBeDisabled();
      expect(selectActiveConnection(store.getState()).tokenStatus).toBe('active');
    });

    test('shows the retry progress of a 429 until the purge is accepted', async () => {
      const { services } = await openEditor(provider, '/a');
      injectPurgeFault('rateLimited', 1);

      await sendPurge('Purge 1 URL');
      await screen.findAllByText('Provider is rate-limiting; retry in a minute');
      await screen.findAllByText('Retry 1 of 3 in 2 s');
      services.clock.advance(2000);

      expect(await screen.findByText('Purge accepted')).toBeOnTheScreen();
    });

    test('disables the purge while offline', async () => {
      const { services } = await openEditor(provider, '/a');

      services.networkStatus.isConnected.set(false);

      await screen.findByText('Changes are off until you’re back online');
      expect(getTopmostButton('Purge 1 URL')).toBeDisabled();
    });

    test('offers the next purge when the old version still shows', async () => {
      await openEditor(provider, '/app.css?v=2');
      await sendPurge('Purge 1 URL');

      await press('Still seeing the old version?');
      await sendPurge('Purge 1 prefix');

      await screen.findByText('Purge accepted');
      expect(getSentBodies(provider).at(-1)).toEqual({ prefixes: ['example.com/app.css'] });
    });

    test('clears the editor after a purge from the catalog', async () => {
      await renderWorkspaceItem(provider, 'purge-cache');
      await fill(URL_INPUT_LABEL, '/a');

      await sendPurge('Purge 1 URL');

      await screen.findByText('Purge accepted');
      expect(getUrlInput()).toHaveDisplayValue('');
    });
  });
}
