import { useEffect } from 'react';

import { useAppSelector, useServices, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectIsScreenProtected } from '../../store/lock/lockSelectors';
import { selectIsAppActive } from '../../store/lock/lockSlice';

const t = getTranslator('device');

/** Keeps `FLAG_SECURE` of the current Android activity in step with the preferences. */
export function CaptureBlocker(): null {
  const { screenProtection } = useServices();
  const showToast = useToast();
  const isBlocked = useAppSelector(selectIsScreenProtected);
  const isAppActive = useAppSelector(selectIsAppActive);

  useEffect(() => {
    screenProtection.setCaptureBlocked(isBlocked).catch(() => {
      // In the background there may be no activity; the next resume repeats the call.
      if (isBlocked && isAppActive) {
        showToast(t('settings.screenProtectionFailed'), 'failure');
      }
    });
  }, [isAppActive, isBlocked, screenProtection, showToast]);

  return null;
}
