import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createKvNamespace,
  deleteKvNamespace,
  getKvNamespace,
  renameKvNamespace,
  type KvNamespace,
} from '../../../services/provider/kvNamespaces';
import type { Change } from '../../../store/changes/change';
import { kvNamespaceQuery, kvNamespacesQuery } from './queries';

const t = getTranslator('kvNamespaces');

export function buildNamespaceCreation(scope: AccountScope, name: string): FormChange {
  return {
    summary: t('activity.create', { name }),
    invalidates: [kvNamespacesQuery],
    sendRequest: client => createKvNamespace(client, scope, name),
  };
}

export function buildNamespaceRename(
  scope: AccountScope,
  namespace: KvNamespace,
  mergeRemoteValues: MergeRemoteValues<{ name: string }>,
): FormChange {
  const target = { ...scope, namespaceId: namespace.id };
  return {
    summary: t('activity.rename', { name: namespace.title }),
    invalidates: [kvNamespacesQuery, kvNamespaceQuery],
    async sendRequest(client) {
      const { title } = await getKvNamespace(client, target);
      return renameKvNamespace(client, target, mergeRemoteValues({ name: title }).name);
    },
  };
}

export function buildNamespaceDeletion(scope: AccountScope, { id, title }: KvNamespace): Change {
  return {
    scope,
    permission: 'workersKv.edit',
    summary: t('activity.delete', { name: title }),
    invalidates: [kvNamespacesQuery],
    sendRequest: client => deleteKvNamespace(client, { ...scope, namespaceId: id }),
  };
}
