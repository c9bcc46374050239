import { parse } from 'papaparse';

import { connectTestToken } from '../../dev/scenarios/connectTestToken';
import { storeSampleActivity } from '../../dev/scenarios/sampleActivity';
import type { FakeProvider } from '../../dev/server/startFakeProvider';
import type { ActivityEntry } from '../../src/core/activity/activityEntry';
import { loadActivity } from '../../src/store/activity/loadActivity';
import { createSession, type Session } from './testStore';

export function createEntry(fields: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: 'entry1',
    sequenceNumber: 0,
    connectionId: 'connection1',
    connectionLabel: 'Production',
    accountId: 'account1',
    accountName: 'Example Studio',
    zoneId: 'zone1',
    zoneName: 'example.com',
    action: 'dns_update',
    summary: 'Edit A record www',
    result: 'success',
    at: '2026-03-14T09:41:00.000Z',
    fieldChanges: [],
    ...fields,
  };
}

/** Returns the rows of a CSV report, keyed by column title. */
export function parseReport({ content }: { content: string }) {
  return parse<Record<string, string>>(content, { header: true, skipEmptyLines: true }).data;
}

export async function loadSampleActivity({ store, services }: Session, entryCount: number) {
  await storeSampleActivity(store, services, entryCount);
  await store.dispatch(loadActivity());
}

/** Pro, with the connections Production (`scope`, the oldest) and Agency (the active one). */
export async function createAgencySession(provider: FakeProvider) {
  const session = await createSession(provider);
  session.services.billing.subscription.set('active');
  const agencyConnectionId = await connectTestToken(session.store, 'agency');
  provider.requests.length = 0;
  return { ...session, agencyConnectionId };
}
