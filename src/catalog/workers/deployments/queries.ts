import type { CursorPage } from '../../../services/provider/cursorPage';
import {
  getWorkerDeployment,
  listWorkerDeployments,
  listWorkerVersions,
  type WorkerDeployment,
  type WorkerVersion,
} from '../../../services/provider/workerDeployments';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { workerQuery, workersQuery, type WorkerScope } from '../shared/workerQueries';

export const workerDeploymentsQuery = defineProviderQuery<
  WorkerScope & { cursor?: string },
  CursorPage<WorkerDeployment>
>({ name: 'workerDeployments', permission: 'workersScripts.read', fetch: listWorkerDeployments });

export const workerDeploymentQuery = defineProviderQuery<
  WorkerScope & { deploymentId: string },
  WorkerDeployment
>({ name: 'workerDeployment', permission: 'workersScripts.read', fetch: getWorkerDeployment });

export const workerVersionsQuery = defineProviderQuery<WorkerScope, WorkerVersion[]>({
  name: 'workerVersions',
  permission: 'workersScripts.read',
  fetch: listWorkerVersions,
});

/** The reads that a new deployment outdates. */
export const DEPLOYMENT_QUERIES = [
  workerDeploymentsQuery,
  workerVersionsQuery,
  workersQuery,
  workerQuery,
];
