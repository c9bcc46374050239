import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface TunnelRouteInput {
  network: string;
  tunnel_id: string;
  /** Omitting it selects the default network. */
  virtual_network_id?: string | null;
  comment?: string | null;
}

export interface TunnelRoute extends TunnelRouteInput {
  id: string;
  created_at?: string | null;
  // Only the list response has the names.
  tunnel_name?: string | null;
  virtual_network_name?: string | null;
}

interface VirtualNetworkInput {
  name: string;
  comment?: string | null;
  is_default_network?: boolean;
}

export interface VirtualNetwork extends VirtualNetworkInput {
  id: string;
  created_at?: string | null;
}

const LIST_OPTIONS = { pageSize: 1000, query: { is_deleted: false } };

function getRoutesPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/teamnet/routes`;
}

function getNetworksPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/teamnet/virtual_networks`;
}

export function listTunnelRoutes(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<TunnelRoute>,
): Promise<TunnelRoute[]> {
  return listAllPages(client, getRoutesPath(accountId), { ...options, ...LIST_OPTIONS });
}

export function getTunnelRoute(
  client: ProviderClient,
  accountId: string,
  routeId: string,
): Promise<TunnelRoute> {
  return client.get(getRoutesPath(accountId) + encodePath`/${routeId}`);
}

export function createTunnelRoute(
  client: ProviderClient,
  accountId: string,
  input: TunnelRouteInput,
): Promise<TunnelRoute> {
  return client.post(getRoutesPath(accountId), input);
}

export function updateTunnelRoute(
  client: ProviderClient,
  accountId: string,
  routeId: string,
  input: TunnelRouteInput,
): Promise<TunnelRoute> {
  return client.patch(getRoutesPath(accountId) + encodePath`/${routeId}`, input);
}

export function deleteTunnelRoute(
  client: ProviderClient,
  accountId: string,
  routeId: string,
): Promise<unknown> {
  return client.delete(getRoutesPath(accountId) + encodePath`/${routeId}`);
}

export function listVirtualNetworks(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<VirtualNetwork>,
): Promise<VirtualNetwork[]> {
  return listAllPages(client, getNetworksPath(accountId), { ...options, ...LIST_OPTIONS });
}

export function getVirtualNetwork(
  client: ProviderClient,
  accountId: string,
  networkId: string,
): Promise<VirtualNetwork> {
  return client.get(getNetworksPath(accountId) + encodePath`/${networkId}`);
}

export function createVirtualNetwork(
  client: ProviderClient,
  accountId: string,
  input: VirtualNetworkInput,
): Promise<VirtualNetwork> {
  return client.post(getNetworksPath(accountId), input);
}

export function updateVirtualNetwork(
  client: ProviderClient,
  accountId: string,
  networkId: string,
  input: Partial<VirtualNetworkInput>,
): Promise<VirtualNetwork> {
  return client.patch(getNetworksPath(accountId) + encodePath`/${networkId}`, input);
}

export function deleteVirtualNetwork(
  client: ProviderClient,
  accountId: string,
  networkId: string,
): Promise<unknown> {
  return client.delete(getNetworksPath(accountId) + encodePath`/${networkId}`);
}
