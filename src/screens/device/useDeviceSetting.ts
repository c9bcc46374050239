import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector, useServices } from '../../hooks';
import type { BiometryType } from '../../services/appServices';
import { selectIsAppActive } from '../../store/lock/lockSlice';

/**
 * Reads a system setting at mount and on each resume, since the user changes it outside the app.
 * The value is `undefined` until the first read, and `null` when it is unreadable.
 */
export function useDeviceSetting<Value>(
  readSetting: () => Promise<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const isAppActive = useAppSelector(selectIsAppActive);
  const [value, setValue] = useState<Value | null>();
  const refreshValue = useEffectEvent(() => {
    readSetting().then(setValue, () => setValue(null));
  });
  useEffect(() => {
    if (isAppActive) {
      refreshValue();
    }
  }, [isAppActive]);
  return [value, setValue];
}

export function useBiometryType(): BiometryType | null | undefined {
  const { biometrics } = useServices();
  const [biometryType] = useDeviceSetting(() => biometrics.getBiometryType());
  return biometryType;
}
