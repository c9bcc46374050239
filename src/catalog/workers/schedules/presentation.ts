import cronstrue from 'cronstrue';

import type { Option } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { parseCron } from '../../../core/workers/cronSchedule';
import { getTranslator } from '../../../i18n';
import { formatList, formatRelativeTime } from '../../../i18n/format';
import { formatTwoDigits } from '../../shared';
import { getDayPreset } from './formValues';

const t = getTranslator('workerSchedules');

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export const WEEKDAY_OPTIONS: Option<number>[] = WEEKDAY_KEYS.map((key, index) => ({
  value: index + 1,
  label: t(`weekdays.${key}`),
}));

function formatCustomSchedule(cron: string): string {
  try {
    const description = cronstrue.toString(cron, {
      use24HourTimeFormat: true,
      dayOfWeekStartIndexZero: false,
    });
    return t('sentences.custom', { description });
  } catch {
    return t('sentences.unknown');
  }
}

/** "Every weekday at 09:00 UTC" */
export function formatCron(cron: string): string {
  const schedule = parseCron(cron);
  if (schedule === null) {
    return formatCustomSchedule(cron);
  }
  const minute = formatTwoDigits(schedule.minute);
  const time = `${formatTwoDigits(schedule.hour)}:${minute}`;
  switch (schedule.frequency) {
    case 'minutes':
      return t('sentences.minutes', { count: schedule.minuteInterval });
    case 'hours':
      return t('sentences.hours', { count: schedule.hourInterval, minute });
    case 'monthly':
      return t('sentences.monthly', { day: schedule.dayOfMonth, time });
    case 'days': {
      const dayPreset = getDayPreset(schedule.weekdays);
      const dayNames = WEEKDAY_OPTIONS.filter(({ value }) => schedule.weekdays.includes(value)).map(
        ({ label }) => label,
      );
      return dayPreset === 'chosen'
        ? t('sentences.days', { days: formatList(dayNames), time })
        : t(`sentences.${dayPreset}`, { time });
    }
  }
}

/** Rounds up to one minute, because a future run must not read "just now". */
export function formatTimeUntilRun(runTime: number, currentTime: number): string {
  return formatRelativeTime(Math.max(runTime, currentTime + 60_000), currentTime);
}

export function describeCron(cron: string): FieldValue[] {
  return [
    { label: t('fields.schedule'), value: formatCron(cron) },
    { label: t('fields.expression'), value: cron },
  ];
}
