import type { RouteApp } from '../../http/context';

export const domainRouteApps: RouteApp[] = [];
