import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createTunnel,
  deleteTunnel,
  deleteTunnelConnections,
  getTunnel,
  renameTunnel,
  type Tunnel,
} from '../../../services/provider/tunnels';
import type { Change } from '../../../store/changes/change';
import { tunnelRoutesQuery } from '../tunnelRoutes/queries';
import { tunnelConnectorsQuery, tunnelsQuery } from './queries';

const t = getTranslator('tunnels');

const invalidates = [tunnelsQuery, tunnelRoutesQuery];

export function buildCreateChange({ accountId }: AccountScope, name: string): FormChange<Tunnel> {
  return {
    summary: t('activity.create', { name }),
    invalidates,
    sendRequest: client => createTunnel(client, accountId, name),
  };
}

export function buildRenameChange(
  { accountId }: AccountScope,
  tunnel: Tunnel,
  mergeRemoteValues: MergeRemoteValues<{ name: string }>,
): FormChange<Tunnel> {
  return {
    summary: t('activity.rename', { name: tunnel.name }),
    invalidates,
    async sendRequest(client) {
      const { name } = await getTunnel(client, accountId, tunnel.id);
      return renameTunnel(client, accountId, tunnel.id, mergeRemoteValues({ name }).name);
    },
  };
}

export function buildDisconnectChange(
  scope: AccountScope,
  { id, name }: Tunnel,
  connectorId?: string,
): Change {
  return {
    scope,
    permission: 'tunnel.edit',
    summary: t(connectorId ? 'activity.disconnectOne' : 'activity.disconnectAll', { name }),
    invalidates: [tunnelsQuery, tunnelConnectorsQuery],
    sendRequest: client => deleteTunnelConnections(client, scope.accountId, id, connectorId),
  };
}

export function buildDeleteChange(scope: AccountScope, { id, name }: Tunnel): Change {
  return {
    scope,
    permission: 'tunnel.edit',
    summary: t('activity.delete', { name }),
    invalidates,
    sendRequest: client => deleteTunnel(client, scope.accountId, id),
  };
}
