import type { RouteApp } from '../../http/context';
import { d1Routes } from './d1';
import { hyperdriveRoutes } from './hyperdrive';
import { kvRoutes } from './kv';
import { queueRoutes } from './queues';
import { r2Routes } from './r2';

export const storageRouteApps: RouteApp[] = [
  kvRoutes,
  r2Routes,
  d1Routes,
  queueRoutes,
  hyperdriveRoutes,
];
