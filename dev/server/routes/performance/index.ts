import type { RouteApp } from '../../http/context';
import { healthCheckRoutes } from './healthChecks';
import { speedTestRoutes } from './speedTests';
import { tieredCacheRoutes } from './tieredCache';

export const performanceRouteApps: RouteApp[] = [
  healthCheckRoutes,
  speedTestRoutes,
  tieredCacheRoutes,
];
