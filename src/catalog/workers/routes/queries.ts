import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  getWorkerRoute,
  listWorkerRoutes,
  type WorkerRoute,
} from '../../../services/provider/workerRoutes';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const workerRoutesQuery = defineProviderQuery<ZoneScope, WorkerRoute[]>({
  name: 'workerRoutes',
  permission: 'workersRoutes.read',
  fetch: listWorkerRoutes,
});

export const workerRouteQuery = defineProviderQuery<ZoneScope & { routeId: string }, WorkerRoute>({
  name: 'workerRoute',
  permission: 'workersRoutes.read',
  fetch: getWorkerRoute,
});
