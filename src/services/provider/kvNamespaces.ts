import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface KvNamespace {
  id: string;
  title: string;
  jurisdiction?: string | null;
}

export interface KvNamespaceTarget {
  accountId: string;
  namespaceId: string;
}

export function getKvNamespacesPath({ accountId }: { accountId: string }): string {
  return encodePath`/accounts/${accountId}/storage/kv/namespaces`;
}

export function getKvNamespacePath(target: KvNamespaceTarget): string {
  return getKvNamespacesPath(target) + encodePath`/${target.namespaceId}`;
}

export function listKvNamespaces(
  client: ProviderClient,
  account: { accountId: string },
  options?: ListOptions<KvNamespace>,
): Promise<KvNamespace[]> {
  return listAllPages(client, getKvNamespacesPath(account), { ...options, pageSize: 1000 });
}

export function getKvNamespace(
  client: ProviderClient,
  target: KvNamespaceTarget,
): Promise<KvNamespace> {
  return client.get(getKvNamespacePath(target));
}

export function createKvNamespace(
  client: ProviderClient,
  account: { accountId: string },
  title: string,
): Promise<KvNamespace> {
  return client.post(getKvNamespacesPath(account), { title });
}

export function renameKvNamespace(
  client: ProviderClient,
  target: KvNamespaceTarget,
  title: string,
): Promise<KvNamespace> {
  return client.put(getKvNamespacePath(target), { title });
}

export function deleteKvNamespace(
  client: ProviderClient,
  target: KvNamespaceTarget,
): Promise<unknown> {
  return client.delete(getKvNamespacePath(target));
}
