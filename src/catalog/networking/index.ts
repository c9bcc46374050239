import type { WorkspaceItem } from '../shared';
import { ipListsItem } from './ipLists';
import { networkSettingsItem } from './networkSettings';
import { tunnelHostnamesItem } from './tunnelHostnames';
import { tunnelRoutesItem } from './tunnelRoutes';
import { tunnelsItem } from './tunnels';
import { virtualNetworksItem } from './virtualNetworks';

export const networkingItems: WorkspaceItem[] = [
  tunnelsItem,
  tunnelHostnamesItem,
  tunnelRoutesItem,
  virtualNetworksItem,
  ipListsItem,
  networkSettingsItem,
];
