import type { Status } from '../../../components';
import { countAddresses, parseAddressOrRange } from '../../../core/network/cidr';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { TunnelRoute } from '../../../services/provider/privateNetworks';
import type { Tunnel } from '../../../services/provider/tunnels';
import { isConnected } from '../tunnels/presentation';

const t = getTranslator('tunnelRoutes');

export function getRouteNames(route: TunnelRoute): { network: string; tunnelName: string } {
  return { network: route.network, tunnelName: route.tunnel_name || t('unknownTunnel') };
}

/** Undefined when the route's tunnel is not among `tunnels`, as for other connector types. */
export function describeRouteStatus(
  route: TunnelRoute,
  tunnels: readonly Tunnel[] | undefined,
): Status | undefined {
  const tunnel = tunnels?.find(({ id }) => id === route.tunnel_id);
  if (tunnel === undefined) {
    return undefined;
  }
  return isConnected(tunnel)
    ? { label: t('statuses.connected'), tone: 'success' }
    : { label: t('statuses.unreachable'), tone: 'danger' };
}

/** Undefined for IPv6, whose counts are too large to be useful. */
export function formatAddressCount(network: string): string | undefined {
  const range = parseAddressOrRange(network);
  if (range?.version !== 4) {
    return undefined;
  }
  const count = countAddresses(range);
  return t('addresses.count', { count, formattedCount: formatNumber(count) });
}
