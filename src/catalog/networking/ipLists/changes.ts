import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { IpListEntry } from '../../../core/ipList/parseIpList';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  addIpListItems,
  createIpList,
  deleteIpList,
  deleteIpListItems,
  getIpList,
  updateIpListDescription,
  waitForBulkOperation,
  type IpList,
  type IpListItem,
  type PollingOptions,
} from '../../../services/provider/ipLists';
import type { Change } from '../../../store/changes/change';
import type { ListFormValues } from './formValues';
import { formatAddressCount, formatAddresses } from './presentation';
import { ipListItemsQuery, ipListsQuery } from './queries';

const t = getTranslator('ipLists');

export function buildCreateChange({ accountId }: AccountScope, values: ListFormValues): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates: [ipListsQuery],
    sendRequest: client => createIpList(client, accountId, values),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id, name }: IpList,
  mergeRemoteValues: MergeRemoteValues<ListFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name }),
    invalidates: [ipListsQuery],
    async sendRequest(client) {
      const current = await getIpList(client, accountId, id);
      const { description } = mergeRemoteValues({ description: current.description ?? '' });
      return updateIpListDescription(client, accountId, id, description);
    },
  };
}

export function buildDeleteChange(scope: AccountScope, { id, name }: IpList): Change {
  return {
    scope,
    permission: 'filterLists.edit',
    summary: t('activity.delete', { name }),
    invalidates: [ipListsQuery],
    sendRequest: client => deleteIpList(client, scope.accountId, id),
  };
}

export function buildAddItemsChange(
  { accountId }: AccountScope,
  { id, name }: IpList,
  entries: readonly IpListEntry[],
  polling: PollingOptions,
): FormChange {
  return {
    summary: t('activity.addItems', { name, addresses: formatAddressCount(entries.length) }),
    invalidates: [ipListsQuery, ipListItemsQuery],
    async sendRequest(client) {
      const operation = await addIpListItems(client, accountId, id, entries);
      await waitForBulkOperation(client, accountId, operation, polling);
    },
  };
}

export function buildRemoveItemsChange(
  scope: AccountScope,
  { id, name }: IpList,
  items: readonly IpListItem[],
  polling: PollingOptions,
): Change {
  return {
    scope,
    permission: 'filterLists.edit',
    summary: t('activity.removeItems', { name, addresses: formatAddressCount(items.length) }),
    fieldChanges: [{ label: t('fields.addresses'), before: formatAddresses(items) }],
    invalidates: [ipListsQuery, ipListItemsQuery],
    async sendRequest(client) {
      const operation = await deleteIpListItems(client, scope.accountId, id, items);
      await waitForBulkOperation(client, scope.accountId, operation, polling);
    },
  };
}
