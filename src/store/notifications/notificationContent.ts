import type { ActivityEntry } from '../../core/activity/activityEntry';
import type { Zone, ZoneStatus } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import type { LocalNotification } from '../../services/appServices';
import type { NavigationRequest } from '../navigation/navigationRequestSlice';

const t = getTranslator('device');
const tErrors = getTranslator('errors');
const tZones = getTranslator('zones');

export interface ZoneStatusChange {
  connectionId: string;
  zone: Zone;
  previousStatus: ZoneStatus;
}

/** With `isRedacted`, the text names no domain and no resource. */
export function createFailureNotification(
  entry: ActivityEntry,
  isRedacted: boolean,
): LocalNotification {
  const title = t(entry.isOutcomeUnknown ? 'alerts.changeUnconfirmed' : 'alerts.changeFailed');
  const cause = tErrors(`${entry.error?.kind ?? 'unexpected'}.title`);
  return {
    id: `change/${entry.id}`,
    title:
      isRedacted || entry.zoneName === undefined
        ? title
        : t('alerts.titleWithZone', { title, zoneName: entry.zoneName }),
    body: isRedacted
      ? t('alerts.redactedBody')
      : t('alerts.failureBody', { summary: entry.summary, cause }),
    data: { connectionId: entry.connectionId, entryId: entry.id },
  };
}

/** With `isRedacted`, the text names no domain. */
export function createZoneStatusNotification(
  { connectionId, zone, previousStatus }: ZoneStatusChange,
  isRedacted: boolean,
): LocalNotification {
  const statuses = {
    before: tZones(`status.${previousStatus}`),
    after: tZones(`status.${zone.status}`),
  };
  return {
    id: `zone/${connectionId}/${zone.id}`,
    title: isRedacted ? t('alerts.zoneStatusChanged') : zone.displayName,
    body: isRedacted ? t('alerts.redactedBody') : t('alerts.zoneStatusBody', statuses),
    data: { connectionId, zoneId: zone.id },
  };
}

export function parseNotificationData({
  connectionId,
  entryId,
  zoneId,
}: LocalNotification['data']): NavigationRequest | null {
  if (entryId !== undefined) {
    return { connectionId, destination: { type: 'activityEntry', entryId } };
  }
  return zoneId === undefined ? null : { connectionId, destination: { type: 'zone', zoneId } };
}
