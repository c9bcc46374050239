import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTieredCacheSetting } from '../../../services/provider/tieredCache';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const tieredCacheSettingQuery = defineProviderQuery({
  name: 'tieredCacheSetting',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId, settingId }: ZoneScope & { settingId: string }) =>
    getTieredCacheSetting(client, zoneId, settingId),
});
