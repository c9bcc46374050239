import { screen, waitFor } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { selectCatalogZone } from '../../../src/store/zones/zoneSelectors';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';
import { getStoredSetting } from './helpers';
import { renderZone } from './renderZone';

export function describeHealth(provider) {
  async function openHealth(options) {
    const session = await renderZone(provider, 'Dns', options);
    await press(/^Health, /);
    return session;
  }

  describe('health', () => {
    test('copies a name server that a moved zone must set', async () => {
      const { zone, services } = await openHealth({ zoneId: ZONE_IDS.exampleOrg });

      await press(`Copy ${zone.nameServers[1]}`);

      expect(screen.getByText('Set these at your registrar')).toBeOnTheScreen();
      expect(services.clipboard.text.get()).toBe(zone.nameServers[1]);
    });

    test('requests the activation check of a pending zone', async () => {
      await openHealth({ zoneId: ZONE_IDS.exampleNet });

      await press('Check name servers now');

      expect(await screen.findByText(/^Cloudflare is checking/)).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([
        { method: 'PUT', path: `/zones/${ZONE_IDS.exampleNet}/activation_check` },
      ]);
    });

    test('links a weak SSL mode to its control', async () => {
      getStoredSetting(provider, 'ssl').value = 'flexible';
      await openHealth();

      await press('Change SSL mode');

      expect(await screen.findByLabelText('SSL mode, Flexible')).toBeOnTheScreen();
    });

    test('opens the pause controls for the paused zone', async () => {
      const session = await createSession(provider, { tokenName: 'agency' });
      renderRoute(session, 'ZoneDetail', { zoneId: ZONE_IDS.paused, screen: 'Dns' });

      await press(/^Health, Paused/);
      await press('Open pause controls');

      const { connectionId, accountId } = session.scope;
      await waitFor(() =>
        expect(selectCatalogZone(session.store.getState(), connectionId, accountId).id).toBe(
          ZONE_IDS.paused,
        ),
      );
    });

    test('names the permission that the SSL row needs', async () => {
      provider.injectFault({ type: 'forbidden', pathPattern: 'settings' });
      await openHealth({ zoneId: ZONE_IDS.exampleNet });

      expect(await screen.findByText('Needs: Zone Settings Read')).toBeOnTheScreen();
    });
  });
}
