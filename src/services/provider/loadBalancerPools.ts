import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface PoolOrigin {
  address: string;
  name?: string | null;
  /** 0 is the protocol's default port. */
  port?: number | null;
  /** Defaults to `true`. */
  enabled?: boolean | null;
  /** From 0 to 1. Defaults to 1. */
  weight?: number | null;
  disabled_at?: string | null;
}

export interface PoolUpdate {
  description?: string | null;
  /** Defaults to `true`. */
  enabled?: boolean | null;
  minimum_origins?: number | null;
  /** Replaces every origin of the pool. */
  origins?: PoolOrigin[] | null;
}

export interface Pool extends PoolUpdate {
  id: string;
  name: string;
  monitor?: string | null;
  monitor_group?: string | null;
  origin_steering?: { policy?: string | null } | null;
  modified_on?: string | null;
}

interface OriginHealth {
  healthy?: boolean | null;
  /** A duration with its unit, such as "12.1ms". */
  rtt?: string | null;
  failure_reason?: string | null;
  response_code?: number | null;
}

/** The result of checking one origin from one data center. */
export interface OriginProbe extends OriginHealth {
  location: string;
  address: string;
}

interface PoolHealth {
  /** Keyed by data center, a level that the OpenAPI type omits. Each origin is keyed by address. */
  pop_health?: Record<string, { origins?: Record<string, OriginHealth>[] | null } | null> | null;
}

export function getPoolsPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/load_balancers/pools`;
}

function getPoolPath(accountId: string, poolId: string): string {
  return getPoolsPath(accountId) + encodePath`/${poolId}`;
}

export function listPools(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<Pool>,
): Promise<Pool[]> {
  return listAllPages(client, getPoolsPath(accountId), { ...options, pageSize: 100 });
}

export function getPool(client: ProviderClient, accountId: string, poolId: string): Promise<Pool> {
  return client.get(getPoolPath(accountId, poolId));
}

export function updatePool(
  client: ProviderClient,
  accountId: string,
  poolId: string,
  update: PoolUpdate,
): Promise<Pool> {
  // `disabled_at` is read-only.
  const origins = update.origins?.map(({ disabled_at, ...origin }) => origin);
  return client.patch(getPoolPath(accountId, poolId), { ...update, origins });
}

export async function listOriginProbes(
  client: ProviderClient,
  accountId: string,
  poolId: string,
): Promise<OriginProbe[]> {
  const health = await client.get<PoolHealth | null>(`${getPoolPath(accountId, poolId)}/health`);
  return Object.entries(health?.pop_health ?? {}).flatMap(([location, locationHealth]) =>
    (locationHealth?.origins ?? [])
      .flatMap(healthByAddress => Object.entries(healthByAddress))
      .map(([address, originHealth]) => ({ ...originHealth, location, address })),
  );
}
