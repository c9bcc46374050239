import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { Appearance, AppState, Linking } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import { exists, mkdir, unlink, writeFile } from 'react-native-fs';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Share from 'react-native-share';
import { createNativeServices } from '../../src/native/createNativeServices';
import { screenProtection as androidScreenProtection } from '../../src/native/screenProtection.android';
import type { AppServices } from '../../src/services/appServices';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { allow: jest.fn(), prevent: jest.fn() },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({ BIOMETRY_TYPE: {}, ERROR_CODE: {} }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const listener = jest.fn();
let services: AppServices;

beforeEach(() => {
  jest.clearAllMocks();
  services = createNativeServices();
});

test('targets the Cloudflare API with a 15 s timeout', () => {
  expect(services).toMatchObject({
    providerBaseUrl: 'https://api.cloudflare.com/client/v4',
    requestTimeoutMs: 15_000,
  });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the native color scheme for the %s theme to %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.appearance.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});

describe('keyValueStorage', () => {
  beforeEach(() => services.keyValueStorage.setItems({ first: '1', second: '2' }));

  test('reads a stored value', async () => {
    await expect(services.keyValueStorage.getItem('second')).resolves.toBe('2');
  });

  test('removes only the given keys', async () => {
    await services.keyValueStorage.removeItems(['first']);

    await expect(services.keyValueStorage.listKeys()).resolves.toEqual(['second']);
  });
});

describe('networkStatus', () => {
  test('disables reachability requests', () => {
    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    services.networkStatus.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('appLifecycle', () => {
  test.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'inactive'],
  ] as const)('reports state %s as %s', (state, expectedStatus) => {
    services.appLifecycle.subscribe(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(listener).toHaveBeenCalledWith(expectedStatus);
  });

  test('returns the current status', () => {
    AppState.currentState = 'background';

    expect(services.appLifecycle.getStatus()).toBe('background');
  });

  test('removes its subscription', () => {
    const remove = jest.fn();
    jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
    const unsubscribe = services.appLifecycle.subscribe(listener);

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});

describe('links', () => {
  const url = 'app://zone/zone1';

  test('resolves the launch URL', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    await expect(services.links.getInitialUrl()).resolves.toBe(url);
  });

  test('reports a URL that arrives while the app runs', () => {
    services.links.subscribe(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

    expect(listener).toHaveBeenCalledWith(url);
  });

  test('opens a URL', async () => {
    await services.links.openUrl('https://example.com');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
  });

  test('opens the system settings', async () => {
    await services.links.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('clipboard', () => {
  test('reads text', async () => {
    jest.mocked(Clipboard.getString).mockResolvedValueOnce('Cache Purge');

    await expect(services.clipboard.getText()).resolves.toBe('Cache Purge');
  });

  test('writes text', () => {
    services.clipboard.setText('Cache Purge');

    expect(Clipboard.setString).toHaveBeenCalledWith('Cache Purge');
  });
});

describe('fileSharing', () => {
  const file = { fileName: 'report #1.csv', mimeType: 'text/csv', content: 'a,b' };

  test('writes the file to a cache subdirectory', async () => {
    await services.fileSharing.shareFile(file);

    expect(mkdir).toHaveBeenCalledWith('/cache/shared-files');
    expect(writeFile).toHaveBeenCalledWith('/cache/shared-files/report #1.csv', 'a,b', 'utf8');
  });

  test('shares a percent-encoded file URL', async () => {
    await expect(services.fileSharing.shareFile(file)).resolves.toBe('shared');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared-files/report%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('keeps the file for the receiving app', async () => {
    await services.fileSharing.shareFile(file);

    expect(unlink).not.toHaveBeenCalled();
  });

  test('reports a dismissed share sheet', async () => {
    jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    await expect(services.fileSharing.shareFile(file)).resolves.toBe('cancelled');
  });

  test('deletes the subdirectory', async () => {
    jest.mocked(exists).mockResolvedValueOnce(true);

    await services.fileSharing.deleteTemporaryFiles();

    expect(unlink).toHaveBeenCalledWith('/cache/shared-files');
  });

  test('does not unlink a missing subdirectory', async () => {
    jest.mocked(exists).mockResolvedValueOnce(false);

    await services.fileSharing.deleteTemporaryFiles();

    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('screenProtection', () => {
  test.each([
    [true, 'prevent'],
    [false, 'allow'],
  ] as const)('maps isBlocked %s to %s on Android', async (isBlocked, expectedMethod) => {
    await androidScreenProtection.setCaptureBlocked(isBlocked);

    expect(CaptureProtection[expectedMethod]).toHaveBeenCalled();
  });

  test('does not call the library on iOS', async () => {
    await services.screenProtection.setCaptureBlocked(true);

    expect(CaptureProtection.prevent).not.toHaveBeenCalled();
  });
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 1_000 }));
  afterEach(() => jest.useRealTimers());

  test('sleeps for the given duration', async () => {
    const wakeTime = services.clock.sleep(2_000).then(() => services.clock.getTime());

    await jest.runAllTimersAsync();

    await expect(wakeTime).resolves.toBe(3_000);
  });
});

test.each(['getEntitlement', 'purchase', 'restore'] as const)(
  'billing.%s rejects with storeUnavailable',
  async method => {
    await expect(services.billing[method]('pro')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  },
);

test('AdSlot renders nothing', () => {
  render(<services.AdSlot />);

  expect(screen.toJSON()).toBeNull();
});

test('SafeAreaProvider starts with the initial window metrics', () => {
  render(<services.SafeAreaProvider />);

  expect(screen.UNSAFE_getByType(SafeAreaProvider).props.initialMetrics).toBe(initialWindowMetrics);
});
