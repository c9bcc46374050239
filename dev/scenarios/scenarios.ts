import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { itemPinned } from '../../src/store/pins/pinsSlice';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { purgeSaved } from '../../src/store/purge/savedPurgesSlice';
import { catalogZoneSelected, zoneOpened } from '../../src/store/zones/zoneChoicesSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import { ACCOUNT_IDS, ZONE_IDS } from '../server/fixtureIds';
import { TEST_TOKENS, type TestTokenName } from '../server/testTokens';
import { connectTestToken } from './connectTestToken';
import { storeSampleActivity } from './sampleActivity';
import { createSampleSavedPurge } from './sampleSavedPurge';

export interface Scenario {
  name: string;
  description: string;
  prepare: (store: AppStore, services: FakeServices) => Promise<unknown>;
}

const AGENCY_PINS = [
  'under-attack-mode',
  'waf-custom-rules',
  'tunnels',
  'workers',
  'ip-access-rules',
  'purge-cache',
];

function createTokenScenario(name: TestTokenName): Scenario {
  return {
    name,
    description: TEST_TOKENS[name].description,
    prepare: store => connectTestToken(store, name),
  };
}

export const SCENARIOS: Scenario[] = [
  createTokenScenario('default'),
  {
    name: 'agency',
    description: 'Pro, with two connections, 12 zones, pinned tools and a saved purge',
    async prepare(store, services) {
      services.billing.subscription.set('active');
      await connectTestToken(store, 'default');
      const connectionId = await connectTestToken(store, 'agency');
      const scope = {
        connectionId,
        accountId: ACCOUNT_IDS.agency,
        zoneId: ZONE_IDS.agencyExampleCom,
      };
      store.dispatch(zoneOpened(scope));
      store.dispatch(catalogZoneSelected(scope));
      AGENCY_PINS.forEach(itemKey => store.dispatch(itemPinned(itemKey)));
      store.dispatch(purgeSaved(createSampleSavedPurge(scope)));
      await storeSampleActivity(store, services, 45);
    },
  },
  { name: 'fresh', description: 'A first launch', prepare: () => Promise.resolve() },
  ...(
    [
      'readOnly',
      'noCachePurge',
      'purgeOnly',
      'noPermissionInfo',
      'zoneScoped',
      'accountOwned',
      'noZones',
    ] as const
  ).map(createTokenScenario),
  {
    name: 'appLock',
    description: 'App Lock and notifications on, with two connections',
    async prepare(store, { billing, notifications }) {
      billing.subscription.set('active');
      notifications.permission.set('granted');
      await connectTestToken(store, 'agency');
      await connectTestToken(store, 'default');
      store.dispatch(
        preferencesChanged({ appLock: true, notifyOnFailure: true, notifyZoneStatus: true }),
      );
    },
  },
  {
    name: 'large',
    description: '500 zones, 3,500 DNS records and 10,000 activity entries',
    async prepare(store, services) {
      await connectTestToken(store, 'large');
      await storeSampleActivity(store, services, 10_000);
    },
  },
];

/** Replaces the stored data of `services` with that of a scenario. The app must not be running. */
export async function applyScenario(services: FakeServices, scenarioName: string): Promise<void> {
  const scenario = SCENARIOS.find(({ name }) => name === scenarioName);
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Valid names: ${SCENARIOS.map(({ name }) => name).join(', ')}`,
    );
  }
  services.keyValueStorage.entries.clear();
  services.tokenStorage.entries.clear();
  services.billing.subscription.set('none');
  const { store, close } = await createAppStore(services);
  await scenario.prepare(store, services);
  await close();
}
