import type { RouteApp } from '../../http/context';
import { pagesRoutes } from './pages';
import { workerScriptRoutes } from './workers';
import { zoneWorkerRouteRoutes } from './zoneRoutes';

export const workersRouteApps: RouteApp[] = [
  workerScriptRoutes,
  zoneWorkerRouteRoutes,
  pagesRoutes,
];
