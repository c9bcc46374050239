import type { AccountScope } from '../../../core/scope/providerScope';
import { useListFilter } from '../../../hooks';
import type { CursorPage } from '../../../services/provider/cursorPage';
import {
  DEFAULT_JURISDICTION,
  getR2Bucket,
  getR2ManagedDomain,
  listR2Buckets,
  listR2CustomDomains,
  listR2Objects,
  type R2Bucket,
  type R2BucketTarget,
  type R2Domain,
  type R2JurisdictionTarget,
  type R2Object,
} from '../../../services/provider/r2Buckets';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

type JurisdictionScope = AccountScope & R2JurisdictionTarget;

export type BucketScope = AccountScope & R2BucketTarget;

export const r2BucketsQuery = defineProviderQuery<JurisdictionScope, R2Bucket[]>({
  name: 'r2Buckets',
  permission: 'workersR2.read',
  fetch: listR2Buckets,
});

// An account can be refused a jurisdiction, which says nothing about the token's permission.
export const r2RestrictedBucketsQuery = defineProviderQuery<JurisdictionScope, R2Bucket[]>({
  name: 'r2RestrictedBuckets',
  permission: null,
  fetch: listR2Buckets,
});

export const r2BucketQuery = defineProviderQuery<BucketScope, R2Bucket>({
  name: 'r2Bucket',
  permission: 'workersR2.read',
  fetch: getR2Bucket,
});

export const r2ManagedDomainQuery = defineProviderQuery<BucketScope, R2Domain>({
  name: 'r2ManagedDomain',
  permission: 'workersR2.read',
  fetch: getR2ManagedDomain,
});

export const r2CustomDomainsQuery = defineProviderQuery<BucketScope, R2Domain[]>({
  name: 'r2CustomDomains',
  permission: 'workersR2.read',
  fetch: listR2CustomDomains,
});

export const r2ObjectsQuery = defineProviderQuery<
  BucketScope & { prefix: string; cursor?: string },
  CursorPage<R2Object>
>({
  name: 'r2Objects',
  permission: 'workersR2.read',
  fetch: listR2Objects,
  structuralSharing: false,
});

/** The jurisdiction whose buckets the list shows. */
export function useListedJurisdiction({
  accountId,
}: AccountScope): [string, (jurisdiction: string) => void] {
  return useListFilter(`r2Jurisdiction/${accountId}`, DEFAULT_JURISDICTION);
}
