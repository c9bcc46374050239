import { encodePath, type ProviderClient } from './client';

export interface IpList {
  id: string;
  /** Rule expressions refer to the list as `$name`. */
  name: string;
  kind: string;
  description?: string | null;
  num_items?: number | null;
  num_referencing_filters?: number | null;
  created_on?: string | null;
  modified_on?: string | null;
}

function getListsPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/rules/lists`;
}

// The API also returns redirect, hostname and ASN lists, and has no filter for `kind`.
export async function listIpLists(client: ProviderClient, accountId: string): Promise<IpList[]> {
  const lists = await client.get<IpList[] | null>(getListsPath(accountId));
  return (lists ?? []).filter(list => list.kind === 'ip');
}
