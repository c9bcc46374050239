import type { MergeRemoteValues } from '../../../containers';
import { restoreLineEndings } from '../../../core/kv/lineEndings';
import { getTranslator } from '../../../i18n';
import {
  deleteKvKey,
  getKvEntry,
  hasKvKey,
  putKvEntry,
  type KvKeyTarget,
} from '../../../services/provider/kvKeys';
import type { Change } from '../../../store/changes/change';
import { createFieldError } from '../../shared';
import type { KvNamespacePageProps } from '../kvNamespaces/KvNamespacePicker';
import { toFormValues, toKvExpiry, type KeyFormValues } from './formValues';
import { kvEntryQuery, kvKeysQuery } from './queries';

const t = getTranslator('kvKeys');

function describeKeyChange(
  { scope, namespace }: KvNamespacePageProps,
  name: string,
  operation: 'create' | 'update' | 'delete',
): Omit<Change, 'sendRequest'> & { target: KvKeyTarget } {
  return {
    scope,
    permission: 'workersKv.edit',
    summary: t(`activity.${operation}`, { name, namespaceName: namespace.title }),
    invalidates: operation === 'delete' ? [kvKeysQuery] : [kvKeysQuery, kvEntryQuery],
    target: { accountId: scope.accountId, namespaceId: namespace.id, keyName: name },
  };
}

export function buildKeyCreation(parent: KvNamespacePageProps, values: KeyFormValues): Change {
  const { target, ...description } = describeKeyChange(parent, values.name, 'create');
  return {
    ...description,
    async sendRequest(client) {
      // The write is an upsert, so the provider would overwrite an existing key without an error.
      if (await hasKvKey(client, target)) {
        throw createFieldError('name', t('form.duplicate'));
      }
      return putKvEntry(client, target, { ...values, expiry: toKvExpiry(values) });
    },
  };
}

export function buildKeyUpdate(
  parent: KvNamespacePageProps,
  name: string,
  mergeRemoteValues: MergeRemoteValues<KeyFormValues>,
): Change {
  const { target, ...description } = describeKeyChange(parent, name, 'update');
  return {
    ...description,
    async sendRequest(client) {
      const entry = await getKvEntry(client, target);
      // For any other format, `text` is only a preview, and writing it back would destroy the value.
      if (entry.value.format !== 'text') {
        throw createFieldError('value', t('form.noLongerText'));
      }
      const values = mergeRemoteValues(toFormValues(entry));
      return putKvEntry(client, target, {
        text: restoreLineEndings(entry.value.text, values.text),
        metadataText: values.metadataText,
        expiry: toKvExpiry(values),
      });
    },
  };
}

export function buildKeyDeletion(parent: KvNamespacePageProps, name: string): Change {
  const { target, ...description } = describeKeyChange(parent, name, 'delete');
  return { ...description, sendRequest: client => deleteKvKey(client, target) };
}
