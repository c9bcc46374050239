import type { RootState } from '../storeTypes';

/** App Lock implies screen protection: the app switcher would show what the lock hides. */
export function selectIsScreenProtected({ preferences }: RootState): boolean {
  return preferences.appLock || preferences.screenProtection;
}

/** Also `true` in the background with App Lock on, because only the next resume decides. */
export function selectMayRequireUnlock({ lock, preferences }: RootState): boolean {
  return lock.isLocked || (preferences.appLock && lock.timeoutStart !== null);
}
