import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { storageWriteFailed } from '../../src/store/persistence/storageStatusSlice';
import { createSessionWith, reopenSession } from './deviceHelpers';
import { renderSettings } from './settings.suite';

export function describeLockScreen(provider) {
  async function createLockedSession(promptResult) {
    const session = await reopenSession(await createSessionWith(provider, { appLock: true }));
    session.services.biometrics.promptResult.set(promptResult);
    return session;
  }

  describe('Lock Screen', () => {
    test('hides the content from the first render', async () => {
      renderSettings(await createLockedSession('cancelled'));

      expect(screen.getByText('Edgehelm is locked')).toBeOnTheScreen();
      expect(screen.getByText('Security', { includeHiddenElements: true })).not.toBeVisible();
    });

    test('prompts only once the app is active', async () => {
      const session = await createLockedSession('success');
      session.services.appLifecycle.status.set('inactive');
      const { appLifecycle, biometrics } = renderSettings(session);
      expect(biometrics.promptCount.get()).toBe(0);

      appLifecycle.status.set('active');

      expect(await screen.findByText('Security')).toBeVisible();
    });

    test('explains a failed prompt, which a device without a passcode causes', async () => {
      renderSettings(await createLockedSession('failed'));

      expect(await screen.findByText(/If this device has no passcode/)).toBeOnTheScreen();
    });

    test('neither shows nor speaks a toast', async () => {
      const session = await createLockedSession('cancelled');
      renderSettings(session);
      AccessibilityInfo.announceForAccessibility.mockClear();

      session.store.dispatch(storageWriteFailed());

      expect(
        await screen.findByText(/Couldn’t save/, { includeHiddenElements: true }),
      ).not.toBeVisible();
      expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    });
  });
}
