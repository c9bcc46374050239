import { ProviderRequestError } from '../../core/errors/providerError';
import type { IpListEntry } from '../../core/ipList/parseIpList';
import type { Clock } from '../appServices';
import { encodePath, listAllByCursor, type ListOptions, type ProviderClient } from './client';
import { pollOperation } from './pollOperation';

export interface IpList {
  id: string;
  /** Rule expressions refer to the list as `$name`. */
  name: string;
  kind: string;
  description?: string | null;
  num_items?: number | null;
  num_referencing_filters?: number | null;
  created_on?: string | null;
  modified_on?: string | null;
}

export interface IpListItem {
  id: string;
  ip: string;
  comment?: string | null;
  created_on?: string | null;
}

interface StartedOperation {
  operation_id: string;
}

export interface PollingOptions {
  clock: Clock;
  /** Receives the status of an unfinished operation, and `null` when polling ends. */
  onStatusChange?: (status: 'pending' | 'running' | null) => void;
}

const POLLING_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 60;

function getListsPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/rules/lists`;
}

function getListPath(accountId: string, listId: string): string {
  return getListsPath(accountId) + encodePath`/${listId}`;
}

// The API also returns redirect, hostname and ASN lists, and has no filter for `kind`.
export async function listIpLists(client: ProviderClient, accountId: string): Promise<IpList[]> {
  const lists = await client.get<IpList[] | null>(getListsPath(accountId));
  return (lists ?? []).filter(list => list.kind === 'ip');
}

export function getIpList(
  client: ProviderClient,
  accountId: string,
  listId: string,
): Promise<IpList> {
  return client.get(getListPath(accountId, listId));
}

export function createIpList(
  client: ProviderClient,
  accountId: string,
  { name, description }: Pick<IpList, 'name' | 'description'>,
): Promise<IpList> {
  return client.post(getListsPath(accountId), { kind: 'ip', name, description });
}

export function updateIpListDescription(
  client: ProviderClient,
  accountId: string,
  listId: string,
  description: string,
): Promise<IpList> {
  return client.put(getListPath(accountId, listId), { description });
}

export function deleteIpList(
  client: ProviderClient,
  accountId: string,
  listId: string,
): Promise<unknown> {
  return client.delete(getListPath(accountId, listId));
}

export function listIpListItems(
  client: ProviderClient,
  accountId: string,
  listId: string,
  options?: ListOptions<IpListItem>,
): Promise<IpListItem[]> {
  return listAllByCursor(client, `${getListPath(accountId, listId)}/items`, {
    ...options,
    query: { per_page: 500 },
  });
}

// POST, because PUT replaces every item of the list.
export function addIpListItems(
  client: ProviderClient,
  accountId: string,
  listId: string,
  entries: readonly IpListEntry[],
): Promise<StartedOperation> {
  return client.post(`${getListPath(accountId, listId)}/items`, entries);
}

export function deleteIpListItems(
  client: ProviderClient,
  accountId: string,
  listId: string,
  items: readonly IpListItem[],
): Promise<StartedOperation> {
  return client.delete(`${getListPath(accountId, listId)}/items`, {
    items: items.map(({ id }) => ({ id })),
  });
}

/** Rejects when the operation fails. It continues remotely after any other error. */
export async function waitForBulkOperation(
  client: ProviderClient,
  accountId: string,
  operation: StartedOperation,
  { clock, onStatusChange }: PollingOptions,
): Promise<void> {
  const path = getListsPath(accountId) + encodePath`/bulk_operations/${operation.operation_id}`;
  onStatusChange?.('pending');
  try {
    const result = await pollOperation(clock, {
      intervalMs: POLLING_INTERVAL_MS,
      maxPollCount: MAX_POLL_COUNT,
      fetchState: () => client.get<{ status: string; error?: string }>(path),
      isFinal: ({ status }) => status === 'completed' || status === 'failed',
      onProgress: ({ status }) => onStatusChange?.(status === 'pending' ? status : 'running'),
    });
    if (result.status === 'failed') {
      throw new ProviderRequestError({ kind: 'rejected', message: result.error });
    }
  } finally {
    onStatusChange?.(null);
  }
}
