import { listIngressEntries, type IngressEntry } from '../../../core/tunnel/ingress';
import { getTunnelConfiguration } from '../../../services/provider/tunnels';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import type { TunnelScope } from '../tunnels/queries';

export const tunnelHostnamesQuery = defineProviderQuery<TunnelScope, IngressEntry[]>({
  name: 'tunnelHostnames',
  permission: 'tunnel.read',
  async fetch(client, { accountId, tunnelId }) {
    const { config, version } = await getTunnelConfiguration(client, accountId, tunnelId);
    return listIngressEntries(config?.ingress ?? [], version);
  },
});
