import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatNumber, formatUnknownValue } from '../../../i18n/format';
import type { QueueStatus, WaitingRoom } from '../../../services/provider/waitingRooms';
import type { ExplainedStatus } from '../../shared';
import type { RoomFormValues } from './formValues';

const t = getTranslator('waitingRooms');
const tCommon = getTranslator('common');
const methodLabels: Partial<Record<string, string>> = t('methods', { returnObjects: true });

const QUEUE_STATUSES = ['not_queueing', 'queueing', 'event_prequeueing'] as const;
const TONES = {
  not_queueing: 'success',
  queueing: 'warning',
  event_prequeueing: 'accent',
  queueAll: 'danger',
  suspended: 'neutral',
  enabled: 'accent',
} as const;

function getStatusName(room: WaitingRoom, queue: QueueStatus | undefined): keyof typeof TONES {
  if (room.suspended) {
    return 'suspended';
  }
  if (room.queue_all) {
    return 'queueAll';
  }
  return QUEUE_STATUSES.find(status => status === queue?.status) ?? 'enabled';
}

export function describeStatus(room: WaitingRoom, queue?: QueueStatus): ExplainedStatus {
  const name = getStatusName(room, queue);
  return { ...t(`statuses.${name}`, { returnObjects: true }), tone: TONES[name] };
}

export function formatQueueingMethod({ queueing_method: method }: WaitingRoom): string {
  return methodLabels[method ?? 'fifo'] ?? formatUnknownValue(method);
}

export function describeLimits(values: RoomFormValues): FieldValue[] {
  return [
    { label: t('fields.maxActiveCount'), value: formatNumber(Number(values.maxActiveCount)) },
    {
      label: t('fields.admissionsPerMinute'),
      value: formatNumber(Number(values.admissionsPerMinute)),
    },
    {
      label: t('fields.sessionMinutes'),
      value: formatDuration(Number(values.sessionMinutes) * 60),
    },
  ];
}

export function describeRoom(values: RoomFormValues): FieldValue[] {
  return [
    { label: tCommon('name'), value: values.name },
    { label: t('fields.address'), value: values.address },
    ...describeLimits(values),
    { label: t('fields.description'), value: values.description },
  ];
}
