import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '../../src/services/appServices';
import { createFakeAdSlot } from './fakeAdSlot';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileSharing } from './fakeFileSharing';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeBiometrics, createFakeScreenProtection } from './fakeSecurity';
import { createFakeKeyValueStorage, createFakeTokenStorage } from './fakeStorage';
import {
  createFakeAppLifecycle,
  createFakeClipboard,
  createFakeLinks,
  createFakeNetworkStatus,
} from './fakeSystem';
import { createObservable, type Observable } from './observable';

/** `AppServices` whose members also expose their switches and what the app did with them. */
export interface FakeServices extends AppServices {
  tokenStorage: ReturnType<typeof createFakeTokenStorage>;
  biometrics: ReturnType<typeof createFakeBiometrics>;
  keyValueStorage: ReturnType<typeof createFakeKeyValueStorage>;
  networkStatus: ReturnType<typeof createFakeNetworkStatus>;
  appLifecycle: ReturnType<typeof createFakeAppLifecycle>;
  links: ReturnType<typeof createFakeLinks>;
  clipboard: ReturnType<typeof createFakeClipboard>;
  fileSharing: ReturnType<typeof createFakeFileSharing>;
  notifications: ReturnType<typeof createFakeNotifications>;
  screenProtection: ReturnType<typeof createFakeScreenProtection>;
  clock: FakeClock;
  billing: ReturnType<typeof createFakeBilling>;
  isAdLoaded: Observable<boolean>;
}

export function createFakeServices(providerBaseUrl: string): FakeServices {
  const clock = createFakeClock();
  const isAdLoaded = createObservable(true);
  return {
    providerBaseUrl,
    requestTimeoutMs: 15_000,
    tokenStorage: createFakeTokenStorage(),
    biometrics: createFakeBiometrics(),
    keyValueStorage: createFakeKeyValueStorage(),
    networkStatus: createFakeNetworkStatus(),
    appLifecycle: createFakeAppLifecycle(),
    links: createFakeLinks(),
    clipboard: createFakeClipboard(),
    fileSharing: createFakeFileSharing(),
    notifications: createFakeNotifications(),
    screenProtection: createFakeScreenProtection(),
    appearance: { setColorScheme: () => undefined },
    clock,
    billing: createFakeBilling(clock),
    isAdLoaded,
    AdSlot: createFakeAdSlot(isAdLoaded),
    SafeAreaProvider,
  };
}
