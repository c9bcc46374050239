import type { AccountScope } from '../../../core/scope/providerScope';
import {
  getWorker,
  getWorkersPath,
  listWorkers,
  type WorkerScript,
  type WorkerTarget,
} from '../../../services/provider/workers';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export type WorkerScope = AccountScope & WorkerTarget;

export interface WorkerPageProps {
  scope: AccountScope;
  workerName: string;
}

/** The permissions and the probe of every item that starts with the list of Workers. */
export const WORKER_ITEM_BASE = {
  type: 'account',
  category: 'workers',
  kind: 'view',
  requiredPermission: 'workersScripts.read',
  otherPermissions: ['workersScripts.edit'],
  getProbePath: getWorkersPath,
} as const;

export const workersQuery = defineProviderQuery<AccountScope, WorkerScript[]>({
  name: 'workers',
  permission: 'workersScripts.read',
  fetch: listWorkers,
});

export const workerQuery = defineProviderQuery<WorkerScope, WorkerScript>({
  name: 'worker',
  permission: 'workersScripts.read',
  fetch: getWorker,
});
