import { listWorkerSecrets, type WorkerSecret } from '../../../services/provider/workerSecrets';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import type { WorkerScope } from '../shared/workerQueries';

export const workerSecretsQuery = defineProviderQuery<WorkerScope, WorkerSecret[]>({
  name: 'workerSecrets',
  permission: 'workersScripts.read',
  fetch: listWorkerSecrets,
});
