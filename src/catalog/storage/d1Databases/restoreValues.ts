import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { Option } from '../../../components';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';
import { formatDate, formatDateTime } from '../../../i18n/format';
import type { D1RestorePoint } from '../../../services/provider/d1Databases';

const t = getTranslator('d1Databases');

const HISTORY_DAY_COUNT = 30;
const DEFAULT_AGE_MS = 3_600_000;

export interface RestoreValues {
  mode: 'time' | 'bookmark';
  /** Local midnight, in milliseconds since the Unix epoch. */
  day: number;
  hour: number;
  minute: number;
  bookmark: string;
}

function getRestoreTime({ day, hour, minute }: RestoreValues): number {
  return new Date(day).setHours(hour, minute);
}

export function createRestoreSchema(
  getCurrentTime: () => number,
): z.ZodType<RestoreValues, RestoreValues> {
  return z
    .object({
      mode: z.enum(['time', 'bookmark']),
      day: z.number(),
      hour: z.number(),
      minute: z.number(),
      // Wrangler prints a bookmark in quotes.
      bookmark: z
        .string()
        .overwrite(text => removeInvisibleCharacters(text).replace(/[\s'"‘’“”]/g, '')),
    })
    .refine(values => values.mode !== 'time' || getRestoreTime(values) <= getCurrentTime(), {
      path: ['hour'],
      error: t('restore.futureTime'),
    })
    .refine(
      ({ mode, bookmark }) => mode !== 'bookmark' || /^[\da-f]+(-[\da-f]+)+$/i.test(bookmark),
      { path: ['bookmark'], error: t('restore.invalidBookmark') },
    );
}

export function getInitialRestoreValues(currentTime: number): RestoreValues {
  const date = new Date(currentTime - DEFAULT_AGE_MS);
  return {
    mode: 'time',
    day: startOfDay(date).getTime(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    bookmark: '',
  };
}

export function getRestoreDayOptions(currentTime: number): Option<number>[] {
  return Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, dayCount) => {
    const value = startOfDay(subDays(currentTime, dayCount)).getTime();
    return { value, label: dayCount === 0 ? t('restore.today') : formatDate(value) };
  });
}

export function toRestorePoint(values: RestoreValues): D1RestorePoint {
  return values.mode === 'time'
    ? { timestamp: new Date(getRestoreTime(values)).toISOString() }
    : { bookmark: values.bookmark };
}

export function formatRestorePoint(values: RestoreValues): string {
  return values.mode === 'time' ? formatDateTime(getRestoreTime(values)) : values.bookmark;
}
