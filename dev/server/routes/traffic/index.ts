import type { RouteApp } from '../../http/context';
import { poolRoutes } from './pools';
import { waitingRoomRoutes } from './waitingRooms';

export const trafficRouteApps: RouteApp[] = [poolRoutes, waitingRoomRoutes];
