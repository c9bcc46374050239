import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listVirtualNetworks,
  type VirtualNetwork,
} from '../../../services/provider/privateNetworks';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const virtualNetworksQuery = defineProviderQuery<AccountScope, VirtualNetwork[]>({
  name: 'virtualNetworks',
  permission: 'networks.read',
  fetch: (client, { accountId }, options) => listVirtualNetworks(client, accountId, options),
});
