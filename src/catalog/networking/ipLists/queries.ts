import type { AccountScope } from '../../../core/scope/providerScope';
import { listIpLists, type IpList } from '../../../services/provider/ipLists';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const ipListsQuery = defineProviderQuery<AccountScope, IpList[]>({
  name: 'ipLists',
  permission: 'filterLists.read',
  fetch: (client, { accountId }) => listIpLists(client, accountId),
});
