import { z } from 'zod';

import {
  CRON_FREQUENCIES,
  DEFAULT_CRON_SCHEDULE,
  EVERY_DAY,
  MONDAY_TO_FRIDAY,
  normalizeCron,
  parseCron,
  serializeCron,
} from '../../../core/workers/cronSchedule';
import { getTranslator } from '../../../i18n';

const t = getTranslator('workerSchedules');

export const FREQUENCY_CHOICES = [...CRON_FREQUENCIES, 'custom'] as const;
export const DAY_PRESETS = ['everyDay', 'weekdays', 'chosen'] as const;

export const scheduleFormSchema = z
  .object({
    frequency: z.enum(FREQUENCY_CHOICES),
    minuteInterval: z.number(),
    hourInterval: z.number(),
    minute: z.number(),
    hour: z.number(),
    dayPreset: z.enum(DAY_PRESETS),
    weekdays: z.array(z.number()),
    dayOfMonth: z.number(),
    expression: z.string(),
  })
  .refine(
    ({ frequency, expression }) => frequency !== 'custom' || normalizeCron(expression) !== null,
    { path: ['expression'], error: t('form.invalidExpression') },
  )
  .refine(
    ({ frequency, dayPreset, weekdays }) =>
      frequency !== 'days' || dayPreset !== 'chosen' || weekdays.length > 0,
    { path: ['weekdays'], error: t('form.chooseDays') },
  );

export type ScheduleFormValues = z.infer<typeof scheduleFormSchema>;

/** `weekdays` must be sorted. */
export function getDayPreset(weekdays: readonly number[]): ScheduleFormValues['dayPreset'] {
  if (weekdays.length === EVERY_DAY.length) {
    return 'everyDay';
  }
  return weekdays.join() === MONDAY_TO_FRIDAY.join() ? 'weekdays' : 'chosen';
}

export function toFormValues(cron: string | undefined): ScheduleFormValues {
  const schedule = cron === undefined ? DEFAULT_CRON_SCHEDULE : parseCron(cron);
  const { weekdays, ...fields } = schedule ?? DEFAULT_CRON_SCHEDULE;
  const dayPreset = getDayPreset(weekdays);
  return {
    ...fields,
    frequency: schedule?.frequency ?? 'custom',
    dayPreset,
    weekdays: dayPreset === 'everyDay' ? [] : weekdays,
    expression: cron ?? '',
  };
}

export function toCron({
  frequency,
  dayPreset,
  expression,
  ...fields
}: ScheduleFormValues): string {
  if (frequency === 'custom') {
    return normalizeCron(expression) ?? expression;
  }
  const weekdays = { everyDay: EVERY_DAY, weekdays: MONDAY_TO_FRIDAY, chosen: fields.weekdays }[
    dayPreset
  ];
  return serializeCron({ ...fields, frequency, weekdays });
}
