import type { Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import type { TunnelRoute, VirtualNetwork } from '../../../services/provider/privateNetworks';

const t = getTranslator('virtualNetworks');

export function describeNetworkStatus(network: VirtualNetwork): Status | undefined {
  return network.is_default_network ? { label: t('default'), tone: 'accent' } : undefined;
}

export function filterNetworkRoutes(
  routes: readonly TunnelRoute[],
  networkId: string,
): TunnelRoute[] {
  return routes.filter(route => route.virtual_network_id === networkId);
}

export function formatRouteCount(
  routes: readonly TunnelRoute[] | undefined,
  networkId: string,
): string | undefined {
  return routes && t('routeCount', { count: filterNetworkRoutes(routes, networkId).length });
}
