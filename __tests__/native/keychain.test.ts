import { NativeModules } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { biometrics } from '../../src/native/biometrics';
import { tokenStorage } from '../../src/native/tokenStorage';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getAllGenericPasswordServices: jest.fn(),
    getGenericPasswordForOptions: jest.fn(),
    getSupportedBiometryType: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  };
  return jest.requireActual('react-native-keychain');
});

const {
  getAllGenericPasswordServices: listServices,
  getGenericPasswordForOptions: readEntry,
  getSupportedBiometryType,
  resetGenericPasswordForOptions: deleteEntry,
  setGenericPasswordForOptions: writeEntry,
} = NativeModules.RNKeychainManager;

function createKeychainError(code: ERROR_CODE) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => jest.resetAllMocks());

describe('tokenStorage', () => {
  const service = 'app.edgehelm.token.ref1';

  test('stores a token on this device only, without access control', async () => {
    await tokenStorage.setToken('ref1', 'secret');

    expect(writeEntry).toHaveBeenCalledWith(
      {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        authenticationPrompt: expect.anything(),
      },
      'ref1',
      'secret',
    );
  });

  test('reads a token from its own service', async () => {
    readEntry.mockResolvedValue({ password: 'secret' });

    await expect(tokenStorage.getToken('ref1')).resolves.toBe('secret');
    expect(readEntry).toHaveBeenCalledWith(expect.objectContaining({ service }));
  });

  test('resolves null for a missing entry', async () => {
    readEntry.mockResolvedValue(false);

    await expect(tokenStorage.getToken('ref1')).resolves.toBeNull();
  });

  test.each([ERROR_CODE.INTERNAL_ERROR, ERROR_CODE.STORAGE_ACCESS_ERROR])(
    'resolves null when decryption fails with %s',
    async code => {
      readEntry.mockRejectedValue(createKeychainError(code));

      await expect(tokenStorage.getToken('ref1')).resolves.toBeNull();
    },
  );

  test('rejects while the device is locked', async () => {
    const error = createKeychainError(ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED);
    readEntry.mockRejectedValue(error);

    await expect(tokenStorage.getToken('ref1')).rejects.toBe(error);
  });

  test('deletes only the given token', async () => {
    await tokenStorage.deleteToken('ref1');

    expect(deleteEntry.mock.calls).toEqual([[{ service }]]);
  });

  test('lists token references without the App Lock sentinel', async () => {
    listServices.mockResolvedValue([service, 'app.edgehelm.appLock']);

    await expect(tokenStorage.listTokenRefs()).resolves.toEqual(['ref1']);
    expect(listServices).toHaveBeenCalledWith({ skipUIAuth: true });
  });
});

describe('biometrics', () => {
  const prompt = { title: 'Unlock Edgehelm', cancelLabel: 'Not now' };
  const sentinel = { password: 'sentinel' };
  const sentinelOptions = {
    service: 'app.edgehelm.appLock',
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: 'Unlock Edgehelm', cancel: 'Not now' },
  };

  test.each([
    [BIOMETRY_TYPE.FACE_ID, 'faceId'],
    [BIOMETRY_TYPE.TOUCH_ID, 'touchId'],
    [BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
    [BIOMETRY_TYPE.IRIS, 'other'],
    [null, null],
  ])('maps biometry type %s to %s', async (supportedType, expectedType) => {
    getSupportedBiometryType.mockResolvedValue(supportedType);

    await expect(biometrics.getBiometryType()).resolves.toBe(expectedType);
  });

  test('succeeds after reading the sentinel', async () => {
    readEntry.mockResolvedValue(sentinel);

    await expect(biometrics.authenticate(prompt)).resolves.toBe('success');
    expect(readEntry.mock.calls).toEqual([[sentinelOptions]]);
  });

  test('creates a missing sentinel with access control', async () => {
    readEntry.mockResolvedValueOnce(false).mockResolvedValueOnce(sentinel);

    await biometrics.authenticate(prompt);

    expect(writeEntry).toHaveBeenCalledWith(
      expect.objectContaining({ ...sentinelOptions, storage: STORAGE_TYPE.AES_GCM }),
      expect.any(String),
      sentinel.password,
    );
  });

  test('does not treat creating the sentinel as authentication', async () => {
    readEntry
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(createKeychainError(ERROR_CODE.AUTH_CANCELED));

    await expect(biometrics.authenticate(prompt)).resolves.toBe('cancelled');
  });

  test('fails when the sentinel is still missing after the write', async () => {
    readEntry.mockResolvedValue(false);

    await expect(biometrics.authenticate(prompt)).resolves.toBe('failed');
  });

  test('replaces a sentinel whose key was invalidated', async () => {
    readEntry
      .mockRejectedValueOnce(createKeychainError(ERROR_CODE.AUTH_INVALIDATED))
      .mockResolvedValueOnce(sentinel);

    await expect(biometrics.authenticate(prompt)).resolves.toBe('success');
    expect(deleteEntry).toHaveBeenCalledWith({ service: sentinelOptions.service });
  });

  test('does not prompt again after a cancellation', async () => {
    readEntry.mockRejectedValue(createKeychainError(ERROR_CODE.AUTH_CANCELED));

    await expect(biometrics.authenticate(prompt)).resolves.toBe('cancelled');
    expect(readEntry).toHaveBeenCalledTimes(1);
  });

  test.each(Object.values(ERROR_CODE).filter(code => code !== ERROR_CODE.AUTH_CANCELED))(
    'fails on %s',
    async code => {
      readEntry.mockRejectedValue(createKeychainError(code));

      await expect(biometrics.authenticate(prompt)).resolves.toBe('failed');
    },
  );
});
