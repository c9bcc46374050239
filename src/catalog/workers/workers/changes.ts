import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  deleteWorker,
  getWorker,
  updateWorker,
  type WorkerTarget,
} from '../../../services/provider/workers';
import type { Change } from '../../../store/changes/change';
import { workerQuery, workersQuery } from '../shared/workerQueries';
import { applyFormValues, toFormValues, type WorkerFormValues } from './formValues';

const t = getTranslator('workers');

export function buildWorkerUpdate(
  target: WorkerTarget,
  mergeRemoteValues: MergeRemoteValues<WorkerFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name: target.workerName }),
    invalidates: [workersQuery, workerQuery],
    async sendRequest(client) {
      const worker = await getWorker(client, target);
      return updateWorker(
        client,
        target,
        applyFormValues(worker, mergeRemoteValues(toFormValues(worker))),
      );
    },
  };
}

export function buildWorkerDeletion(scope: AccountScope, workerName: string): Change {
  return {
    scope,
    permission: 'workersScripts.edit',
    summary: t('activity.delete', { name: workerName }),
    invalidates: [workersQuery],
    sendRequest: client => deleteWorker(client, { ...scope, workerName }),
  };
}
