import type { RouteApp } from '../../http/context';

export const storageRouteApps: RouteApp[] = [];
