import { simulateResume } from '../../dev/controls/devSwitches';
import { setAppLock, unlockApp } from '../../src/store/lock/lockThunks';
import { getWriteRequests } from '../support/fakeProvider';
import { blockAddress, createSessionWith, deferNextPrompt, reopenSession } from './deviceHelpers';

const isLocked = store => store.getState().lock.isLocked;

export function describeAppLock(provider) {
  const createUnlockedSession = () => createSessionWith(provider, { appLock: true });
  const createLockedSession = async () => reopenSession(await createUnlockedSession());

  describe('App Lock', () => {
    test('refuses a change at launch', async () => {
      const outcome = await blockAddress(await createLockedSession());

      expect(outcome).toEqual({ status: 'failure', error: { kind: 'changeBlocked' } });
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test.each([
      [true, 55_000, false],
      [true, 60_000, true],
      [true, -5000, true],
      [false, 120_000, false],
    ])(
      'with appLock %s, a resume after %i ms sets isLocked to %s',
      async (appLock, durationMs, expected) => {
        const { store, services } = await createSessionWith(provider, { appLock });

        simulateResume(services, durationMs);

        expect(isLocked(store)).toBe(expected);
      },
    );

    test('locks when the clock is set back to within the timeout', async () => {
      const { store, services } = await createUnlockedSession();

      services.appLifecycle.status.set('background');
      services.clock.advance(3_600_000);
      services.clock.advance(-3_590_000);
      services.appLifecycle.status.set('active');

      expect(isLocked(store)).toBe(true);
    });

    test('keeps counting when the app is inactive between two background periods', async () => {
      const { store, services } = await createUnlockedSession();

      services.appLifecycle.status.set('background');
      services.clock.advance(40_000);
      simulateResume(services, 40_000);

      expect(isLocked(store)).toBe(true);
    });

    test('has no active and unlocked state during a late resume', async () => {
      const { store, services } = await createUnlockedSession();
      const states = [];
      services.appLifecycle.status.set('background');
      store.subscribe(() => states.push(store.getState().lock));

      simulateResume(services, 120_000);

      expect(states.filter(state => state.appStatus === 'active' && !state.isLocked)).toEqual([]);
    });

    test.each([
      ['is cancelled', () => Promise.resolve('cancelled')],
      ['fails', () => Promise.resolve('failed')],
      ['rejects', () => Promise.reject(new Error('Keystore unavailable'))],
    ])('stays locked when the prompt %s', async (_description, authenticate) => {
      const { store, services } = await createLockedSession();
      services.biometrics.authenticate = authenticate;

      await store.dispatch(unlockApp());

      expect(isLocked(store)).toBe(true);
    });

    test('shows one prompt for a double tap', async () => {
      const { store, services } = await createLockedSession();

      await Promise.all([store.dispatch(unlockApp()), store.dispatch(unlockApp())]);

      expect(services.biometrics.promptCount.get()).toBe(1);
    });

    test.each([
      ['success', 'before'],
      ['success', 'after'],
      ['cancelled', 'before'],
      ['cancelled', 'after'],
    ])(
      'does not prompt again when a slow passcode screen reports %s %s the resume',
      async (result, order) => {
        const { store, services } = await createLockedSession();
        const answerPrompt = deferNextPrompt(services);
        const unlocking = store.dispatch(unlockApp());
        services.appLifecycle.status.set('background');
        services.clock.advance(120_000);

        services.appLifecycle.status.set(order === 'after' ? 'active' : 'background');
        answerPrompt(result);
        await unlocking;
        services.appLifecycle.status.set('active');

        expect(store.getState().lock).toMatchObject({
          isLocked: result !== 'success',
          promptStatus: result,
        });
      },
    );

    test('locks after the user leaves during the prompt that turns it off', async () => {
      const { store, services } = await createUnlockedSession();
      const answerPrompt = deferNextPrompt(services);
      const disabling = store.dispatch(setAppLock(false));

      services.appLifecycle.status.set('background');
      services.clock.advance(120_000);
      answerPrompt('cancelled');
      await disabling;
      services.appLifecycle.status.set('active');

      expect(isLocked(store)).toBe(true);
    });

    test.each([true, false])('keeps appLock %s when the prompt is cancelled', async appLock => {
      const { store, services } = await createSessionWith(provider, { appLock });
      services.biometrics.promptResult.set('cancelled');

      await store.dispatch(setAppLock(!appLock));

      expect(store.getState().preferences.appLock).toBe(appLock);
    });
  });
}
