import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listTunnelConnectors,
  listTunnels,
  type Tunnel,
  type TunnelConnector,
} from '../../../services/provider/tunnels';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export interface TunnelScope extends AccountScope {
  tunnelId: string;
}

export const tunnelsQuery = defineProviderQuery<AccountScope, Tunnel[]>({
  name: 'tunnels',
  permission: 'tunnel.read',
  fetch: (client, { accountId }, options) => listTunnels(client, accountId, options),
});

export const tunnelConnectorsQuery = defineProviderQuery<TunnelScope, TunnelConnector[]>({
  name: 'tunnelConnectors',
  permission: 'tunnel.read',
  fetch: (client, { accountId, tunnelId }) => listTunnelConnectors(client, accountId, tunnelId),
});
