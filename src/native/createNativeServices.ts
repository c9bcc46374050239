import type { AppServices } from '../services/appServices';
import { AdSlot } from './AdSlot';
import { appearance } from './appearance';
import { appLifecycle } from './appLifecycle';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { fileSharing } from './fileSharing';
import { createKeyValueStorage } from './keyValueStorage';
import { links } from './links';
import { createNetworkStatus } from './networkStatus';
import { createNotifications } from './notifications';
import { screenProtection } from './screenProtection';
import { systemClock } from './systemClock';
import { tokenStorage } from './tokenStorage';
import { WindowSafeAreaProvider } from './WindowSafeAreaProvider';

/** Registers process-wide listeners: call once, at the entry point's module scope. */
export function createNativeServices(): AppServices {
  return {
    providerBaseUrl: 'https://api.cloudflare.com/client/v4',
    requestTimeoutMs: 15_000,
    tokenStorage,
    biometrics,
    keyValueStorage: createKeyValueStorage(),
    networkStatus: createNetworkStatus(),
    appLifecycle,
    links,
    clipboard,
    fileSharing,
    notifications: createNotifications(),
    screenProtection,
    appearance,
    clock: systemClock,
    billing,
    AdSlot,
    SafeAreaProvider: WindowSafeAreaProvider,
  };
}
