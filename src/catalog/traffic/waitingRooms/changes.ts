import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { ChangeConfirmation, FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createWaitingRoom,
  deleteWaitingRoom,
  getWaitingRoom,
  updateWaitingRoom,
  type WaitingRoom,
} from '../../../services/provider/waitingRooms';
import type { Change } from '../../../store/changes/change';
import { formatRoomAddress, toFormValues, toRoomInput, type RoomFormValues } from './formValues';
import { describeRoom } from './presentation';
import { queueStatusQuery, waitingRoomsQuery } from './queries';

const t = getTranslator('waitingRooms');

const ACTION_ICONS = {
  enableQueueAll: DoorClosed,
  disableQueueAll: DoorOpen,
  suspend: Pause,
  resume: Play,
  remove: Trash2,
};

type RoomChange = Omit<Change, 'permission' | 'summary'>;

export function buildCreateChange({ zoneId }: ZoneScope, values: RoomFormValues): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates: [waitingRoomsQuery],
    sendRequest: client => createWaitingRoom(client, zoneId, toRoomInput(values)),
  };
}

export function buildUpdateChange(
  { zoneId }: ZoneScope,
  room: WaitingRoom,
  mergeRemoteValues: MergeRemoteValues<RoomFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name: room.name }),
    invalidates: [waitingRoomsQuery, queueStatusQuery],
    async sendRequest(client) {
      const values = mergeRemoteValues(toFormValues(await getWaitingRoom(client, zoneId, room.id)));
      return updateWaitingRoom(client, zoneId, room.id, toRoomInput(values));
    },
  };
}

function buildFlagChange(
  scope: ZoneScope,
  roomId: string,
  flags: Pick<WaitingRoom, 'queue_all' | 'suspended'>,
): RoomChange {
  return {
    scope,
    invalidates: [waitingRoomsQuery, queueStatusQuery],
    async sendRequest(client) {
      const { name, host, total_active_users, new_users_per_minute } = await getWaitingRoom(
        client,
        scope.zoneId,
        roomId,
      );
      const input = { name, host, total_active_users, new_users_per_minute, ...flags };
      return updateWaitingRoom(client, scope.zoneId, roomId, input);
    },
  };
}

function buildConfirmation(
  action: keyof typeof ACTION_ICONS,
  room: WaitingRoom,
  change: RoomChange,
): ChangeConfirmation {
  const { name } = room;
  const address = formatRoomAddress(room);
  return {
    title: t(`${action}.title`, { name }),
    message: t(`${action}.message`, { address }),
    emphasis: [address],
    confirmLabel: t(`${action}.action`),
    successMessage: t(`${action}.done`),
    icon: ACTION_ICONS[action],
    change: {
      ...change,
      permission: 'waitingRoom.edit',
      summary: t(`${action}.activity`, { name }),
    },
  };
}

export function buildQueueAllConfirmation(scope: ZoneScope, room: WaitingRoom): ChangeConfirmation {
  const change = buildFlagChange(scope, room.id, { queue_all: !room.queue_all });
  return buildConfirmation(room.queue_all ? 'disableQueueAll' : 'enableQueueAll', room, change);
}

export function buildSuspensionConfirmation(
  scope: ZoneScope,
  room: WaitingRoom,
): ChangeConfirmation {
  const change = buildFlagChange(scope, room.id, { suspended: !room.suspended });
  return {
    ...buildConfirmation(room.suspended ? 'resume' : 'suspend', room, change),
    warning: room.suspended && room.queue_all ? t('resume.queueAllWarning') : undefined,
  };
}

export function buildDeleteConfirmation(scope: ZoneScope, room: WaitingRoom): ChangeConfirmation {
  const change: RoomChange = {
    scope,
    fieldChanges: diffFieldValues(describeRoom(toFormValues(room)), []),
    invalidates: [waitingRoomsQuery],
    sendRequest: client => deleteWaitingRoom(client, scope.zoneId, room.id),
  };
  return { ...buildConfirmation('remove', room, change), isDestructive: true };
}
