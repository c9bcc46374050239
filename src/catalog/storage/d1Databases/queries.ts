import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getD1Bookmark,
  getD1Database,
  listD1Databases,
  type D1Database,
  type D1DatabaseTarget,
} from '../../../services/provider/d1Databases';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

type DatabaseScope = AccountScope & D1DatabaseTarget;

export const d1DatabasesQuery = defineProviderQuery<AccountScope, D1Database[]>({
  name: 'd1Databases',
  permission: 'd1.read',
  fetch: listD1Databases,
});

export const d1DatabaseQuery = defineProviderQuery<DatabaseScope, D1Database>({
  name: 'd1Database',
  permission: 'd1.read',
  fetch: getD1Database,
});

// Every write moves the bookmark, so a cached one is never current.
export const d1BookmarkQuery = defineProviderQuery<DatabaseScope, { bookmark?: string | null }>({
  name: 'd1Bookmark',
  permission: 'd1.read',
  fetch: getD1Bookmark,
  staleAfterSeconds: 1,
});
