import {
  catchErrorKinds,
  ProviderRequestError,
  requireResource,
} from '../../core/errors/providerError';
import { parseJsonMembers } from '../../core/kv/jsonMembers';
import { decodeKvValue, type KvValue } from '../../core/kv/kvValue';
import { decodeUtf8 } from '../../core/text/utf8';
import { encodePath, type ProviderClient } from './client';
import { skipEmptyPages, type CursorPage } from './cursorPage';
import { getKvNamespacePath, type KvNamespaceTarget } from './kvNamespaces';
import { encodeMultipartBody } from './multipartBody';

const MIN_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 1000;
// A value can have 25 MiB, and React Native decodes a response from Base64 on the JavaScript thread.
const MAX_DOWNLOAD_BYTE_COUNT = 1_000_000;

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
  return requireResource(items.find(({ name }) => name === target.keyName));
}

async function getKvValue(client: ProviderClient, target: KvKeyTarget): Promise<KvValue> {
  const body = await client.getBytes(getValuePath(target), MAX_DOWNLOAD_BYTE_COUNT);
  return 'byteCount' in body
    ? { format: 'oversized', byteCount: body.byteCount, text: '' }
    : decodeKvValue(body);
}

// Every edit writes the metadata back, so its numbers must not pass through `JSON.parse`.
async function getKvMetadataText(client: ProviderClient, target: KvKeyTarget): Promise<string> {
  const path = getKvNamespacePath(target) + encodePath`/metadata/${target.keyName}`;
  const body = await client.getBytes(path, MAX_DOWNLOAD_BYTE_COUNT);
  const envelope = 'byteCount' in body ? null : parseJsonMembers(decodeUtf8(body) ?? '');
  if (envelope?.get('success') !== 'true') {
    throw new ProviderRequestError({ kind: 'malformedResponse' });
  }
  const metadataText = envelope.get('result') ?? 'null';
  return metadataText === 'null' ? '' : metadataText;
}

export async function getKvEntry(client: ProviderClient, target: KvKeyTarget): Promise<KvEntry> {
  const [key, value, metadataText] = await Promise.all([
    getKvKey(client, target),
    getKvValue(client, target),
    catchErrorKinds(getKvMetadataText(client, target), 'notFound'),
  ]);
  return { ...key, value, metadataText: metadataText ?? '' };
}

export async function hasKvKey(client: ProviderClient, target: KvKeyTarget): Promise<boolean> {
  return (await catchErrorKinds(getKvValue(client, target), 'notFound')) !== null;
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
