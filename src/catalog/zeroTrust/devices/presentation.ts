import { millisecondsInDay } from 'date-fns/constants';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { LucideIcon } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, formatUnknownValue } from '../../../i18n/format';
import type { EnrolledDevice } from '../../../services/provider/enrolledDevices';
import type { ExplainedStatus } from '../../shared';

const t = getTranslator('enrolledDevices');

const PLATFORMS = ['mac', 'windows', 'linux', 'ios', 'android', 'chromeos'] as const;
const STATE_TONES = { active: 'success', idle: 'warning', unregistered: 'neutral' } as const;
const IDLE_AFTER_MS = 30 * millisecondsInDay;

function getState(device: EnrolledDevice): keyof typeof STATE_TONES {
  if (device.active_registrations === 0) {
    return 'unregistered';
  }
  return Date.now() - Date.parse(device.last_seen_at ?? '') < IDLE_AFTER_MS ? 'active' : 'idle';
}

export function describeDeviceStatus(device: EnrolledDevice): ExplainedStatus {
  const state = getState(device);
  return {
    label: t(`statuses.${state}`),
    tone: STATE_TONES[state],
    explanation: t(`explanations.${state}`),
  };
}

export function getDeviceIcon({ device_type: type }: EnrolledDevice): LucideIcon {
  return type === 'ios' || type === 'android' ? Smartphone : Laptop;
}

export function formatDeviceName(device: EnrolledDevice): string {
  return device.name || device.model || t('unnamed');
}

export function formatLastSeen({ last_seen_at: lastSeenAt }: EnrolledDevice): string {
  return lastSeenAt ? t('lastSeen', { time: formatRelativeTime(lastSeenAt) }) : t('neverSeen');
}

export function formatSystem(device: EnrolledDevice): string {
  const platform = PLATFORMS.find(known => known === device.device_type);
  const name = platform ? t(`platforms.${platform}`) : formatUnknownValue(device.device_type);
  return `${name} ${device.os_version ?? ''}`.trim();
}

export function formatModel({ manufacturer, model }: EnrolledDevice): string {
  return [manufacturer, model].filter(Boolean).join(' ');
}
