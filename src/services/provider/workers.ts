import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface LogSettings {
  enabled?: boolean;
  head_sampling_rate?: number | null;
}

export interface WorkerScript {
  id: string;
  name: string;
  created_on?: string | null;
  deployed_on?: string | null;
  logpush?: boolean;
  observability?: (LogSettings & { logs?: LogSettings | null }) | null;
  subdomain?: {
    enabled?: boolean;
    previews_enabled?: boolean;
    url?: string;
    preview_url_suffix?: string;
  } | null;
  tags?: string[] | null;
  tail_consumers?: { name: string }[] | null;
  references?: {
    domains?: { hostname: string }[] | null;
    queues?: { queue_name: string }[] | null;
    workers?: { name: string }[] | null;
    durable_objects?: { worker_name: string; namespace_name: string }[] | null;
    dispatch_namespace_outbounds?: { worker_name: string }[] | null;
  } | null;
}

export interface WorkerTarget {
  accountId: string;
  workerName: string;
}

export function getWorkersPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/workers/workers`;
}

export function getWorkerPath(target: WorkerTarget): string {
  return getWorkersPath(target) + encodePath`/${target.workerName}`;
}

/** Operations under this path accept a Worker's name, but not its id. */
export function getScriptPath({ accountId, workerName }: WorkerTarget): string {
  return encodePath`/accounts/${accountId}/workers/scripts/${workerName}`;
}

export function listWorkers(
  client: ProviderClient,
  account: { accountId: string },
  options?: ListOptions<WorkerScript>,
): Promise<WorkerScript[]> {
  return listAllPages(client, getWorkersPath(account), { ...options, pageSize: 100 });
}

export function getWorker(client: ProviderClient, target: WorkerTarget): Promise<WorkerScript> {
  return client.get(getWorkerPath(target));
}

// PATCH is documented as partial, but its schema requires these six fields.
export function updateWorker(
  client: ProviderClient,
  target: WorkerTarget,
  worker: WorkerScript,
): Promise<WorkerScript> {
  const { url, preview_url_suffix, ...subdomain } = worker.subdomain ?? {};
  return client.patch(getWorkerPath(target), {
    name: worker.name,
    logpush: worker.logpush ?? false,
    observability: worker.observability ?? {},
    subdomain,
    tags: worker.tags ?? [],
    tail_consumers: worker.tail_consumers ?? [],
  });
}

// `force` is never sent: it breaks dependent Workers and deletes the Durable Objects they use.
export function deleteWorker(client: ProviderClient, target: WorkerTarget): Promise<unknown> {
  return client.delete(getWorkerPath(target));
}
