import { encodePath, type ProviderClient } from './client';
import { getNumberedPage, type CursorPage } from './cursorPage';
import { getScriptPath, getWorkerPath, type WorkerTarget } from './workers';

interface AuthoredResource {
  id: string;
  created_on?: string | null;
  author_email?: string | null;
  annotations?: Partial<Record<'workers/message' | 'workers/triggered_by', string>> | null;
}

export interface WorkerDeployment extends AuthoredResource {
  source?: string | null;
  versions?: { version_id: string; percentage: number }[] | null;
}

export interface WorkerVersion extends AuthoredResource {
  number: number;
  migration_tag?: string | null;
}

interface WorkerRollback {
  versionId: string;
  message: string;
  /** Deploys the version although secrets have changed since. */
  isForced: boolean;
}

function getDeploymentsPath(target: WorkerTarget): string {
  return `${getScriptPath(target)}/deployments`;
}

/** Newest first: the first deployment of the first page is the active one. */
export async function listWorkerDeployments(
  client: ProviderClient,
  target: WorkerTarget & { cursor?: string },
): Promise<CursorPage<WorkerDeployment>> {
  const { result, nextCursor } = await getNumberedPage<{ deployments?: WorkerDeployment[] | null }>(
    client,
    getDeploymentsPath(target),
    { cursor: target.cursor, per_page: 100 },
  );
  return { items: result.deployments ?? [], nextCursor };
}

export function getWorkerDeployment(
  client: ProviderClient,
  target: WorkerTarget & { deploymentId: string },
): Promise<WorkerDeployment> {
  return client.get(getDeploymentsPath(target) + encodePath`/${target.deploymentId}`);
}

/** Returns the latest 100 versions, which alone can be deployed, without their variables. */
export async function listWorkerVersions(
  client: ProviderClient,
  target: WorkerTarget,
): Promise<WorkerVersion[]> {
  const versions = await client.get<WorkerVersion[]>(`${getWorkerPath(target)}/versions`, {
    per_page: 100,
  });
  return versions.map(({ id, number, created_on, annotations, migration_tag }) => ({
    id,
    number,
    created_on,
    annotations,
    migration_tag,
  }));
}

export function rollBackWorker(
  client: ProviderClient,
  target: WorkerTarget,
  { versionId, message, isForced }: WorkerRollback,
): Promise<WorkerDeployment> {
  const body = {
    strategy: 'percentage',
    versions: [{ version_id: versionId, percentage: 100 }],
    annotations: message === '' ? undefined : { 'workers/message': message },
  };
  return client.post(getDeploymentsPath(target), body, { force: isForced || undefined });
}
