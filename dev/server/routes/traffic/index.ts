import type { RouteApp } from '../../http/context';

export const trafficRouteApps: RouteApp[] = [];
