import { screen } from '@testing-library/react-native';

import { ACCOUNT_IDS } from '../../../dev/server/fixtureIds';
import { devices } from '../../../dev/server/routes/zeroTrust/userFixtures';
import { deriveUuid } from '../../../dev/server/state/ids';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH, findFixture } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

export function describeUsersAndDevices(provider) {
  describe('access-users', () => {
    test('shows the sessions, failed sign-ins and devices of one user', async () => {
      await renderWorkspaceItem(provider, 'access-users');

      await press(/^support@example\.com/);

      expect(await screen.findByText('Ends in 17 hours')).toBeOnTheScreen();
      expect(await screen.findByText('Client previews')).toBeOnTheScreen();
      expect(await screen.findByText('Front desk')).toBeOnTheScreen();
      expect(screen.queryByText('Ops laptop')).toBeNull();
    });

    test.each([
      ['Apps', false],
      ['Apps and devices', true],
    ])('signs a user out of %s', async (optionLabel, includesDevices) => {
      await renderWorkspaceItem(provider, 'access-users');
      await press(/^ops@example\.com/);

      await press('Sign out user');
      await press(optionLabel, 'radio');
      await submitForm('Sign out user');

      await screen.findByText('No active sessions.');
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path: `${ACCOUNT_PATH}/access/organizations/revoke_user`,
          body: { email: 'ops@example.com', devices: includesDevices },
        },
      ]);
    });
  });

  describe('devices', () => {
    test('follows the cursor, and includes devices without a registration', async () => {
      const fixtures = devices.get(provider.state, ACCOUNT_IDS.studio);
      fixtures.push(
        ...Array.from({ length: 50 }, (_, index) => ({ ...fixtures[0], id: deriveUuid(index) })),
      );

      await renderWorkspaceItem(provider, 'devices');

      expect(await screen.findByText('55 devices')).toBeOnTheScreen();
    });

    test('opens a device from its row, and removes it', async () => {
      const { id } = findFixture(provider, devices, 'Studio tablet');
      await renderWorkspaceItem(provider, 'devices');
      await press(/^Studio tablet/);
      expect(screen.getByText('iOS 18.6')).toBeOnTheScreen();

      await confirmAction('Remove device', 'Remove Studio tablet?');

      await screen.findByText('4 devices');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'DELETE', path: `${ACCOUNT_PATH}/devices/physical-devices/${id}` },
      ]);
    });
  });
}
