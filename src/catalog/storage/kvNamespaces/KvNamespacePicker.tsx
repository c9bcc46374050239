import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { KvNamespace } from '../../../services/provider/kvNamespaces';
import {
  ListHeading,
  ResourceList,
  sortByText,
  useOpenPage,
  type SortOrder,
  type WorkspacePage,
} from '../../shared';
import { kvNamespaceFormPage } from './KvNamespaceForm';
import { kvNamespacesQuery } from './queries';

const t = getTranslator('kvNamespaces');

const SORT_ORDERS: SortOrder<KvNamespace>[] = [sortByText(namespace => namespace.title)];

export interface KvNamespacePageProps {
  scope: AccountScope;
  namespace: KvNamespace;
}

interface KvNamespacePickerProps {
  scope: AccountScope;
  /** The page that opens for the chosen namespace. */
  page: WorkspacePage<KvNamespacePageProps>;
  prompt?: string;
}

export function KvNamespacePicker({ scope, page, prompt }: KvNamespacePickerProps): ReactElement {
  const openPage = useOpenPage();
  const query = useProviderQuery(kvNamespacesQuery, scope);
  const canCreate = prompt === undefined || query.data?.length === 0;
  return (
    <ResourceList
      scope={scope}
      query={query}
      header={prompt !== undefined && <ListHeading>{prompt}</ListHeading>}
      getKey={namespace => namespace.id}
      getSummary={namespaces => t('summary', { count: namespaces.length })}
      getSearchText={({ title, id }) => joinDetails(title, id)}
      sortOrders={SORT_ORDERS}
      renderRow={namespace => (
        <ListRow
          title={namespace.title}
          subtitle={namespace.id}
          subtitleVariant="mono"
          maxLineCount={2}
          onPress={() => openPage(page, { scope, namespace })}
        />
      )}
      emptyState={{ icon: Library, title: t('empty.title'), message: t('empty.message') }}
      mainAction={
        canCreate
          ? {
              label: t('add'),
              permission: 'workersKv.edit',
              onPress: () => openPage(kvNamespaceFormPage, { scope }),
            }
          : undefined
      }
    />
  );
}
