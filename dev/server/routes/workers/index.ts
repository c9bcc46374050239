import type { RouteApp } from '../../http/context';

export const workersRouteApps: RouteApp[] = [];
