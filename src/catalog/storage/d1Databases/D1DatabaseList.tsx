import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { D1Database } from '../../../services/provider/d1Databases';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { d1DatabaseDetailPage } from './D1DatabaseDetail';
import { d1DatabaseFormPage } from './D1DatabaseForm';
import { d1DatabasesQuery } from './queries';

const t = getTranslator('d1Databases');

const SORT_ORDERS: SortOrder<D1Database>[] = [
  sortByText(database => database.name),
  {
    label: t('fields.size'),
    compare: (left, right) => (right.file_size ?? 0) - (left.file_size ?? 0),
  },
  sortByNewest(database => database.created_at),
];

export function D1DatabaseList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(d1DatabasesQuery, scope)}
      getKey={database => database.uuid}
      getSummary={databases => t('summary', { count: databases.length })}
      getSearchText={({ name, uuid }) => joinDetails(name, uuid)}
      sortOrders={SORT_ORDERS}
      renderRow={row => (
        <ListRow
          icon={Database}
          title={row.name}
          subtitle={joinDetails(
            typeof row.file_size === 'number' && formatBytes(row.file_size),
            t('createdAt', { time: formatRelativeTime(row.created_at) }),
          )}
          maxLineCount={2}
          onPress={() => openPage(d1DatabaseDetailPage, { scope, row })}
        />
      )}
      emptyState={{ icon: Database, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'd1.edit',
        onPress: () => openPage(d1DatabaseFormPage, { scope }),
      }}
    />
  );
}
