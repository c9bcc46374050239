import type { DnsRecordInput } from '../../core/dns/dnsRecord';
import { toProviderError } from '../../core/errors/providerError';
import type { Zone } from '../../core/zone/zone';
import { encodePath, listAllPages, type ProviderClient } from './client';
import { toZone, type ZoneResponse } from './zones';

export interface ScannedRecord extends DnsRecordInput {
  id: string;
}

export async function createZone(
  client: ProviderClient,
  accountId: string,
  name: string,
): Promise<Zone> {
  return toZone(await client.post('/zones', { name, account: { id: accountId }, type: 'full' }));
}

// The API accepts one property per request.
export function setZonePaused(
  client: ProviderClient,
  zoneId: string,
  paused: boolean,
): Promise<unknown> {
  return client.patch(encodePath`/zones/${zoneId}`, { paused });
}

/** Resolves `false` when the zones cannot be listed. */
async function isZoneAbsent(client: ProviderClient, zoneId: string): Promise<boolean> {
  const [zones] = await Promise.allSettled([
    listAllPages<ZoneResponse>(client, '/zones', { pageSize: 50 }),
  ]);
  return zones.status === 'fulfilled' && zones.value.every(({ id }) => id !== zoneId);
}

/**
 * After a lost response, the zone list decides the outcome. Reporting a failure for a deleted zone
 * would leave its screen open, showing another zone.
 */
export async function deleteZone(client: ProviderClient, zoneId: string): Promise<void> {
  try {
    await client.delete(encodePath`/zones/${zoneId}`);
  } catch (error) {
    if (!toProviderError(error).isOutcomeUnknown || !(await isZoneAbsent(client, zoneId))) {
      throw error;
    }
  }
}

/** The scan is asynchronous, and adds no record until `reviewScannedRecords` accepts it. */
export function startRecordScan(client: ProviderClient, zoneId: string): Promise<unknown> {
  return client.post(encodePath`/zones/${zoneId}/dns_records/scan/trigger`);
}

export async function listScannedRecords(
  client: ProviderClient,
  zoneId: string,
): Promise<ScannedRecord[]> {
  return (
    (await client.get<ScannedRecord[] | null>(
      encodePath`/zones/${zoneId}/dns_records/scan/review`,
    )) ?? []
  );
}

export function reviewScannedRecords(
  client: ProviderClient,
  zoneId: string,
  acceptedRecords: ScannedRecord[],
  rejectedRecords: ScannedRecord[],
): Promise<unknown> {
  return client.post(encodePath`/zones/${zoneId}/dns_records/scan/review`, {
    // The `content` of a record with structured `data` is read-only.
    accepts: acceptedRecords.map(({ type, name, ttl, proxied, priority, content, data }) => ({
      type,
      name,
      ttl,
      proxied,
      priority,
      ...(data ? { data } : { content }),
    })),
    rejects: rejectedRecords.map(({ id }) => ({ id })),
  });
}
