import type { WorkspaceItem } from '../shared';
import { loadBalancerPoolsItem } from './loadBalancerPools';
import { waitingRoomsItem } from './waitingRooms';

export const trafficItems: WorkspaceItem[] = [loadBalancerPoolsItem, waitingRoomsItem];
