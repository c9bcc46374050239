import { z } from 'zod';

import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import type { Queue, QueueSettings } from '../../../services/provider/queues';
import { createNameSchema } from '../../shared';

const t = getTranslator('queues');
const tCommon = getTranslator('common');

const PROVIDER_DEFAULT_RETENTION_SECONDS = 345_600;

export interface QueueFormValues {
  name: string;
  delaySeconds: number;
  retentionSeconds: number;
}

// One day is the longest retention that every plan accepts.
export const NEW_QUEUE_VALUES: QueueFormValues = {
  name: '',
  delaySeconds: 0,
  retentionSeconds: 86_400,
};

export function createQueueSchema(isNew: boolean): z.ZodType<QueueFormValues, QueueFormValues> {
  return z
    .object({
      name: isNew
        ? createNameSchema(/^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/, t('form.invalidName'))
        : z.string(),
      delaySeconds: z.number(),
      retentionSeconds: z.number(),
    })
    .refine(values => values.retentionSeconds > values.delaySeconds, {
      path: ['retentionSeconds'],
      error: t('form.expiresBeforeDelivery'),
    });
}

export function toFormValues({ queue_name, settings }: Queue): QueueFormValues {
  return {
    name: queue_name,
    delaySeconds: settings?.delivery_delay ?? 0,
    retentionSeconds: settings?.message_retention_period ?? PROVIDER_DEFAULT_RETENTION_SECONDS,
  };
}

export function toQueueSettings({
  delaySeconds,
  retentionSeconds,
}: QueueFormValues): QueueSettings {
  return { delivery_delay: delaySeconds, message_retention_period: retentionSeconds };
}

export function formatQueueDuration(seconds: number): string {
  return seconds === 0 ? tCommon('none') : formatDuration(seconds);
}

export function describeQueueTiming({
  delaySeconds,
  retentionSeconds,
}: QueueFormValues): FieldValue[] {
  return [
    { label: t('fields.delay'), value: formatQueueDuration(delaySeconds) },
    { label: t('fields.retention'), value: formatQueueDuration(retentionSeconds) },
  ];
}
