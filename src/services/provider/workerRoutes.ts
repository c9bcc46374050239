import { encodePath, type ProviderClient } from './client';

export interface WorkerRouteInput {
  pattern: string;
  /** Without it, no Worker runs on `pattern`. */
  script?: string | null;
}

export interface WorkerRoute extends WorkerRouteInput {
  id: string;
}

interface RouteTarget {
  zoneId: string;
  routeId: string;
}

export function getWorkerRoutesPath({ zoneId }: { zoneId: string }): string {
  return encodePath`/zones/${zoneId}/workers/routes`;
}

function getRoutePath(target: RouteTarget): string {
  return getWorkerRoutesPath(target) + encodePath`/${target.routeId}`;
}

export function listWorkerRoutes(
  client: ProviderClient,
  zone: { zoneId: string },
): Promise<WorkerRoute[]> {
  return client.get(getWorkerRoutesPath(zone));
}

export function getWorkerRoute(client: ProviderClient, target: RouteTarget): Promise<WorkerRoute> {
  return client.get(getRoutePath(target));
}

function toRequestBody({
  id,
  script,
  ...fields
}: WorkerRouteInput & { id?: string }): WorkerRouteInput {
  return { ...fields, script: script || undefined };
}

export function createWorkerRoute(
  client: ProviderClient,
  zone: { zoneId: string },
  route: WorkerRouteInput,
): Promise<WorkerRoute> {
  return client.post(getWorkerRoutesPath(zone), toRequestBody(route));
}

export function replaceWorkerRoute(
  client: ProviderClient,
  target: RouteTarget,
  route: WorkerRouteInput,
): Promise<WorkerRoute> {
  return client.put(getRoutePath(target), toRequestBody(route));
}

export function deleteWorkerRoute(client: ProviderClient, target: RouteTarget): Promise<unknown> {
  return client.delete(getRoutePath(target));
}
