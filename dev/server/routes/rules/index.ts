import type { RouteApp } from '../../http/context';

export const rulesRouteApps: RouteApp[] = [];
