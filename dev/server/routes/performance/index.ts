import type { RouteApp } from '../../http/context';

export const performanceRouteApps: RouteApp[] = [];
