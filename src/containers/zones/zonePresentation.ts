import type { Status } from '../../components';
import type { Zone, ZoneStatus } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import type { Tone } from '../../theme';

const t = getTranslator('zones');

export const ZONE_STATUS_TONES: Record<ZoneStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  initializing: 'accent',
  moved: 'danger',
  deleted: 'danger',
  unknown: 'neutral',
};

export function getZoneStatus({ status, paused }: Zone): Status {
  if (paused && status === 'active') {
    return { label: t('paused'), tone: 'neutral' };
  }
  return { label: t(`status.${status}`), tone: ZONE_STATUS_TONES[status] };
}

export function formatZonePlan({ plan, planName }: Zone): string {
  return plan === null ? (planName ?? t('plan.unknown')) : t(`plan.${plan}`);
}
