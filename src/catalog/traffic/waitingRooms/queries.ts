import type { ZoneScope } from '../../../core/scope/providerScope';
import {
  getQueueStatus,
  listWaitingRooms,
  type WaitingRoom,
} from '../../../services/provider/waitingRooms';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const waitingRoomsQuery = defineProviderQuery<ZoneScope, WaitingRoom[]>({
  name: 'waitingRooms',
  permission: 'waitingRoom.read',
  fetch: (client, { zoneId }, options) => listWaitingRooms(client, zoneId, options),
});

export const queueStatusQuery = defineProviderQuery({
  name: 'waitingRoomStatus',
  permission: 'waitingRoom.read',
  fetch: (client, { zoneId, roomId }: ZoneScope & { roomId: string }) =>
    getQueueStatus(client, zoneId, roomId),
});
