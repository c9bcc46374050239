import type { RouteApp } from '../../http/context';

export const networkingRouteApps: RouteApp[] = [];
