import { screen } from '@testing-library/react-native';

import { createPurgeChange } from '../../../src/screens/purge/purgeChange';
import { executeChange } from '../../../src/store/changes/executeChange';
import { purgeSaved, selectSavedPurges } from '../../../src/store/purge/savedPurgesSlice';
import { fill, press } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';
import {
  getSentBodies,
  openEditor,
  renderCacheTab,
  sendPurge,
  URL_INPUT_LABEL,
} from './purgeActions';

const REQUEST = { mode: 'tags', targets: ['home', 'pricing'] };

export function describeHistory(provider) {
  async function createSessionWithRecentPurge() {
    const session = await createSession(provider);
    await session.store.dispatch(executeChange(createPurgeChange(session.scope, REQUEST)));
    return session;
  }

  async function createSessionWithSavedPurge() {
    const session = await createSession(provider);
    const { connectionId, zoneId } = session.scope;
    session.store.dispatch(
      purgeSaved({ id: '1', connectionId, zoneId, name: 'Launch', request: REQUEST }),
    );
    return session;
  }

  describe('recent purges', () => {
    test('repeats one', async () => {
      renderCacheTab(await createSessionWithRecentPurge());

      await press(/home, pricing/);
      await press('Purge again');
      await press('Purge 2 tags');

      await screen.findByText('Save for next time');
      expect(getSentBodies(provider)).toEqual([
        { tags: REQUEST.targets },
        { tags: REQUEST.targets },
      ]);
    });

    test('loads one into the editor of its mode', async () => {
      renderCacheTab(await createSessionWithRecentPurge());

      await press(/home, pricing/);
      await press('Edit list');

      expect(screen.getByLabelText('Tags, one per line').props.value).toBe('home\npricing');
    });

    test('the Dashboard offers the latest one when none is saved', async () => {
      renderRoute(await createSessionWithRecentPurge(), 'Dashboard');

      await press('Purge 2 tags on example.com');

      expect(await screen.findByText('Purge 2 tags?')).toBeOnTheScreen();
    });
  });

  describe('saved purges', () => {
    test('saves an accepted purge under a name', async () => {
      const { store } = await openEditor(provider, '/a');
      await sendPurge('Purge 1 URL');

      await press('Save for next time');
      await fill('Name', ' After deploy ');
      await press('Save purge');

      await screen.findByText('Purge saved');
      expect(selectSavedPurges(store.getState())).toMatchObject([
        { name: 'After deploy', request: { mode: 'files', targets: ['https://example.com/a'] } },
      ]);
    });

    test('rejects a name that the zone already uses', async () => {
      renderCacheTab(await createSessionWithSavedPurge());
      await fill(URL_INPUT_LABEL, '/a');

      await press('Save');
      await fill('Name', 'launch');
      await press('Save purge');

      expect(await screen.findByText(/already has a saved purge/)).toBeOnTheScreen();
    });

    test('edits the name and the targets', async () => {
      const session = await createSessionWithSavedPurge();
      renderRoute(session, 'SavedPurgeForm', { scope: session.scope, savedPurgeId: '1' });

      await fill('Name', 'Relaunch');
      await fill('Tags, one per line', 'blog');
      await press('Save purge');

      await screen.findByText('Purge saved');
      expect(selectSavedPurges(session.store.getState())).toMatchObject([
        { name: 'Relaunch', request: { mode: 'tags', targets: ['blog'] } },
      ]);
    });

    test('removes one after a confirmation', async () => {
      const session = await createSessionWithSavedPurge();
      renderCacheTab(session);

      await press(/example\.com · 2 tags/);
      await press('Remove saved purge');
      await press('Remove');

      await screen.findByText('Saved purge removed');
      expect(selectSavedPurges(session.store.getState())).toEqual([]);
    });
  });
}
