import { listHealthIssues, type HealthIssue } from '../../core/zone/healthIssues';
import { useOptionalProviderQuery, usePermissionState } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatNeededPermission } from '../../i18n/describeError';
import { zoneSettingQuery } from '../../store/zoneSettings/zoneSettingQuery';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { formatSettingValue } from '../zoneSettings/settingDefinitions';
import { useSettingValue } from '../zoneSettings/useSettingValue';

const tCommon = getTranslator('common');

type IssueTone = 'danger' | 'warning';

const WEAK_SSL_TONES: Partial<Record<string, IssueTone>> = { off: 'danger', flexible: 'warning' };

export interface ZoneHealth {
  issues: HealthIssue[];
  sslMode: string | undefined;
  /** The mode, or the reason that it is not known. `undefined` while it loads. */
  sslLabel: string | undefined;
  /** Present for a weak mode only. */
  sslTone: IssueTone | undefined;
}

export function getIssueTone(issue: HealthIssue): IssueTone {
  return issue === 'moved' || issue === 'deleted' || issue === 'sslOff' ? 'danger' : 'warning';
}

export function useZoneHealth({ zone, scope }: ZoneTabProps): ZoneHealth {
  const isDenied = usePermissionState(scope, 'zoneSettings.read').status === 'denied';
  const sslQuery = useOptionalProviderQuery(zoneSettingQuery, { ...scope, settingId: 'ssl' });
  const sslMode = useSettingValue(sslQuery).value;
  const developmentMode = useSettingValue(
    useOptionalProviderQuery(zoneSettingQuery, { ...scope, settingId: 'development_mode' }),
  ).value;

  function getSslLabel(): string | undefined {
    if (isDenied) {
      return formatNeededPermission('zoneSettings.read');
    }
    if (sslQuery.data !== undefined) {
      return formatSettingValue('ssl', sslMode);
    }
    return sslQuery.error && tCommon('unknown');
  }

  return {
    issues: listHealthIssues(zone, { sslMode, developmentMode }),
    sslMode,
    sslLabel: getSslLabel(),
    sslTone: WEAK_SSL_TONES[sslMode ?? ''],
  };
}
