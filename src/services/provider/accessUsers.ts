import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface AccessUser {
  id: string;
  email?: string | null;
  name?: string | null;
  access_seat?: boolean | null;
  gateway_seat?: boolean | null;
  active_device_count?: number | null;
  last_successful_login?: string | null;
  created_at?: string | null;
}

export interface AccessSession {
  /** Seconds since the Unix epoch. */
  expiration?: number | null;
  metadata?: { apps?: Record<string, { name?: string; hostname?: string }> | null } | null;
}

export interface FailedLogin {
  metadata?: { app_name?: string | null; datetime?: string | null } | null;
}

function getUserPath(accountId: string, userId: string): string {
  return encodePath`/accounts/${accountId}/access/users/${userId}`;
}

export function listAccessUsers(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<AccessUser>,
): Promise<AccessUser[]> {
  return listAllPages(client, encodePath`/accounts/${accountId}/access/users`, {
    ...options,
    pageSize: 1000,
  });
}

export async function listUserSessions(
  client: ProviderClient,
  accountId: string,
  userId: string,
): Promise<AccessSession[]> {
  const path = `${getUserPath(accountId, userId)}/active_sessions`;
  return (await client.get<AccessSession[] | null>(path)) ?? [];
}

export async function listFailedLogins(
  client: ProviderClient,
  accountId: string,
  userId: string,
): Promise<FailedLogin[]> {
  const path = `${getUserPath(accountId, userId)}/failed_logins`;
  return (await client.get<FailedLogin[] | null>(path)) ?? [];
}

/** The API identifies the user by email, which can change, so the current one is read first. */
export async function revokeUserSessions(
  client: ProviderClient,
  accountId: string,
  userId: string,
  includesDevices: boolean,
): Promise<unknown> {
  const { email } = await client.get<AccessUser>(getUserPath(accountId, userId));
  return client.post(encodePath`/accounts/${accountId}/access/organizations/revoke_user`, {
    email,
    devices: includesDevices,
  });
}
