import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { isLive, sendFilteredPage } from './softDeletion';
import {
  tunnelRoutes,
  tunnels,
  virtualNetworks,
  type TunnelRoute,
  type VirtualNetwork,
} from './tunnelFixtures';

const ROUTES_PATH = '/accounts/:accountId/teamnet/routes';
const ROUTE_PATH = `${ROUTES_PATH}/:routeId`;
const NETWORKS_PATH = '/accounts/:accountId/teamnet/virtual_networks';
const NETWORK_PATH = `${NETWORKS_PATH}/:networkId`;

const routeSchema = z.object({
  network: z.union([z.cidrv4(), z.cidrv6()]),
  tunnel_id: z.uuid(),
  virtual_network_id: z.uuid().optional(),
  comment: z.string().max(100).optional(),
});
const networkSchema = z.object({
  name: z.string().min(1).max(256),
  comment: z.string().max(256).optional(),
  is_default_network: z.boolean().optional(),
});

const requireRead = requirePermission('Cloudflare One Networks Read', 'Cloudflare Tunnel Read');
const requireWrite = requirePermission('Cloudflare One Networks Write', 'Cloudflare Tunnel Write');

function validateRoute(context: ProviderContext, route: TunnelRoute): void {
  requireItem(tunnels.list(context).filter(isLive), route.tunnel_id);
  const otherRoutes = tunnelRoutes
    .list(context)
    .filter(other => isLive(other) && other.id !== route.id);
  if (
    otherRoutes.some(
      other =>
        other.network === route.network && other.virtual_network_id === route.virtual_network_id,
    )
  ) {
    throw new ApiError(409, {
      code: 1014,
      message: 'You already have a route defined for this exact IP subnet',
    });
  }
}

/** Rejects a duplicate name, and leaves at most one default network. */
function reconcileNetworks(context: ProviderContext, network: VirtualNetwork): void {
  const otherNetworks = virtualNetworks
    .list(context)
    .filter(other => isLive(other) && other.id !== network.id);
  if (otherNetworks.some(({ name }) => name === network.name)) {
    throw new ApiError(409, {
      code: 1015,
      message: 'You already have a virtual network with this name',
    });
  }
  for (const other of otherNetworks) {
    other.is_default_network &&= !network.is_default_network;
  }
}

export const privateNetworkRoutes = createRouteApp();

privateNetworkRoutes.get(ROUTES_PATH, requireRead, context => {
  const namedRoutes = tunnelRoutes.list(context).map(route => ({
    ...route,
    tun_type: 'cfd_tunnel',
    tunnel_name: tunnels.list(context).find(({ id }) => id === route.tunnel_id)?.name,
    virtual_network_name: virtualNetworks
      .list(context)
      .find(({ id }) => id === route.virtual_network_id)?.name,
  }));
  return sendFilteredPage(context, namedRoutes);
});

privateNetworkRoutes.get(ROUTE_PATH, requireRead, context =>
  sendResult(context, tunnelRoutes.require(context)),
);

privateNetworkRoutes.post(ROUTES_PATH, requireWrite, async context => {
  const route = {
    id: generateUuid(context.var.state),
    created_at: getTimestamp(),
    comment: '',
    virtual_network_id: virtualNetworks.list(context).find(network => network.is_default_network)
      ?.id,
    ...(await parseBody(context, routeSchema)),
  };
  validateRoute(context, route);
  tunnelRoutes.list(context).push(route);
  return sendResult(context, route);
});

privateNetworkRoutes.patch(ROUTE_PATH, requireWrite, async context => {
  const fields = await parseBody(context, routeSchema.partial());
  const route = tunnelRoutes.require(context);
  validateRoute(context, { ...route, ...fields });
  return sendResult(context, Object.assign(route, fields));
});

privateNetworkRoutes.delete(ROUTE_PATH, requireWrite, context =>
  sendResult(context, Object.assign(tunnelRoutes.require(context), { deleted_at: getTimestamp() })),
);

privateNetworkRoutes.get(NETWORKS_PATH, requireRead, context =>
  sendFilteredPage(context, virtualNetworks.list(context)),
);

privateNetworkRoutes.get(NETWORK_PATH, requireRead, context =>
  sendResult(context, virtualNetworks.require(context)),
);

privateNetworkRoutes.post(NETWORKS_PATH, requireWrite, async context => {
  const network = {
    id: generateUuid(context.var.state),
    created_at: getTimestamp(),
    comment: '',
    is_default_network: false,
    ...(await parseBody(context, networkSchema)),
  };
  reconcileNetworks(context, network);
  virtualNetworks.list(context).push(network);
  return sendResult(context, network);
});

privateNetworkRoutes.patch(NETWORK_PATH, requireWrite, async context => {
  const fields = await parseBody(context, networkSchema.partial());
  const network = virtualNetworks.require(context);
  reconcileNetworks(context, { ...network, ...fields });
  return sendResult(context, Object.assign(network, fields));
});

privateNetworkRoutes.delete(NETWORK_PATH, requireWrite, context => {
  const network = virtualNetworks.require(context);
  const hasRoutes = tunnelRoutes
    .list(context)
    .some(route => isLive(route) && route.virtual_network_id === network.id);
  if (network.is_default_network || hasRoutes) {
    throw new ApiError(400, {
      code: 1016,
      message: 'Cannot delete a virtual network that is the default or has routes',
    });
  }
  return sendResult(context, Object.assign(network, { deleted_at: getTimestamp() }));
});
