import { hasLockTimeoutElapsed, type ClockReading } from '../../core/lock/lockTimeout';
import { getTranslator } from '../../i18n';
import type {
  AppStatus,
  AuthenticationResult,
  Clock,
  Unsubscribe,
} from '../../services/appServices';
import { preferencesChanged } from '../preferences/preferencesSlice';
import type { AppThunk } from '../storeTypes';
import { appLocked, appStatusChanged, promptClosed, promptOpened } from './lockSlice';

const t = getTranslator('device');
const tCommon = getTranslator('common');

function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
}

/** With App Lock on, locks now and on each resume after the timeout. Call it before rendering. */
export function subscribeToAppLock(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { appLifecycle, clock } }) => {
    function handleStatus(status: AppStatus): void {
      const { lock, preferences } = getState();
      const time = readClock(clock);
      const isTimedOut =
        lock.timeoutStart !== null && hasLockTimeoutElapsed(lock.timeoutStart, time);
      // Locking comes first, because the `active` status removes the privacy cover.
      if (status === 'active' && preferences.appLock && isTimedOut) {
        dispatch(appLocked());
      }
      dispatch(appStatusChanged({ status, time }));
    }

    if (getState().preferences.appLock) {
      dispatch(appLocked());
    }
    handleStatus(appLifecycle.getStatus());
    return appLifecycle.subscribe(handleStatus);
  };
}

/** Shows one system prompt at a time. A success unlocks the app, and nothing else does. */
function authenticateUser(title: string): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services: { biometrics, clock } }) => {
    if (getState().lock.promptStatus === 'open') {
      return 'cancelled';
    }
    dispatch(promptOpened());
    const result = await biometrics
      .authenticate({ title, cancelLabel: tCommon('cancel') })
      .catch(() => 'failed' as const);
    dispatch(promptClosed({ result, time: readClock(clock) }));
    return result;
  };
}

export function unlockApp(): AppThunk<Promise<AuthenticationResult>> {
  return authenticateUser(t('prompt.unlock'));
}

/** Changes the preference only after a successful authentication. */
export function setAppLock(isEnabled: boolean): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, _getState, { flushUserData }) => {
    const result = await dispatch(
      authenticateUser(t(isEnabled ? 'prompt.enable' : 'prompt.disable')),
    );
    if (result === 'success') {
      dispatch(preferencesChanged({ appLock: isEnabled }));
      await flushUserData();
    }
    return result;
  };
}
