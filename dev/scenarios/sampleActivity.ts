import type { ActivityEntry } from '../../src/core/activity/activityEntry';
import type { Zone } from '../../src/core/zone/zone';
import type { AppServices } from '../../src/services/appServices';
import { createChunkedStorage } from '../../src/services/storage/chunkedStorage';
import {
  PAGE_SIZE,
  readActivityEntries,
  writeActivityPage,
} from '../../src/store/activity/activityStorage';
import { selectConnections } from '../../src/store/connections/connectionsSlice';
import type { AppStore } from '../../src/store/createAppStore';
import type { RootState } from '../../src/store/storeTypes';
import {
  selectAccount,
  selectCatalogZone,
  selectConnectionZones,
  selectCurrentAccountId,
} from '../../src/store/zones/zoneSelectors';

type SampleChange = Pick<ActivityEntry, 'action' | 'summary'> & Partial<ActivityEntry>;
type SampleScope = Pick<ActivityEntry, 'connectionId' | 'connectionLabel' | 'accountName'> & {
  zone: Zone;
};

const MINUTE_MS = 60_000;
const AVERAGE_INTERVAL_MINUTES = 211;

function getEntryId(index: number): string {
  return `sample-${index}`;
}

const CHANGE_FACTORIES: ((zone: Zone, index: number) => SampleChange)[] = [
  // The fake provider's value is `after`, so this undo succeeds.
  () => ({
    action: 'setting_change',
    summary: 'Set minimum TLS version to 1.2',
    fieldChanges: [{ label: 'Minimum TLS version', before: 'TLS 1.0', after: 'TLS 1.2' }],
    undo: {
      kind: 'zoneSetting',
      payload: { settingId: 'min_tls_version', before: '1.0', after: '1.2' },
    },
  }),
  ({ name }) => ({
    action: 'cache_purge',
    summary: 'Purge 3 URLs',
    purge: {
      mode: 'files',
      targets: ['/', '/pricing', '/assets/app.css'].map(path => `https://${name}${path}`),
    },
  }),
  ({ displayName }) => ({
    action: 'dns_create',
    summary: 'Add CNAME www',
    result: 'failure',
    error: {
      kind: 'rejected',
      httpStatus: 400,
      code: 81053,
      message: 'An A, AAAA, or CNAME record with that host already exists.',
    },
    fieldChanges: [
      { label: 'Name', after: `www.${displayName}` },
      { label: 'Target', after: 'sites.example.net' },
    ],
  }),
  (_zone, index) => ({
    action: 'setting_change',
    summary: 'Undo: Turn on development mode',
    fieldChanges: [{ label: 'Development mode', before: 'On', after: 'Off' }],
    undoneEntryId: getEntryId(index + 1),
  }),
  () => ({
    action: 'setting_change',
    summary: 'Turn on development mode',
    fieldChanges: [{ label: 'Development mode', before: 'Off', after: 'On' }],
    undo: {
      kind: 'zoneSetting',
      payload: { settingId: 'development_mode', before: 'off', after: 'on' },
    },
  }),
  () => ({
    action: 'workspace_change',
    itemKey: 'workers',
    zoneId: undefined,
    zoneName: undefined,
    summary: 'Replace secret API_KEY of image-resizer',
    fieldChanges: [{ label: 'Value', isSensitive: true }],
  }),
  () => ({
    action: 'workspace_change',
    itemKey: 'ip-access-rules',
    summary: 'Delete access rule for 203.0.113.90',
    fieldChanges: [
      { label: 'Applies to', before: '203.0.113.90' },
      { label: 'Action', before: 'Block' },
    ],
    undo: {
      kind: 'ipAccessRule',
      payload: {
        operation: 'delete',
        before: {
          mode: 'block',
          configuration: { target: 'ip', value: '203.0.113.90' },
          notes: '',
        },
      },
    },
  }),
  () => ({
    action: 'dns_update',
    summary: 'Edit A record staging',
    result: 'failure',
    isOutcomeUnknown: true,
    error: { kind: 'timeout', isOutcomeUnknown: true },
    fieldChanges: [
      { label: 'IPv4 address', before: '192.0.2.40', after: '192.0.2.41' },
      { label: 'TTL', before: '1 hour', after: '5 minutes' },
    ],
  }),
  // The fake provider's value is neither of these, so this undo is a conflict.
  () => ({
    action: 'setting_change',
    summary: 'Set SSL mode to Full',
    fieldChanges: [{ label: 'SSL mode', before: 'Flexible', after: 'Full' }],
    undo: { kind: 'zoneSetting', payload: { settingId: 'ssl', before: 'flexible', after: 'full' } },
  }),
];

/** Lists the active zones, starting with the catalog's zone of the newest connection. */
function selectSampleScopes(state: RootState): SampleScope[] {
  return [...selectConnections(state)].reverse().flatMap(({ id, label }) => {
    const catalogZone = selectCatalogZone(state, id, selectCurrentAccountId(state, id));
    return selectConnectionZones(state, id)
      .filter(zone => zone.status === 'active')
      .sort((left, right) => Number(right === catalogZone) - Number(left === catalogZone))
      .map(zone => ({
        zone,
        connectionId: id,
        connectionLabel: label,
        accountName: selectAccount(state, id, zone.accountId)?.name,
      }));
  });
}

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) {
    throw new Error('Sample activity requires a connection with an active zone');
  }
  return element;
}

function createSampleEntry(
  scopes: readonly SampleScope[],
  index: number,
  currentTime: number,
): Omit<ActivityEntry, 'sequenceNumber'> {
  // Three consecutive entries share a zone, which keeps an undo in the zone of its entry.
  const { zone, ...scope } = getCyclicElement(scopes, Math.floor(index / 3));
  const ageMinutes = 4 + index * AVERAGE_INTERVAL_MINUTES - (index % 3) * 194;
  return {
    ...scope,
    id: getEntryId(index),
    accountId: zone.accountId,
    zoneId: zone.id,
    zoneName: zone.displayName,
    at: new Date(currentTime - ageMinutes * MINUTE_MS).toISOString(),
    result: 'success',
    fieldChanges: [],
    ...getCyclicElement(CHANGE_FACTORIES, index)(zone, index),
  };
}

/** Stores `entryCount` entries before the existing ones. A store that has loaded its log misses them. */
export async function storeSampleActivity(
  store: AppStore,
  { clock, keyValueStorage }: AppServices,
  entryCount: number,
): Promise<void> {
  const storage = createChunkedStorage(keyValueStorage);
  const scopes = selectSampleScopes(store.getState());
  const currentTime = clock.getTime();
  const entries = [
    ...(await readActivityEntries(storage)),
    ...Array.from({ length: entryCount }, (_, index) =>
      createSampleEntry(scopes, index, currentTime),
    ),
  ].map((entry, index, { length }) => ({ ...entry, sequenceNumber: length - 1 - index }));

  for (const entry of entries.filter(({ sequenceNumber }) => sequenceNumber % PAGE_SIZE === 0)) {
    await writeActivityPage(storage, entries, entry);
  }
}
