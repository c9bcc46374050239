import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

/** The API requires the first four fields in every write, even one that only sets a flag. */
export interface WaitingRoomInput {
  name: string;
  host: string;
  total_active_users: number;
  new_users_per_minute: number;
  path?: string | null;
  description?: string | null;
  /** In minutes. */
  session_duration?: number | null;
  queue_all?: boolean | null;
  suspended?: boolean | null;
}

export interface WaitingRoom extends WaitingRoomInput {
  id: string;
  queueing_method?: string | null;
  created_on?: string | null;
}

export interface QueueStatus {
  status?: string | null;
  estimated_queued_users?: number | null;
  estimated_total_active_users?: number | null;
  max_estimated_time_minutes?: number | null;
}

export function getWaitingRoomsPath(zoneId: string): string {
  return encodePath`/zones/${zoneId}/waiting_rooms`;
}

function getRoomPath(zoneId: string, roomId: string): string {
  return getWaitingRoomsPath(zoneId) + encodePath`/${roomId}`;
}

export function listWaitingRooms(
  client: ProviderClient,
  zoneId: string,
  options?: ListOptions<WaitingRoom>,
): Promise<WaitingRoom[]> {
  return listAllPages(client, getWaitingRoomsPath(zoneId), { ...options, pageSize: 100 });
}

export function getWaitingRoom(
  client: ProviderClient,
  zoneId: string,
  roomId: string,
): Promise<WaitingRoom> {
  return client.get(getRoomPath(zoneId, roomId));
}

export function getQueueStatus(
  client: ProviderClient,
  zoneId: string,
  roomId: string,
): Promise<QueueStatus> {
  return client.get(`${getRoomPath(zoneId, roomId)}/status`);
}

export function createWaitingRoom(
  client: ProviderClient,
  zoneId: string,
  input: WaitingRoomInput,
): Promise<WaitingRoom> {
  return client.post(getWaitingRoomsPath(zoneId), input);
}

export function updateWaitingRoom(
  client: ProviderClient,
  zoneId: string,
  roomId: string,
  input: WaitingRoomInput,
): Promise<WaitingRoom> {
  return client.patch(getRoomPath(zoneId, roomId), input);
}

export function deleteWaitingRoom(
  client: ProviderClient,
  zoneId: string,
  roomId: string,
): Promise<unknown> {
  return client.delete(getRoomPath(zoneId, roomId));
}
