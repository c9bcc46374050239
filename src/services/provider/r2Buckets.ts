import { encodePath, type ListOptions, type ProviderClient } from './client';
import type { Envelope, ResultInfo } from './client/providerClient';
import type { ProviderRequest } from './client/transport';
import { skipEmptyPages, type CursorPage } from './cursorPage';

export const DEFAULT_JURISDICTION = 'default';

const PAGE_SIZE = 1000;

export interface R2Bucket {
  name: string;
  creation_date?: string | null;
  location?: string | null;
  storage_class?: string | null;
}

export interface R2BucketInput {
  name: string;
  locationHint?: string;
  storageClass: string;
}

export interface R2Object {
  key: string;
  /** `key` is the common prefix of other objects. */
  isPrefix?: boolean;
  size?: number | null;
  etag?: string | null;
  last_modified?: string | null;
  storage_class?: string | null;
  http_metadata?: { contentType?: string; cacheControl?: string } | null;
}

export interface R2Domain {
  domain: string;
  enabled: boolean;
  /** Custom domains only. */
  status?: { ownership?: string; ssl?: string } | null;
}

export interface R2JurisdictionTarget {
  accountId: string;
  jurisdiction: string;
}

export interface R2BucketTarget extends R2JurisdictionTarget {
  bucketName: string;
}

export function getR2BucketsPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/r2/buckets`;
}

/** Returns the path and the headers. Without its header, a jurisdiction's buckets do not exist. */
function buildRequestTarget(
  target: R2JurisdictionTarget & { bucketName?: string },
  subpath = '',
): Pick<ProviderRequest, 'path' | 'headers'> {
  const { jurisdiction, bucketName } = target;
  return {
    path:
      getR2BucketsPath(target) +
      (bucketName === undefined ? '' : encodePath`/${bucketName}`) +
      subpath,
    headers:
      jurisdiction === DEFAULT_JURISDICTION ? undefined : { 'cf-r2-jurisdiction': jurisdiction },
  };
}

export async function listR2Buckets(
  client: ProviderClient,
  target: R2JurisdictionTarget,
  { onProgress }: ListOptions<R2Bucket> = {},
): Promise<R2Bucket[]> {
  let buckets: R2Bucket[] = [];
  let cursor: string | undefined;
  do {
    const page: Envelope<{ buckets?: R2Bucket[] | null }> = await client.request({
      method: 'GET',
      ...buildRequestTarget(target),
      query: { per_page: PAGE_SIZE, cursor },
    });
    buckets = buckets.concat(page.result.buckets ?? []);
    cursor = page.result_info?.cursor || undefined;
    if (cursor !== undefined) {
      onProgress?.(buckets);
    }
  } while (cursor !== undefined);
  return buckets;
}

export async function getR2Bucket(
  client: ProviderClient,
  target: R2BucketTarget,
): Promise<R2Bucket> {
  return (await client.request<R2Bucket>({ method: 'GET', ...buildRequestTarget(target) })).result;
}

export function createR2Bucket(
  client: ProviderClient,
  target: R2JurisdictionTarget,
  input: R2BucketInput,
): Promise<unknown> {
  return client.request({ method: 'POST', ...buildRequestTarget(target), body: input });
}

export function deleteR2Bucket(client: ProviderClient, target: R2BucketTarget): Promise<unknown> {
  return client.request({ method: 'DELETE', ...buildRequestTarget(target) });
}

/** Lists one level below `prefix`. Deeper objects are grouped under their common prefix. */
export function listR2Objects(
  client: ProviderClient,
  target: R2BucketTarget & { prefix: string; cursor?: string },
): Promise<CursorPage<R2Object>> {
  return skipEmptyPages<R2Object>(async cursor => {
    const page = await client.request<R2Object[] | null>({
      method: 'GET',
      ...buildRequestTarget(target, '/objects'),
      query: { per_page: PAGE_SIZE, delimiter: '/', prefix: target.prefix || undefined, cursor },
    });
    const info: ResultInfo & { delimited?: string[] | null; is_truncated?: boolean } =
      page.result_info ?? {};
    const prefixes = (info.delimited ?? []).map(key => ({ key, isPrefix: true }));
    // Custom metadata is dropped, because a row's data becomes a route parameter.
    const objects = (page.result ?? []).map(
      ({ key, size, etag, last_modified, storage_class, http_metadata }) => ({
        key,
        size,
        etag,
        last_modified,
        storage_class,
        http_metadata,
      }),
    );
    return {
      items: [...prefixes, ...objects],
      nextCursor: info.is_truncated === false ? undefined : info.cursor || undefined,
    };
  }, target.cursor);
}

export async function getR2ManagedDomain(
  client: ProviderClient,
  target: R2BucketTarget,
): Promise<R2Domain> {
  return (
    await client.request<R2Domain>({
      method: 'GET',
      ...buildRequestTarget(target, '/domains/managed'),
    })
  ).result;
}

export function setR2PublicAccess(
  client: ProviderClient,
  target: R2BucketTarget,
  enabled: boolean,
): Promise<unknown> {
  return client.request({
    method: 'PUT',
    ...buildRequestTarget(target, '/domains/managed'),
    body: { enabled },
  });
}

export async function listR2CustomDomains(
  client: ProviderClient,
  target: R2BucketTarget,
): Promise<R2Domain[]> {
  const { result } = await client.request<{ domains?: R2Domain[] | null }>({
    method: 'GET',
    ...buildRequestTarget(target, '/domains/custom'),
  });
  return result.domains ?? [];
}
