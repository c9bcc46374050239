import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { IpList } from '../../../services/provider/ipLists';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { ipListDetailPage } from './IpListDetail';
import { ipListFormPage } from './IpListForm';
import { describeUsage, formatAddressCount } from './presentation';
import { ipListsQuery } from './queries';

const t = getTranslator('ipLists');
const tCommon = getTranslator('common');

const SORT_ORDERS: SortOrder<IpList>[] = [
  sortByText(list => list.name),
  sortByNewest(list => list.modified_on, tCommon('lastChanged')),
];

export function IpListOverview({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(ipListsQuery, scope)}
      getKey={list => list.id}
      getSummary={lists => t('summary', { count: lists.length })}
      getSearchText={list => joinDetails(list.name, list.description)}
      sortOrders={SORT_ORDERS}
      renderRow={list => (
        <ListRow
          title={list.name}
          subtitle={joinDetails(formatAddressCount(list.num_items ?? 0), list.description)}
          status={describeUsage(list)}
          maxLineCount={2}
          onPress={() => openPage(ipListDetailPage, { scope, listId: list.id })}
        />
      )}
      emptyState={{ icon: ListChecks, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'filterLists.edit',
        onPress: () => openPage(ipListFormPage, { scope }),
      }}
    />
  );
}
