import { ipLists } from './ipLists';
import { networkSettings } from './networkSettings';
import { tunnelHostnames } from './tunnelHostnames';
import { tunnelRoutes } from './tunnelRoutes';
import { tunnels } from './tunnels';
import { virtualNetworks } from './virtualNetworks';

export const networkingNamespaces = {
  tunnels,
  tunnelHostnames,
  tunnelRoutes,
  virtualNetworks,
  ipLists,
  networkSettings,
};
