import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement } from 'react';

import { OptionRow, Text } from '../../../components';
import { useConfirmChange } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { IpList, IpListItem } from '../../../services/provider/ipLists';
import {
  definePage,
  ResourceList,
  sortByNewest,
  sortByText,
  useOpenPage,
  type MainAction,
  type SortOrder,
} from '../../shared';
import { addAddressesFormPage } from './AddAddressesForm';
import { buildRemoveItemsChange } from './changes';
import { DialogProgress, type ProgressHandle } from './OperationProgress';
import { formatAddressCount, formatAddresses } from './presentation';
import { ipListItemsQuery } from './queries';

const t = getTranslator('ipLists');

const SORT_ORDERS: SortOrder<IpListItem>[] = [
  sortByNewest(item => item.created_on),
  sortByText(item => item.ip, t('sortByAddress')),
];

function AddressList({ scope, list }: { scope: AccountScope; list: IpList }): ReactElement {
  const { clock } = useServices();
  const openPage = useOpenPage();
  const confirmChange = useConfirmChange();
  const query = useProviderQuery(ipListItemsQuery, { ...scope, listId: list.id });
  const progressRef = useRef<ProgressHandle>(null);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedItems = (query.data ?? []).filter(({ id }) => selectedIds.includes(id));
  const addresses = formatAddressCount(selectedItems.length);
  useScreenTitle(list.name);

  function toggleItem(itemId: string): void {
    setSelectedIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );
  }

  function confirmRemoval(): void {
    confirmChange({
      title: t('removeItems.title', { addresses, name: list.name }),
      message: t('removeItems.message', { addresses: formatAddresses(selectedItems) }),
      emphasis: [formatAddresses(selectedItems)],
      confirmLabel: t('removeItems.action', { addresses }),
      icon: Trash2,
      isDestructive: true,
      details: <DialogProgress ref={progressRef} />,
      change: buildRemoveItemsChange(scope, list, selectedItems, {
        clock,
        onStatusChange: stage => progressRef.current?.setStage(stage),
      }),
      successMessage: t('removeItems.done'),
      onSuccess: () => setSelectedIds([]),
    });
  }

  const action: Omit<MainAction, 'permission'> =
    selectedItems.length > 0
      ? {
          label: t('removeItems.action', { addresses }),
          variant: 'danger',
          onPress: confirmRemoval,
        }
      : {
          label: t('addItems.title'),
          onPress: () => openPage(addAddressesFormPage, { scope, list }),
        };

  return (
    <ResourceList
      scope={scope}
      query={query}
      getKey={item => item.id}
      getSummary={items => formatAddressCount(items.length)}
      getSearchText={item => joinDetails(item.ip, item.comment)}
      sortOrders={SORT_ORDERS}
      header={
        Boolean(query.data?.length) && (
          <Text variant="secondary" color="textMuted">
            {t('removeItems.hint')}
          </Text>
        )
      }
      renderRow={item => (
        <OptionRow
          role="checkbox"
          option={{
            value: item.id,
            label: item.ip,
            description: joinDetails(item.comment, formatRelativeTime(item.created_on)),
          }}
          isChecked={selectedIds.includes(item.id)}
          onPress={() => toggleItem(item.id)}
        />
      )}
      emptyState={{
        icon: ListPlus,
        title: t('noAddresses.title'),
        message: t('noAddresses.message'),
      }}
      mainAction={{ ...action, permission: 'filterLists.edit' }}
    />
  );
}

export const addressListPage = definePage('ipListAddresses', AddressList);
