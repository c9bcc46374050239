import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createTunnelRoute,
  deleteTunnelRoute,
  getTunnelRoute,
  updateTunnelRoute,
  type TunnelRoute,
  type TunnelRouteInput,
} from '../../../services/provider/privateNetworks';
import type { Change } from '../../../store/changes/change';
import { defineUndoHandler } from '../../../store/changes/undoHandler';
import { toFormValues, toRouteInput, type RouteFormValues } from './formValues';
import { getRouteNames } from './presentation';
import { tunnelRoutesQuery } from './queries';

const t = getTranslator('tunnelRoutes');

const invalidates = [tunnelRoutesQuery];

export const routeDeletionUndo = defineUndoHandler(
  'tunnelRouteDeletion',
  (input: TunnelRouteInput, { accountId }) => ({
    permission: 'networks.edit',
    invalidates,
    sendRequest: client => createTunnelRoute(client, accountId, input),
  }),
);

export function buildCreateChange(
  { accountId }: AccountScope,
  values: RouteFormValues,
): FormChange {
  return {
    summary: t('activity.create', { network: values.network }),
    invalidates,
    sendRequest: client => createTunnelRoute(client, accountId, toRouteInput(values)),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id, network }: TunnelRoute,
  mergeRemoteValues: MergeRemoteValues<RouteFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { network }),
    invalidates,
    async sendRequest(client) {
      const values = mergeRemoteValues(toFormValues(await getTunnelRoute(client, accountId, id)));
      return updateTunnelRoute(client, accountId, id, toRouteInput(values));
    },
  };
}

export function buildDeleteChange(scope: AccountScope, route: TunnelRoute): Change {
  return {
    scope,
    permission: 'networks.edit',
    summary: t('activity.delete', { network: route.network }),
    fieldChanges: [{ label: t('fields.tunnel'), before: getRouteNames(route).tunnelName }],
    invalidates,
    sendRequest: client => deleteTunnelRoute(client, scope.accountId, route.id),
    createUndo: () => routeDeletionUndo.createRecord(toRouteInput(toFormValues(route))),
  };
}
