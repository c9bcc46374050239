import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/appServices';
import { readPassword } from './keychain';

const SERVICE_PREFIX = 'app.edgehelm.token.';

function getServiceName(tokenRef: string): string {
  return SERVICE_PREFIX + tokenRef;
}

export const tokenStorage: TokenStorage = {
  getToken: tokenRef => readPassword({ service: getServiceName(tokenRef) }),

  async setToken(tokenRef, token) {
    await setGenericPassword(tokenRef, token, {
      service: getServiceName(tokenRef),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteToken(tokenRef) {
    await resetGenericPassword({ service: getServiceName(tokenRef) });
  },

  async listTokenRefs() {
    // Without `skipUIAuth`, iOS prompts for biometrics to list the App Lock sentinel.
    const serviceNames = await getAllGenericPasswordServices({ skipUIAuth: true });
    return serviceNames
      .filter(serviceName => serviceName.startsWith(SERVICE_PREFIX))
      .map(serviceName => serviceName.slice(SERVICE_PREFIX.length));
  },
};
