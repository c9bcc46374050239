import { createNativeServices } from '../../src/native/createNativeServices';
import { createKeyValueStorage } from '../../src/native/keyValueStorage';
import { createTokenStorage } from '../../src/native/tokenStorage';
import type { AppServices } from '../../src/services/appServices';
import { deleteStoredData } from '../../src/store/persistence/storageCleanup';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { applyScenario } from '../scenarios/scenarios';

const FAKE_PROVIDER_URL = 'http://localhost:8787/client/v4';
const SETTINGS_DATABASE_NAME = 'edgehelm-debug-settings';
const ENVIRONMENT_KEY = 'environment';

export const ENVIRONMENT_NAMES = ['fakeProvider', 'standIns', 'realApi'] as const;

export type EnvironmentName = (typeof ENVIRONMENT_NAMES)[number];

/** Each has its own storage, so a stored token reaches only the server that verified it. */
export interface Environments extends Record<EnvironmentName, AppServices> {
  standIns: FakeServices;
}

/** Call once, at module scope, like `createNativeServices`. */
export function createEnvironments(): Environments {
  const realApi = createNativeServices();
  const standIns = {
    ...createFakeServices(FAKE_PROVIDER_URL),
    appearance: realApi.appearance,
    SafeAreaProvider: realApi.SafeAreaProvider,
  };
  const fakeProvider = {
    ...realApi,
    providerBaseUrl: FAKE_PROVIDER_URL,
    keyValueStorage: createKeyValueStorage('edgehelm-fake-provider'),
    tokenStorage: createTokenStorage('app.edgehelm.testToken.'),
    billing: standIns.billing,
    AdSlot: standIns.AdSlot,
  };
  return { fakeProvider, standIns, realApi };
}

export async function readEnvironmentName(): Promise<EnvironmentName> {
  const storedName = await createKeyValueStorage(SETTINGS_DATABASE_NAME).getItem(ENVIRONMENT_KEY);
  return ENVIRONMENT_NAMES.find(name => name === storedName) ?? 'fakeProvider';
}

export function writeEnvironmentName(name: EnvironmentName): Promise<void> {
  return createKeyValueStorage(SETTINGS_DATABASE_NAME).setItems({ [ENVIRONMENT_KEY]: name });
}

/** Replaces the data of both fake environments. The app must not be running. */
export async function loadScenario(
  { fakeProvider, standIns }: Omit<Environments, 'realApi'>,
  scenarioName: string,
): Promise<void> {
  await applyScenario(standIns, scenarioName);
  await deleteStoredData(fakeProvider);
  for (const [tokenRef, token] of standIns.tokenStorage.entries) {
    await fakeProvider.tokenStorage.setToken(tokenRef, token);
  }
  await fakeProvider.keyValueStorage.setItems(Object.fromEntries(standIns.keyValueStorage.entries));
}
