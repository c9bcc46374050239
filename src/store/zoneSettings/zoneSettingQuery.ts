import type { ZoneScope } from '../../core/scope/providerScope';
import { getZoneSetting } from '../../services/provider/zoneSettings';
import { defineProviderQuery } from '../queries/defineProviderQuery';

export const zoneSettingQuery = defineProviderQuery({
  name: 'zoneSetting',
  permission: 'zoneSettings.read',
  fetch: (client, { zoneId, settingId }: ZoneScope & { settingId: string }) =>
    getZoneSetting(client, zoneId, settingId),
});
