import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery, type QueryResult } from '../../../hooks';
import { encodePath } from '../../../services/provider/client';
import type { ZoneSetting } from '../../../services/provider/zoneSettings';
import { zoneSettingQuery } from '../../../store/zoneSettings/zoneSettingQuery';
import type { ZoneItem } from '../workspaceItem';

/** The access fields of every item that the Zone Settings permission covers. */
export const ZONE_SETTINGS_ACCESS = {
  type: 'zone',
  requiredPermission: 'zoneSettings.read',
  otherPermissions: ['zoneSettings.edit'],
  getProbePath: ({ zoneId }) => encodePath`/zones/${zoneId}/settings/security_level`,
} as const satisfies Partial<ZoneItem>;

export function useZoneSetting(scope: ZoneScope, settingId: string): QueryResult<ZoneSetting> {
  return useProviderQuery(zoneSettingQuery, { ...scope, settingId });
}
