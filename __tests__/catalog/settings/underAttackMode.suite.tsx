import { screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import { selectMonitoredZoneIds } from '../../../src/catalog/security/underAttackMode/selectMonitoredZoneIds';
import { permissionChecked } from '../../../src/store/permissions/permissionsSlice';
import {
  selectZoneChoices,
  zoneChoicesChanged,
  zoneOpened,
} from '../../../src/store/zones/zoneChoicesSlice';
import { selectAccountZones } from '../../../src/store/zones/zoneSelectors';
import { confirmAction } from '../../support/changeInteractions';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderRoute, renderWorkspaceItem } from '../../support/render';
import { createSession } from '../../support/testStore';
import { undoLatestChange } from './settingInteractions';

const LEVEL_PATH = `/zones/${ZONE_IDS.exampleCom}/settings/security_level`;

const createLevelPatch = value => ({ method: 'PATCH', path: LEVEL_PATH, body: { value } });
const storePreviousLevel = (scope, level) =>
  zoneChoicesChanged({ scope, choices: { securityLevelBeforeUnderAttack: level } });

async function switchMode(state: 'on' | 'off') {
  await confirmAction(`Turn ${state}`, `Turn ${state} Under Attack mode?`);
  await screen.findByText(`Under Attack mode is ${state}`);
}

export function describeUnderAttackMode(provider) {
  const getLevel = () => getZoneSetting(provider.state, ZONE_IDS.exampleCom, 'security_level');
  const renderItem = () => renderWorkspaceItem(provider, 'under-attack-mode');

  describe('under-attack-mode', () => {
    test('turns on in two taps, and restores the previous level when turned off', async () => {
      getLevel().value = 'essentially_off';
      await renderItem();

      await switchMode('on');
      await screen.findByText('Every visitor is being checked');
      await switchMode('off');

      expect(getWriteRequests(provider)).toEqual(
        ['under_attack', 'essentially_off'].map(createLevelPatch),
      );
    });

    test('falls back to medium when the mode was turned on elsewhere, and can be undone', async () => {
      getLevel().value = 'under_attack';
      const session = await renderItem();

      await switchMode('off');
      await undoLatestChange(session);

      expect(getWriteRequests(provider)).toEqual(['medium', 'under_attack'].map(createLevelPatch));
    });

    test('refuses an undo after the level has changed elsewhere', async () => {
      const session = await renderItem();
      await switchMode('on');
      getLevel().value = 'high';

      expect(await undoLatestChange(session)).toMatchObject({ error: { kind: 'conflict' } });
      expect(getLevel().value).toBe('high');
    });

    test('keeps a level that was set elsewhere since the screen loaded', async () => {
      getLevel().value = 'under_attack';
      await renderItem();
      await screen.findByText('Every visitor is being checked');
      getLevel().value = 'high';

      await switchMode('off');

      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('stores the previous level when the outcome is unknown', async () => {
      const { store, scope } = await renderItem();
      provider.injectFault({ type: 'serverError', method: 'PATCH' });

      await confirmAction('Turn on', 'Turn on Under Attack mode?');

      await screen.findByText('The change may have been applied');
      expect(selectZoneChoices(store.getState(), scope)).toEqual({
        securityLevelBeforeUnderAttack: 'medium',
      });
    });

    test('turns off from the Dashboard banner', async () => {
      getLevel().value = 'under_attack';
      const session = await createSession(provider);
      session.store.dispatch(storePreviousLevel(session.scope, 'low'));
      renderRoute(session, 'Dashboard');

      await press('Turn off Under Attack mode for example.com');
      await screen.findByText('Turn off Under Attack mode?');
      await press('Turn off');

      await waitFor(() => expect(screen.queryAllByText(/is on for example.com/).length).toBe(0));
      expect(getWriteRequests(provider)).toEqual([createLevelPatch('low')]);
      expect(selectMonitoredZoneIds(session.store.getState(), session.scope)).toEqual([]);
    });

    test('starts no read on the Dashboard without the permission', async () => {
      const session = await createSession(provider);
      const { store, scope } = session;
      store.dispatch(zoneOpened(scope));
      store.dispatch(
        permissionChecked({
          scope,
          permission: 'zoneSettings.read',
          check: { status: 'denied', checkedAt: Date.now() },
        }),
      );

      renderRoute(session, 'Dashboard');

      await screen.findAllByText('example.com');
      expect(Object.keys(store.getState().providerApi.queries).join()).not.toContain(
        'security_level',
      );
    });

    test('monitors the zones where it was turned on, and three recent ones', async () => {
      const { store, scope } = await createSession(provider, { tokenName: 'agency' });
      const zoneIds = selectAccountZones(store.getState(), scope.connectionId, scope.accountId).map(
        ({ id }) => id,
      );
      zoneIds.forEach(zoneId => store.dispatch(zoneOpened({ ...scope, zoneId })));
      store.dispatch(storePreviousLevel({ ...scope, zoneId: zoneIds[0] }, 'medium'));

      expect(selectMonitoredZoneIds(store.getState(), scope)).toEqual([
        zoneIds[0],
        ...zoneIds.slice(-3).reverse(),
      ]);
    });
  });
}
