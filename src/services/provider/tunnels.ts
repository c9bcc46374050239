import type { IngressRule } from '../../core/tunnel/ingress';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface Tunnel {
  id: string;
  name: string;
  status?: string | null;
  config_src?: string | null;
  created_at?: string | null;
  conns_active_at?: string | null;
  conns_inactive_at?: string | null;
}

/** One running `cloudflared` process. */
export interface TunnelConnector {
  id: string;
  version?: string | null;
  run_at?: string | null;
  conns?:
    | { colo_name?: string | null; origin_ip?: string | null; is_pending_reconnect?: boolean }[]
    | null;
}

interface TunnelConfiguration {
  version?: number;
  config?: { ingress?: IngressRule[] | null } | null;
}

function getTunnelsPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/cfd_tunnel`;
}

function getTunnelPath(accountId: string, tunnelId: string): string {
  return getTunnelsPath(accountId) + encodePath`/${tunnelId}`;
}

export function listTunnels(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<Tunnel>,
): Promise<Tunnel[]> {
  return listAllPages(client, getTunnelsPath(accountId), {
    ...options,
    pageSize: 1000,
    query: { is_deleted: false },
  });
}

export function getTunnel(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
): Promise<Tunnel> {
  return client.get(getTunnelPath(accountId, tunnelId));
}

export function createTunnel(
  client: ProviderClient,
  accountId: string,
  name: string,
): Promise<Tunnel> {
  return client.post(getTunnelsPath(accountId), { name, config_src: 'cloudflare' });
}

export function renameTunnel(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
  name: string,
): Promise<Tunnel> {
  return client.patch(getTunnelPath(accountId, tunnelId), { name });
}

export function deleteTunnel(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
): Promise<unknown> {
  return client.delete(getTunnelPath(accountId, tunnelId));
}

// A tunnel's own `connections` field is deprecated and empty.
export async function listTunnelConnectors(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
): Promise<TunnelConnector[]> {
  const path = `${getTunnelPath(accountId, tunnelId)}/connections`;
  return (await client.get<TunnelConnector[] | null>(path)) ?? [];
}

/** Without `connectorId`, it drops the connections of every connector. */
export function deleteTunnelConnections(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
  connectorId?: string,
): Promise<unknown> {
  return client.delete(`${getTunnelPath(accountId, tunnelId)}/connections`, undefined, {
    client_id: connectorId,
  });
}

export function getTunnelToken(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
): Promise<string> {
  return client.get(`${getTunnelPath(accountId, tunnelId)}/token`);
}

export async function getTunnelConfiguration(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
): Promise<TunnelConfiguration> {
  const path = `${getTunnelPath(accountId, tunnelId)}/configurations`;
  return (await client.get<TunnelConfiguration | null>(path)) ?? {};
}

/** PUT replaces the whole configuration, so `editRules` is applied to a fresh copy. */
export async function updateTunnelIngress(
  client: ProviderClient,
  accountId: string,
  tunnelId: string,
  editRules: (rules: IngressRule[], version: number | undefined) => IngressRule[],
): Promise<unknown> {
  const { config, version } = await getTunnelConfiguration(client, accountId, tunnelId);
  return client.put(`${getTunnelPath(accountId, tunnelId)}/configurations`, {
    config: { ...config, ingress: editRules(config?.ingress ?? [], version) },
  });
}
