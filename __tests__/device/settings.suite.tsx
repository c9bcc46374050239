import { render, screen, waitFor } from '@testing-library/react-native';

import { simulateResume } from '../../dev/controls/devSwitches';
import { DeviceProviders, StoreProviders } from '../../src/AppProviders';
import { CaptureBlocker } from '../../src/screens/device/CaptureBlocker';
import { DeviceSettingsSections } from '../../src/screens/device/DeviceSettingsSections';
import { press } from '../support/interactions';
import { createSession } from '../support/testStore';
import { createSessionWith } from './deviceHelpers';

const DENIAL_TITLE = 'Notifications are off for Edgehelm';

export function renderSettings({ services, store }) {
  render(
    <DeviceProviders services={services}>
      <StoreProviders store={store}>
        <CaptureBlocker />
        <DeviceSettingsSections />
      </StoreProviders>
    </DeviceProviders>,
  );
  return services;
}

export function describeDeviceSettings(provider) {
  describe('device settings', () => {
    test('disables App Lock with an explanation when nothing is enrolled', async () => {
      const session = await createSession(provider);
      session.services.biometrics.biometryType.set(null);
      renderSettings(session);

      await screen.findByText(/set up face or fingerprint unlock/);

      expect(screen.getByRole('switch', { name: 'App Lock' })).toBeDisabled();
    });

    test('turns an active App Lock off with the passcode during a lockout', async () => {
      const session = await createSessionWith(provider, { appLock: true });
      session.services.biometrics.biometryType.set(null);
      renderSettings(session);

      await press('App Lock', 'switch');

      await screen.findByRole('switch', { name: 'App Lock', checked: false });
      expect(session.services.biometrics.promptCount.get()).toBe(1);
    });

    test.each(['Screen protection', 'App Lock'])(
      '%s blocks capture and covers the inactive app',
      async name => {
        const services = renderSettings(await createSession(provider));
        await press(name, 'switch');
        await waitFor(() => expect(services.screenProtection.isCaptureBlocked.get()).toBe(true));

        services.appLifecycle.status.set('inactive');

        await screen.findByRole('img', { name: 'Edgehelm' });
        expect(screen.queryByText('Security')).toBeNull();
      },
    );

    test('reports a failure to block capture, and tries again on resume', async () => {
      const session = await createSessionWith(provider, { screenProtection: true });
      const { appLifecycle, screenProtection } = session.services;
      jest
        .spyOn(screenProtection, 'setCaptureBlocked')
        .mockRejectedValue(new Error('Activity is null'));
      renderSettings(session);
      await screen.findByText(/Couldn’t block screenshots/);
      appLifecycle.status.set('background');
      await screen.findByRole('img', { name: 'Edgehelm' });

      screenProtection.setCaptureBlocked.mockRestore();
      appLifecycle.status.set('active');

      await waitFor(() => expect(screenProtection.isCaptureBlocked.get()).toBe(true));
    });

    test('asks for the notification permission only when a toggle is turned on', async () => {
      const { notifications } = renderSettings(await createSession(provider));
      expect(notifications.permission.get()).toBe('undetermined');

      await press('Failed changes', 'switch');

      await screen.findByRole('switch', { name: 'Failed changes', checked: true });
      expect(notifications.permission.get()).toBe('granted');
    });

    test('explains a denial only after a request, and links to the system settings', async () => {
      const session = await createSession(provider);
      session.services.notifications.permission.set('denied');
      const { links } = renderSettings(session);
      await screen.findByText(/Face ID/);
      expect(screen.queryByText(DENIAL_TITLE)).toBeNull();

      await press('Zone status', 'switch');
      await press('Open Settings');

      expect(screen.getByRole('switch', { name: 'Zone status' })).not.toBeChecked();
      expect(links.openedUrls.get()).toEqual(['app-settings:']);
    });

    test('notices a permission that was revoked in the background', async () => {
      const services = renderSettings(
        await createSessionWith(provider, { notifyOnFailure: true, screenProtection: true }),
      );
      services.appLifecycle.status.set('background');
      await screen.findByRole('img', { name: 'Edgehelm' });

      services.notifications.permission.set('denied');
      simulateResume(services, 1000);

      expect(await screen.findByText(DENIAL_TITLE)).toBeOnTheScreen();
    });
  });
}
