import {
  listWorkerSchedules,
  type WorkerSchedule,
} from '../../../services/provider/workerSchedules';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import type { WorkerScope } from '../shared/workerQueries';

export const workerSchedulesQuery = defineProviderQuery<WorkerScope, WorkerSchedule[]>({
  name: 'workerSchedules',
  permission: 'workersScripts.read',
  fetch: listWorkerSchedules,
});
