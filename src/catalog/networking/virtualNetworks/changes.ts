import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createVirtualNetwork,
  deleteVirtualNetwork,
  getVirtualNetwork,
  updateVirtualNetwork,
  type VirtualNetwork,
} from '../../../services/provider/privateNetworks';
import type { Change } from '../../../store/changes/change';
import { tunnelRoutesQuery } from '../tunnelRoutes/queries';
import { toFormValues, type NetworkFormValues } from './formValues';
import { virtualNetworksQuery } from './queries';

const t = getTranslator('virtualNetworks');

const invalidates = [virtualNetworksQuery, tunnelRoutesQuery];

export function buildCreateChange(
  { accountId }: AccountScope,
  values: NetworkFormValues,
): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates,
    sendRequest: client =>
      createVirtualNetwork(client, accountId, { ...values, is_default_network: false }),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id, name }: VirtualNetwork,
  mergeRemoteValues: MergeRemoteValues<NetworkFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name }),
    invalidates,
    async sendRequest(client) {
      const current = await getVirtualNetwork(client, accountId, id);
      return updateVirtualNetwork(client, accountId, id, mergeRemoteValues(toFormValues(current)));
    },
  };
}

export function buildMakeDefaultChange(scope: AccountScope, { id, name }: VirtualNetwork): Change {
  return {
    scope,
    permission: 'networks.edit',
    summary: t('activity.makeDefault', { name }),
    invalidates,
    sendRequest: client =>
      updateVirtualNetwork(client, scope.accountId, id, { is_default_network: true }),
  };
}

export function buildDeleteChange(scope: AccountScope, { id, name }: VirtualNetwork): Change {
  return {
    scope,
    permission: 'networks.edit',
    summary: t('activity.delete', { name }),
    invalidates,
    sendRequest: client => deleteVirtualNetwork(client, scope.accountId, id),
  };
}
