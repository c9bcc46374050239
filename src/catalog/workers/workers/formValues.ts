import { z } from 'zod';

import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import type { WorkerScript } from '../../../services/provider/workers';

const t = getTranslator('workers');

export const workerFormSchema = z.object({
  isPublic: z.boolean(),
  hasPreviews: z.boolean(),
  isLogging: z.boolean(),
  samplingRate: z.number(),
  hasLogpush: z.boolean(),
});

export type WorkerFormValues = z.infer<typeof workerFormSchema>;

export function toFormValues({
  subdomain,
  observability,
  logpush,
}: WorkerScript): WorkerFormValues {
  return {
    isPublic: subdomain?.enabled ?? false,
    hasPreviews: subdomain?.previews_enabled ?? false,
    isLogging: observability?.logs?.enabled ?? observability?.enabled ?? false,
    samplingRate: observability?.logs?.head_sampling_rate ?? observability?.head_sampling_rate ?? 1,
    hasLogpush: logpush ?? false,
  };
}

export function applyFormValues(worker: WorkerScript, values: WorkerFormValues): WorkerScript {
  const { observability } = worker;
  const { isLogging, samplingRate } = toFormValues(worker);
  const hasLogEdits = values.isLogging !== isLogging || values.samplingRate !== samplingRate;
  // `logs` overrides the top-level settings, so an edit sets both.
  const logSettings = { enabled: values.isLogging, head_sampling_rate: values.samplingRate };
  return {
    ...worker,
    logpush: values.hasLogpush,
    subdomain: {
      ...worker.subdomain,
      enabled: values.isPublic,
      previews_enabled: values.hasPreviews,
    },
    observability: hasLogEdits
      ? { ...observability, ...logSettings, logs: { ...observability?.logs, ...logSettings } }
      : observability,
  };
}

export function formatSamplingRate(samplingRate: number): string {
  return `${Number((samplingRate * 100).toPrecision(4))}%`;
}

export function describeSettings(values: WorkerFormValues): FieldValue[] {
  return [
    { label: t('fields.isPublic'), value: formatOnOff(values.isPublic) },
    { label: t('fields.hasPreviews'), value: formatOnOff(values.hasPreviews) },
    { label: t('fields.isLogging'), value: formatOnOff(values.isLogging) },
    ...(values.isLogging
      ? [{ label: t('fields.samplingRate'), value: formatSamplingRate(values.samplingRate) }]
      : []),
    { label: t('fields.hasLogpush'), value: formatOnOff(values.hasLogpush) },
  ];
}
