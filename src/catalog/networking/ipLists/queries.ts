import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listIpListItems,
  listIpLists,
  type IpList,
  type IpListItem,
} from '../../../services/provider/ipLists';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const ipListsQuery = defineProviderQuery<AccountScope, IpList[]>({
  name: 'ipLists',
  permission: 'filterLists.read',
  fetch: (client, { accountId }) => listIpLists(client, accountId),
});

export const ipListItemsQuery = defineProviderQuery<
  AccountScope & { listId: string },
  IpListItem[]
>({
  name: 'ipListItems',
  permission: 'filterLists.read',
  structuralSharing: false,
  fetch: (client, { accountId, listId }, options) =>
    listIpListItems(client, accountId, listId, options),
});
