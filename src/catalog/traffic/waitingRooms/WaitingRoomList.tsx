import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { WaitingRoom } from '../../../services/provider/waitingRooms';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { useListWithRowQuery } from '../useListWithRowQuery';
import { formatRoomAddress } from './formValues';
import { describeStatus } from './presentation';
import { queueStatusQuery, waitingRoomsQuery } from './queries';
import { waitingRoomDetailPage } from './WaitingRoomDetail';
import { waitingRoomFormPage } from './WaitingRoomForm';

const t = getTranslator('waitingRooms');

const SORT_ORDERS: SortOrder<WaitingRoom>[] = [
  sortByText(room => room.name),
  sortByNewest(room => room.created_on),
];

function WaitingRoomRow({ scope, room }: { scope: ZoneScope; room: WaitingRoom }): ReactElement {
  const openPage = useOpenPage();
  const queueQuery = useProviderQuery(
    queueStatusQuery,
    room.suspended || room.queue_all ? null : { ...scope, roomId: room.id },
  );
  return (
    <ListRow
      title={room.name}
      subtitle={formatRoomAddress(room)}
      status={describeStatus(room, queueQuery.data)}
      maxLineCount={2}
      onPress={() => openPage(waitingRoomDetailPage, { scope, roomId: room.id })}
    />
  );
}

export function WaitingRoomList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useListWithRowQuery(waitingRoomsQuery, scope, queueStatusQuery)}
      getKey={room => room.id}
      getSummary={rooms => t('summary', { count: rooms.length })}
      getSearchText={room => joinDetails(room.name, formatRoomAddress(room), room.description)}
      sortOrders={SORT_ORDERS}
      renderRow={room => <WaitingRoomRow scope={scope} room={room} />}
      emptyState={{ icon: Hourglass, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'waitingRoom.edit',
        onPress: () => openPage(waitingRoomFormPage, { scope }),
      }}
    />
  );
}
