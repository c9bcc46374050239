import type { RouteApp } from '../../http/context';

export const accountRouteApps: RouteApp[] = [];
