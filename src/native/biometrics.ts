import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  type AuthenticationPrompt,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Biometrics, BiometryType } from '../services/appServices';
import { hasErrorCode, readPassword } from './keychain';

const SENTINEL_SERVICE = 'app.edgehelm.appLock';
const SENTINEL_VALUE = 'sentinel';

const BIOMETRY_TYPES: Partial<Record<BIOMETRY_TYPE, BiometryType>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

/** The library has no standalone prompt; reading this access-controlled entry shows one. */
async function readSentinel(authenticationPrompt: AuthenticationPrompt): Promise<string | null> {
  const options = {
    service: SENTINEL_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt,
  };
  const storedValue = await readPassword(options);
  if (storedValue !== null) {
    return storedValue;
  }

  // The reset deletes an invalidated Keystore key, which the write would otherwise reuse.
  await resetGenericPassword({ service: SENTINEL_SERVICE });
  await setGenericPassword(SENTINEL_SERVICE, SENTINEL_VALUE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  // iOS writes without a prompt, so only a read proves authentication.
  return readPassword(options);
}

export const biometrics: Biometrics = {
  async getBiometryType() {
    const supportedType = await getSupportedBiometryType();
    return supportedType ? (BIOMETRY_TYPES[supportedType] ?? 'other') : null;
  },

  async authenticate({ title, cancelLabel }) {
    try {
      const value = await readSentinel({ title, cancel: cancelLabel });
      return value === SENTINEL_VALUE ? 'success' : 'failed';
    } catch (error) {
      return hasErrorCode(error, ERROR_CODE.AUTH_CANCELED) ? 'cancelled' : 'failed';
    }
  },
};
