import { catchErrorKinds } from '../../core/errors/providerError';
import { formatHostname } from '../../core/network/hostname';
import {
  ZONE_PLANS,
  ZONE_STATUSES,
  type Account,
  type Inventory,
  type Zone,
} from '../../core/zone/zone';
import { encodePath, listAllPages, type ProviderClient } from './client';

export interface ZoneResponse {
  id: string;
  name: string;
  account: { id: string; name?: string | null };
  status?: string;
  paused?: boolean;
  name_servers?: string[] | null;
  plan?: { legacy_id?: string; name?: string } | null;
  permissions?: string[] | null;
}

const PAGE_SIZE = 50;

export function toZone(response: ZoneResponse): Zone {
  return {
    id: response.id,
    accountId: response.account.id,
    name: response.name,
    displayName: formatHostname(response.name),
    status: ZONE_STATUSES.find(status => status === response.status) ?? 'unknown',
    paused: response.paused ?? false,
    nameServers: response.name_servers ?? [],
    plan: ZONE_PLANS.find(plan => plan === response.plan?.legacy_id) ?? null,
    planName: response.plan?.name ?? null,
    permissionEntries: response.permissions ?? [],
  };
}

export async function getZone(client: ProviderClient, zoneId: string): Promise<Zone> {
  return toZone(await client.get(encodePath`/zones/${zoneId}`));
}

/** Queues a check of a pending zone's name servers. The status changes later, if it passes. */
export function requestActivationCheck(client: ProviderClient, zoneId: string): Promise<unknown> {
  return client.put(encodePath`/zones/${zoneId}/activation_check`);
}

function removeDuplicateIds<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/**
 * Lists accounts and zones concurrently. A token that may not list one of them gets an empty list.
 * `/accounts` is empty for a zone-scoped token, so each zone contributes its account too.
 */
export async function fetchInventory(client: ProviderClient): Promise<Inventory> {
  const [zones, accounts] = await Promise.all([
    catchErrorKinds(
      listAllPages<ZoneResponse>(client, '/zones', { pageSize: PAGE_SIZE }),
      'permissionDenied',
    ),
    catchErrorKinds(
      listAllPages<Account>(client, '/accounts', { pageSize: PAGE_SIZE }),
      'permissionDenied',
    ),
  ]);
  const allAccounts = [...(accounts ?? []), ...(zones ?? []).map(zone => zone.account)];
  return {
    accounts: removeDuplicateIds(allAccounts).map(({ id, name }) => ({ id, name: name ?? id })),
    zones: removeDuplicateIds(zones ?? [])
      .map(toZone)
      .sort((left, right) => (left.displayName < right.displayName ? -1 : 1)),
  };
}
