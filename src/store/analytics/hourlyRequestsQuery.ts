import { getTrafficWindow } from '../../core/analytics/traffic';
import { catchErrorKinds } from '../../core/errors/providerError';
import type { ZoneScope } from '../../core/scope/providerScope';
import type { ProviderClient } from '../../services/provider/client';
import { getHourlyRequestCounts } from '../../services/provider/traffic';
import { defineProviderQuery } from '../queries/defineProviderQuery';

const MAX_BATCH_ZONE_COUNT = 10;

interface Batch {
  zoneIds: string[];
  response: Promise<Record<string, number[]> | null>;
}

/** By connection id: the newest batch that has not been sent. */
const openBatches = new Map<string, Batch>();

/** Returns a batch that collects the zones requested in the current task, and then sends them. */
function openBatch(client: ProviderClient, connectionId: string): Batch {
  const zoneIds: string[] = [];

  async function sendBatch(): Batch['response'] {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    openBatches.delete(connectionId);
    // A denial is cached like a result, because repeated denials can lock the token out.
    return catchErrorKinds(
      getHourlyRequestCounts(client, zoneIds, getTrafficWindow('24h', Date.now())),
      'permissionDenied',
      'planRestricted',
    );
  }

  const batch = { zoneIds, response: sendBatch() };
  openBatches.set(connectionId, batch);
  return batch;
}

/** A zone's requests in each of the last 24 hours. Cached per zone, and fetched in batches. */
export const hourlyRequestsQuery = defineProviderQuery({
  name: 'hourlyRequests',
  // One forbidden zone fails its whole batch, so a response proves nothing about a single zone.
  permission: null,
  isPersisted: true,
  staleAfterSeconds: 300,
  async fetch(client, { connectionId, zoneId }: ZoneScope): Promise<number[] | null> {
    const newestBatch = openBatches.get(connectionId);
    const hasCapacity = newestBatch && newestBatch.zoneIds.length < MAX_BATCH_ZONE_COUNT;
    const batch = hasCapacity ? newestBatch : openBatch(client, connectionId);
    batch.zoneIds.push(zoneId);
    return (await batch.response)?.[zoneId] ?? null;
  },
});
