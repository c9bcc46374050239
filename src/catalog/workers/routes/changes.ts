import type { FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createWorkerRoute,
  deleteWorkerRoute,
  getWorkerRoute,
  replaceWorkerRoute,
  type WorkerRoute,
  type WorkerRouteInput,
} from '../../../services/provider/workerRoutes';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { toFormValues, toRouteInput, type RouteFormValues } from './formValues';
import { describeRoute } from './presentation';
import { workerRouteQuery, workerRoutesQuery } from './queries';

const t = getTranslator('workerRoutes');

type UndoPayload =
  { before?: WorkerRoute; after: WorkerRoute } | { before: WorkerRoute; after?: undefined };

const invalidates = [workerRoutesQuery, workerRouteQuery];

export const workerRouteUndo = defineUndoHandler(
  'workerRoute',
  ({ before, after }: UndoPayload, scope) => ({
    permission: 'workersRoutes.edit',
    invalidates,
    async sendRequest(client) {
      if (after === undefined) {
        return createWorkerRoute(client, scope, before);
      }
      const target = { ...scope, routeId: after.id };
      const current = await getWorkerRoute(client, target);
      assertUnchanged(toFormValues(after), toFormValues(current));
      return before
        ? replaceWorkerRoute(client, target, {
            ...current,
            pattern: before.pattern,
            script: before.script,
          })
        : deleteWorkerRoute(client, target);
    },
  }),
);

export function buildWorkerRouteCreation(
  scope: ZoneScope,
  input: WorkerRouteInput,
): FormChange<WorkerRoute> {
  return {
    summary: t('activity.create', { pattern: input.pattern }),
    invalidates,
    sendRequest: client => createWorkerRoute(client, scope, input),
    createUndo: after => workerRouteUndo.createRecord({ after }),
  };
}

export function buildWorkerRouteUpdate(
  scope: ZoneScope,
  { id, pattern }: WorkerRoute,
  mergeRemoteValues: MergeRemoteValues<RouteFormValues>,
): FormChange<UndoPayload> {
  const target = { ...scope, routeId: id };
  return {
    summary: t('activity.update', { pattern }),
    invalidates,
    async sendRequest(client) {
      const before = await getWorkerRoute(client, target);
      const input = toRouteInput(mergeRemoteValues(toFormValues(before)));
      return { before, after: await replaceWorkerRoute(client, target, { ...before, ...input }) };
    },
    createUndo: workerRouteUndo.createRecord,
  };
}

export function buildWorkerRouteDeletion(
  scope: ZoneScope,
  route: WorkerRoute,
): Change<UndoPayload> {
  const target = { ...scope, routeId: route.id };
  return {
    scope,
    permission: 'workersRoutes.edit',
    summary: t('activity.delete', { pattern: route.pattern }),
    fieldChanges: diffFieldValues(describeRoute(route), []),
    invalidates: [workerRoutesQuery],
    async sendRequest(client) {
      // `route` can be outdated, and the undo must recreate the route that was deleted.
      const before = await getWorkerRoute(client, target);
      await deleteWorkerRoute(client, target);
      return { before };
    },
    createUndo: workerRouteUndo.createRecord,
  };
}
