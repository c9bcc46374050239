import type { AccountScope } from '../../../core/scope/providerScope';
import { listServiceTokens, type ServiceToken } from '../../../services/provider/serviceTokens';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const serviceTokensQuery = defineProviderQuery<AccountScope, ServiceToken[]>({
  name: 'serviceTokens',
  permission: 'accessServiceTokens.read',
  fetch: (client, { accountId }, options) => listServiceTokens(client, accountId, options),
});
