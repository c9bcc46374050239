import { catchErrorKinds, ProviderRequestError } from '../../core/errors/providerError';
import { decodeKvValue, type KvValue } from '../../core/kv/kvValue';
import { encodePath, type ProviderClient } from './client';
import { skipEmptyPages, type CursorPage } from './cursorPage';
import { getKvNamespacePath, type KvNamespaceTarget } from './kvNamespaces';
import { encodeMultipartBody } from './multipartBody';

const MIN_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 1000;

export interface KvKey {
  name: string;
  /** Unix seconds. */
  expiration?: number;
}

export interface KvEntry extends KvKey {
  value: KvValue;
  /** JSON, or empty when the key has no metadata. */
  metadataText: string;
}

export interface KvKeyTarget extends KvNamespaceTarget {
  keyName: string;
}

export interface KvExpiry {
  expiration?: number;
  expiration_ttl?: number;
}

function getValuePath(target: KvKeyTarget): string {
  return getKvNamespacePath(target) + encodePath`/values/${target.keyName}`;
}

/** Drops each key's metadata, because a row's data becomes a route parameter. */
export function listKvKeys(
  client: ProviderClient,
  target: KvNamespaceTarget & { prefix: string; cursor?: string; pageSize?: number },
): Promise<CursorPage<KvKey>> {
  return skipEmptyPages(async cursor => {
    const { result, result_info } = await client.request<KvKey[] | null>({
      method: 'GET',
      path: `${getKvNamespacePath(target)}/keys`,
      query: {
        limit: target.pageSize ?? MAX_PAGE_SIZE,
        prefix: target.prefix || undefined,
        cursor,
      },
    });
    return {
      items: (result ?? []).map(({ name, expiration }) => ({
        name,
        expiration: expiration || undefined,
      })),
      nextCursor: result_info?.cursor || undefined,
    };
  }, target.cursor);
}

// Only the list documents the expiration. A key sorts before every other key that it prefixes.
async function getKvKey(client: ProviderClient, target: KvKeyTarget): Promise<KvKey> {
  const { items } = await listKvKeys(client, {
    ...target,
    prefix: target.keyName,
    pageSize: MIN_PAGE_SIZE,
  });
  const key = items.find(({ name }) => name === target.keyName);
  if (key === undefined) {
    throw new ProviderRequestError({ kind: 'notFound' });
  }
  return key;
}

export async function getKvEntry(client: ProviderClient, target: KvKeyTarget): Promise<KvEntry> {
  const metadataPath = getKvNamespacePath(target) + encodePath`/metadata/${target.keyName}`;
  const [key, bytes, metadata = null] = await Promise.all([
    getKvKey(client, target),
    client.getBytes(getValuePath(target)),
    catchErrorKinds(client.get<unknown>(metadataPath), 'notFound'),
  ]);
  return {
    ...key,
    value: decodeKvValue(bytes),
    metadataText: metadata === null ? '' : JSON.stringify(metadata),
  };
}

export async function hasKvKey(client: ProviderClient, target: KvKeyTarget): Promise<boolean> {
  return (await catchErrorKinds(client.getBytes(getValuePath(target)), 'notFound')) !== null;
}

/** Creates the key, or replaces its value, its metadata and its expiration together. */
export function putKvEntry(
  client: ProviderClient,
  target: KvKeyTarget,
  { text, metadataText, expiry }: { text: string; metadataText: string; expiry: KvExpiry },
): Promise<unknown> {
  return client.request({
    method: 'PUT',
    path: getValuePath(target),
    query: { ...expiry },
    ...encodeMultipartBody({ value: text, metadata: metadataText || undefined }),
  });
}

export function deleteKvKey(client: ProviderClient, target: KvKeyTarget): Promise<unknown> {
  return client.delete(getValuePath(target));
}
