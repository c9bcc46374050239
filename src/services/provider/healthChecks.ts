import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

/** The API requires `name` and `address` in every write, even one that only sets `suspended`. */
export interface HealthCheckInput {
  name: string;
  address: string;
  description?: string | null;
  type?: string | null;
  suspended?: boolean | null;
  /** In seconds. */
  interval?: number | null;
  consecutive_fails?: number | null;
  /** `null` lets the provider choose. */
  check_regions?: string[] | null;
  http_config?: {
    port?: number | null;
    path?: string | null;
    expected_codes?: string[] | null;
  } | null;
  tcp_config?: { port?: number | null } | null;
}

export interface HealthCheck extends HealthCheckInput {
  id: string;
  status?: string | null;
  failure_reason?: string | null;
}

export function getHealthChecksPath(zoneId: string): string {
  return encodePath`/zones/${zoneId}/healthchecks`;
}

function getCheckPath(zoneId: string, checkId: string): string {
  return getHealthChecksPath(zoneId) + encodePath`/${checkId}`;
}

export function listHealthChecks(
  client: ProviderClient,
  zoneId: string,
  options?: ListOptions<HealthCheck>,
): Promise<HealthCheck[]> {
  return listAllPages(client, getHealthChecksPath(zoneId), { ...options, pageSize: 100 });
}

export function getHealthCheck(
  client: ProviderClient,
  zoneId: string,
  checkId: string,
): Promise<HealthCheck> {
  return client.get(getCheckPath(zoneId, checkId));
}

export function createHealthCheck(
  client: ProviderClient,
  zoneId: string,
  input: HealthCheckInput,
): Promise<HealthCheck> {
  return client.post(getHealthChecksPath(zoneId), input);
}

export function updateHealthCheck(
  client: ProviderClient,
  zoneId: string,
  checkId: string,
  input: HealthCheckInput,
): Promise<HealthCheck> {
  return client.patch(getCheckPath(zoneId, checkId), input);
}

export function deleteHealthCheck(
  client: ProviderClient,
  zoneId: string,
  checkId: string,
): Promise<unknown> {
  return client.delete(getCheckPath(zoneId, checkId));
}
