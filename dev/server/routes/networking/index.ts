import type { RouteApp } from '../../http/context';
import { privateNetworkRoutes } from './privateNetworks';
import { ruleListRoutes } from './ruleLists';
import { cloudflaredTunnelRoutes } from './tunnels';

export const networkingRouteApps: RouteApp[] = [
  cloudflaredTunnelRoutes,
  privateNetworkRoutes,
  ruleListRoutes,
];
