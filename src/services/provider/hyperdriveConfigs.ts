import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

interface HyperdriveOrigin {
  scheme?: string;
  database?: string;
  user?: string;
  /** Absent for an origin behind a VPC service. */
  host?: string;
  /** Absent for an origin behind a VPC service or Access. */
  port?: number;
  access_client_id?: string;
  service_id?: string;
}

interface HyperdriveCaching {
  disabled?: boolean;
  max_age?: number;
  stale_while_revalidate?: number;
}

export interface HyperdriveConfig {
  id: string;
  name: string;
  origin?: HyperdriveOrigin | null;
  caching?: HyperdriveCaching | null;
  origin_connection_limit?: number | null;
  created_on?: string | null;
  restarted_on?: string | null;
}

/** The API rejects `integration`, and keeps every field that is omitted. */
export interface HyperdrivePatch {
  name?: string;
  origin?: HyperdriveOrigin & { password?: string };
  caching?: HyperdriveCaching;
  origin_connection_limit?: number;
}

export interface HyperdriveTarget {
  accountId: string;
  configId: string;
}

export function getHyperdriveConfigsPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/hyperdrive/configs`;
}

function getConfigPath(target: HyperdriveTarget): string {
  return getHyperdriveConfigsPath(target) + encodePath`/${target.configId}`;
}

export function listHyperdriveConfigs(
  client: ProviderClient,
  account: { accountId: string },
  options?: ListOptions<HyperdriveConfig>,
): Promise<HyperdriveConfig[]> {
  return listAllPages(client, getHyperdriveConfigsPath(account), { ...options, pageSize: 100 });
}

export function getHyperdriveConfig(
  client: ProviderClient,
  target: HyperdriveTarget,
): Promise<HyperdriveConfig> {
  return client.get(getConfigPath(target));
}

export function updateHyperdriveConfig(
  client: ProviderClient,
  target: HyperdriveTarget,
  patch: HyperdrivePatch,
): Promise<unknown> {
  return client.patch(getConfigPath(target), patch);
}

export function deleteHyperdriveConfig(
  client: ProviderClient,
  target: HyperdriveTarget,
): Promise<unknown> {
  return client.delete(getConfigPath(target));
}

export function restartHyperdrivePool(
  client: ProviderClient,
  target: HyperdriveTarget,
): Promise<unknown> {
  return client.post(`${getConfigPath(target)}/restart`);
}
