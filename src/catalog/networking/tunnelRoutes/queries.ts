import type { AccountScope } from '../../../core/scope/providerScope';
import { listTunnelRoutes, type TunnelRoute } from '../../../services/provider/privateNetworks';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const tunnelRoutesQuery = defineProviderQuery<AccountScope, TunnelRoute[]>({
  name: 'tunnelRoutes',
  permission: 'networks.read',
  fetch: (client, { accountId }, options) => listTunnelRoutes(client, accountId, options),
});
