import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface D1Database {
  uuid: string;
  name: string;
  created_at?: string | null;
  file_size?: number | null;
  jurisdiction?: string | null;
  read_replication?: { mode?: string } | null;
}

export interface D1DatabaseTarget {
  accountId: string;
  databaseId: string;
}

export type D1RestorePoint = { timestamp: string } | { bookmark: string };

export interface D1RestoreResult {
  /** Restoring to it undoes the restore. */
  previous_bookmark?: string | null;
}

export function getD1DatabasesPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/d1/database`;
}

function getDatabasePath(target: D1DatabaseTarget): string {
  return getD1DatabasesPath(target) + encodePath`/${target.databaseId}`;
}

export function listD1Databases(
  client: ProviderClient,
  account: { accountId: string },
  options?: ListOptions<D1Database>,
): Promise<D1Database[]> {
  return listAllPages(client, getD1DatabasesPath(account), { ...options, pageSize: 1000 });
}

export function getD1Database(
  client: ProviderClient,
  target: D1DatabaseTarget,
): Promise<D1Database> {
  return client.get(getDatabasePath(target));
}

export function createD1Database(
  client: ProviderClient,
  account: { accountId: string },
  input: { name: string; primary_location_hint?: string; jurisdiction?: string },
): Promise<D1Database> {
  return client.post(getD1DatabasesPath(account), input);
}

export function deleteD1Database(
  client: ProviderClient,
  target: D1DatabaseTarget,
): Promise<unknown> {
  return client.delete(getDatabasePath(target));
}

export function getD1Bookmark(
  client: ProviderClient,
  target: D1DatabaseTarget,
): Promise<{ bookmark?: string | null }> {
  return client.get(`${getDatabasePath(target)}/time_travel/bookmark`);
}

export function restoreD1Database(
  client: ProviderClient,
  target: D1DatabaseTarget,
  restorePoint: D1RestorePoint,
): Promise<D1RestoreResult> {
  return client.post(`${getDatabasePath(target)}/time_travel/restore`, undefined, restorePoint);
}
