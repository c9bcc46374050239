import { screen } from '@testing-library/react-native';

import {
  TUNNEL_IDS,
  VIRTUAL_NETWORK_IDS,
} from '../../../dev/server/routes/networking/tunnelFixtures';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

export function describePrivateNetworks(provider) {
  async function addRoute(network) {
    await renderWorkspaceItem(provider, 'tunnel-routes');
    await press('Add route');
    await fill('IP range', network);
    await press('Next');
    await press('office-gateway', 'radio');
    await submitForm('Save route');
  }

  describe('tunnel-routes', () => {
    test('spells out a range, and says when its tunnel is not connected', async () => {
      await renderWorkspaceItem(provider, 'tunnel-routes');

      await press(/^10\.10\.0\.0\/20/);

      expect(await screen.findByText(/because staging isn’t connected/)).toBeOnTheScreen();
      expect(screen.getByText('10.10.15.255')).toBeOnTheScreen();
    });

    test('adds one address as a range in the default network', async () => {
      await addRoute(' 10.0.0.5 ');

      await screen.findByText('5 routes');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${ACCOUNT_PATH}/teamnet/routes`,
          body: { network: '10.0.0.5/32', comment: '', tunnel_id: TUNNEL_IDS.office },
        },
      ]);
    });

    test('reports a duplicate at the range field', async () => {
      await addRoute('192.168.10.0/24');

      expect(await screen.findByText(/already has a route for this range/)).toBeOnTheScreen();
    });
  });

  describe('virtual-networks', () => {
    test('lists the routes of a network, which prevent its deletion', async () => {
      await renderWorkspaceItem(provider, 'virtual-networks');

      await press(/^Staging/);

      expect(await screen.findByText('10.10.0.0/20')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Delete network' })).toBeDisabled();
    });

    test('makes a network the default', async () => {
      await renderWorkspaceItem(provider, 'virtual-networks');
      await press(/^Lab/);

      await confirmAction('Make default', 'Make Lab the default?');

      await screen.findByText('Make another network the default first');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PATCH',
          path: `${ACCOUNT_PATH}/teamnet/virtual_networks/${VIRTUAL_NETWORK_IDS.lab}`,
          body: { is_default_network: true },
        },
      ]);
    });
  });
}
