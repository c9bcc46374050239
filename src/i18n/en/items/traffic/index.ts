import { loadBalancerPools } from './loadBalancerPools';
import { waitingRooms } from './waitingRooms';

export const trafficNamespaces = { loadBalancerPools, waitingRooms };
