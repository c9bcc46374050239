import Braces from 'lucide-react-native/icons/braces';
import type { ReactElement } from 'react';

import { ListRow, MessageState } from '../../../components';
import { useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { KvKey } from '../../../services/provider/kvKeys';
import { definePage, PagedList, useOpenPage, usePagedQuery } from '../../shared';
import type { KvNamespacePageProps } from '../kvNamespaces/KvNamespacePicker';
import { usePrefixSearch } from '../shared/usePrefixSearch';
import { kvKeyDetailPage } from './KvKeyDetail';
import { kvKeyFormPage } from './KvKeyForm';
import { formatKeyCount, formatKeyExpiration } from './presentation';
import { kvKeysQuery } from './queries';

const t = getTranslator('kvKeys');

const getKeyName = (key: KvKey): string => key.name;

function KvKeyList({ scope, namespace }: KvNamespacePageProps): ReactElement {
  const openPage = useOpenPage();
  const { prefix, searchField, noMatchState } = usePrefixSearch();
  useScreenTitle(namespace.title);
  return (
    <PagedList
      scope={scope}
      query={usePagedQuery(
        kvKeysQuery,
        { ...scope, namespaceId: namespace.id, prefix },
        getKeyName,
      )}
      getSummary={formatKeyCount}
      filter={searchField}
      renderRow={key => (
        <ListRow
          title={key.name}
          titleVariant="mono"
          subtitle={formatKeyExpiration(key)}
          maxLineCount={2}
          onPress={() => openPage(kvKeyDetailPage, { scope, namespace, row: key })}
        />
      )}
      emptyState={
        noMatchState ?? (
          <MessageState icon={Braces} title={t('empty.title')} message={t('empty.message')} />
        )
      }
      mainAction={{
        label: t('add'),
        permission: 'workersKv.edit',
        onPress: () => openPage(kvKeyFormPage, { scope, namespace }),
      }}
    />
  );
}

export const kvKeyListPage = definePage('kvKeyList', KvKeyList);
