import type { DnsRecordInput } from '../../core/dns/dnsRecord';
import type { Zone } from '../../core/zone/zone';
import { encodePath, type ProviderClient } from './client';
import { toZone } from './zones';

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

export function deleteZone(client: ProviderClient, zoneId: string): Promise<unknown> {
  return client.delete(encodePath`/zones/${zoneId}`);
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
