import { encodePath, type ProviderClient } from './client';
import type { ZoneSetting } from './zoneSettings';

export const TIERED_CACHING_ID = 'tiered_caching';
export const SMART_TOPOLOGY_ID = 'tiered_cache_smart_topology_enable';

// The `argo` path needs no Argo subscription.
function getSettingPath(zoneId: string, settingId: string): string {
  const product = settingId === TIERED_CACHING_ID ? 'argo' : 'cache';
  return encodePath`/zones/${zoneId}/${product}/${settingId}`;
}

export function getTieredCacheSetting(
  client: ProviderClient,
  zoneId: string,
  settingId: string,
): Promise<ZoneSetting> {
  return client.get(getSettingPath(zoneId, settingId));
}

export function updateTieredCacheSetting(
  client: ProviderClient,
  zoneId: string,
  settingId: string,
  value: unknown,
): Promise<ZoneSetting> {
  return client.patch(getSettingPath(zoneId, settingId), { value });
}
