import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/appServices';
import { readPassword } from './keychain';

/** Stores each token under the Keychain service `servicePrefix + tokenRef`. */
export function createTokenStorage(servicePrefix: string): TokenStorage {
  const getServiceName = (tokenRef: string): string => servicePrefix + tokenRef;

  return {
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
        .filter(serviceName => serviceName.startsWith(servicePrefix))
        .map(serviceName => serviceName.slice(servicePrefix.length));
    },
  };
}

export const tokenStorage = createTokenStorage('app.edgehelm.token.');
