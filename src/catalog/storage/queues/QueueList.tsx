import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { Queue } from '../../../services/provider/queues';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeQueueStatus, formatEndpointCounts } from './presentation';
import { queuesQuery } from './queries';
import { queueDetailPage } from './QueueDetail';
import { queueFormPage } from './QueueForm';

const t = getTranslator('queues');

const SORT_ORDERS: SortOrder<Queue>[] = [
  sortByStatus(queue => describeQueueStatus(queue).status),
  sortByText(queue => queue.queue_name),
  sortByNewest(queue => queue.created_on),
];

export function QueueList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(queuesQuery, scope)}
      getKey={queue => queue.queue_id}
      getSummary={({ length }) => t('summary', { count: length })}
      getSearchText={queue => queue.queue_name}
      sortOrders={SORT_ORDERS}
      renderRow={row => (
        <ListRow
          title={row.queue_name}
          subtitle={formatEndpointCounts(row)}
          status={describeQueueStatus(row).status}
          maxLineCount={2}
          onPress={() => openPage(queueDetailPage, { scope, row })}
        />
      )}
      emptyState={{ icon: Inbox, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'queues.edit',
        onPress: () => openPage(queueFormPage, { scope }),
      }}
    />
  );
}
