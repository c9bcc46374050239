import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { connectTestToken } from '../../dev/scenarios/connectTestToken';
import type { FakeProvider } from '../../dev/server/startFakeProvider';
import type { TestTokenName } from '../../dev/server/testTokens';
import type { ZoneScope } from '../../src/core/scope/providerScope';
import { networkChanged } from '../../src/store/connectivity/connectivitySlice';
import { createAppStore, type StoreHandle } from '../../src/store/createAppStore';
import { loadTokenPolicies } from '../../src/store/permissions/recheckPermissions';
import { catalogZoneSelected } from '../../src/store/zones/zoneChoicesSlice';
import { selectCatalogZone, selectCurrentAccountId } from '../../src/store/zones/zoneSelectors';

export interface SessionOptions {
  tokenName?: TestTokenName;
  /** Defaults to the account's first active zone. */
  zoneId?: string;
  services?: FakeServices;
}

export type Session = Awaited<ReturnType<typeof createSession>>;

const openHandles: StoreHandle[] = [];

let unmountScreens = async () => {};

/** A screen that outlives its store subscribes again, and leaves cache timers running. */
export function setScreenCleanup(cleanup: () => Promise<void>) {
  unmountScreens = cleanup;
}

afterEach(async () => {
  await unmountScreens();
  for (const { store, close } of openHandles.splice(0)) {
    // Unfinished work must send no request into the next test.
    store.dispatch(networkChanged(false));
    await close();
  }
});

/** Its clock sleeps until `clock.advance`, or not at all after `clock.setSleepMode('immediate')`. */
export function createTestServices(provider: FakeProvider): FakeServices {
  const services = createFakeServices(provider.baseUrl);
  services.clock.setSleepMode('manual');
  return services;
}

/** Opens the real store on what `services` has stored. It closes after the test. */
export async function openStore(services: FakeServices): Promise<StoreHandle> {
  const handle = await createAppStore(services);
  openHandles.push(handle);
  return handle;
}

/** Opens a store with one connection. The request log starts empty. */
export async function createSession(
  provider: FakeProvider,
  { tokenName = 'default', zoneId, services = createTestServices(provider) }: SessionOptions = {},
) {
  const { store, close } = await openStore(services);
  const connectionId = await connectTestToken(store, tokenName);
  await store.dispatch(loadTokenPolicies(connectionId));
  const accountId = selectCurrentAccountId(store.getState(), connectionId);
  if (zoneId !== undefined) {
    store.dispatch(catalogZoneSelected({ connectionId, accountId, zoneId }));
  }
  const zone = selectCatalogZone(store.getState(), connectionId, accountId);
  const scope: ZoneScope = { connectionId, accountId, zoneId: zone?.id };
  provider.requests.length = 0;
  return {
    store,
    close,
    services,
    scope,
    zone,
    getActivityEntries: () => store.getState().activity.entries,
  };
}
