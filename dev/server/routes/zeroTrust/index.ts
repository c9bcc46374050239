import type { RouteApp } from '../../http/context';

export const zeroTrustRouteApps: RouteApp[] = [];
