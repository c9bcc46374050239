import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getKvNamespace,
  listKvNamespaces,
  type KvNamespace,
  type KvNamespaceTarget,
} from '../../../services/provider/kvNamespaces';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const kvNamespacesQuery = defineProviderQuery<AccountScope, KvNamespace[]>({
  name: 'kvNamespaces',
  permission: 'workersKv.read',
  fetch: listKvNamespaces,
});

export const kvNamespaceQuery = defineProviderQuery<AccountScope & KvNamespaceTarget, KvNamespace>({
  name: 'kvNamespace',
  permission: 'workersKv.read',
  fetch: getKvNamespace,
});
