import { diffFieldValues } from '../../../core/change/fieldChanges';
import { ProviderRequestError } from '../../../core/errors/providerError';
import type { AccountScope } from '../../../core/scope/providerScope';
import { parseCron, serializeCron } from '../../../core/workers/cronSchedule';
import { getTranslator } from '../../../i18n';
import type { ProviderClient } from '../../../services/provider/client';
import {
  listWorkerSchedules,
  replaceWorkerSchedules,
} from '../../../services/provider/workerSchedules';
import type { Change } from '../../../store/changes/change';
import { defineUndoHandler } from '../../../store/changes/undoHandler';
import { createFieldError } from '../../shared';
import { describeCron } from './presentation';
import { workerSchedulesQuery } from './queries';

const t = getTranslator('workerSchedules');

/** `before` is absent for an addition, and `after` for a removal. */
interface ScheduleEdit {
  workerName: string;
  before?: string;
  after?: string;
}

const invalidates = [workerSchedulesQuery];

function canonicalizeCron(cron: string): string {
  const schedule = parseCron(cron);
  return schedule ? serializeCron(schedule) : cron.toUpperCase();
}

// The write replaces the whole list, so the edit is applied to a fresh copy of it.
async function applyEdit(
  client: ProviderClient,
  accountId: string,
  { workerName, before, after }: ScheduleEdit,
): Promise<unknown> {
  const target = { accountId, workerName };
  const schedules = await listWorkerSchedules(client, target);
  const otherSchedules = schedules.filter(({ cron }) => cron !== before);
  if (before !== undefined && otherSchedules.length === schedules.length) {
    throw new ProviderRequestError({ kind: 'conflict' });
  }
  if (after === undefined) {
    return replaceWorkerSchedules(client, target, otherSchedules);
  }
  if (otherSchedules.some(({ cron }) => canonicalizeCron(cron) === canonicalizeCron(after))) {
    throw createFieldError('cron', t('form.duplicate'));
  }
  const editedSchedules =
    before === undefined
      ? [...schedules, { cron: after }]
      : schedules.map(schedule =>
          schedule.cron === before ? { ...schedule, cron: after } : schedule,
        );
  return replaceWorkerSchedules(client, target, editedSchedules);
}

export const workerScheduleUndo = defineUndoHandler(
  'workerSchedule',
  ({ workerName, before, after }: ScheduleEdit, { accountId }) => ({
    permission: 'workersScripts.edit',
    invalidates,
    sendRequest: client =>
      applyEdit(client, accountId, { workerName, before: after, after: before }),
  }),
);

export function buildScheduleChange(scope: AccountScope, edit: ScheduleEdit): Change {
  const { workerName, before, after } = edit;
  const operation = before === undefined ? 'create' : 'update';
  return {
    scope,
    permission: 'workersScripts.edit',
    summary: t(`activity.${after === undefined ? 'delete' : operation}`, { workerName }),
    fieldChanges: diffFieldValues(
      before ? describeCron(before) : [],
      after ? describeCron(after) : [],
    ),
    invalidates,
    sendRequest: client => applyEdit(client, scope.accountId, edit),
    createUndo: () => workerScheduleUndo.createRecord(edit),
  };
}
