import { encodePath, listAllByCursor, type ListOptions, type ProviderClient } from './client';

export interface EnrolledDevice {
  id: string;
  name?: string | null;
  device_type?: string | null;
  manufacturer?: string | null;
  model?: string | null;
  os_version?: string | null;
  client_version?: string | null;
  serial_number?: string | null;
  mac_address?: string | null;
  active_registrations?: number | null;
  last_seen_at?: string | null;
  last_seen_user?: { email?: string | null } | null;
  created_at?: string | null;
}

function getDevicesPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/devices/physical-devices`;
}

// By default the list omits the devices that have no active registration.
export function listEnrolledDevices(
  client: ProviderClient,
  accountId: string,
  { userEmail, onProgress }: ListOptions<EnrolledDevice> & { userEmail?: string },
): Promise<EnrolledDevice[]> {
  return listAllByCursor(client, getDevicesPath(accountId), {
    onProgress,
    query: { per_page: 50, active_registrations: 'include', 'last_seen_user.email': userEmail },
  });
}

export function getEnrolledDevice(
  client: ProviderClient,
  accountId: string,
  deviceId: string,
): Promise<EnrolledDevice> {
  return client.get(getDevicesPath(accountId) + encodePath`/${deviceId}`);
}

export function deleteEnrolledDevice(
  client: ProviderClient,
  accountId: string,
  deviceId: string,
): Promise<unknown> {
  return client.delete(getDevicesPath(accountId) + encodePath`/${deviceId}`);
}
