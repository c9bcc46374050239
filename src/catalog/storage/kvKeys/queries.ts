import type { AccountScope } from '../../../core/scope/providerScope';
import type { CursorPage } from '../../../services/provider/cursorPage';
import {
  getKvEntry,
  listKvKeys,
  type KvEntry,
  type KvKey,
  type KvKeyTarget,
} from '../../../services/provider/kvKeys';
import type { KvNamespaceTarget } from '../../../services/provider/kvNamespaces';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const kvKeysQuery = defineProviderQuery<
  AccountScope & KvNamespaceTarget & { prefix: string; cursor?: string },
  CursorPage<KvKey>
>({ name: 'kvKeys', permission: 'workersKv.read', fetch: listKvKeys, structuralSharing: false });

export const kvEntryQuery = defineProviderQuery<AccountScope & KvKeyTarget, KvEntry>({
  name: 'kvEntry',
  permission: 'workersKv.read',
  fetch: getKvEntry,
});
