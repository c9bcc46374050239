import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import type { ActivityEntry } from './activityEntry';

export const EXPORT_PERIODS = [
  'last7Days',
  'last30Days',
  'last90Days',
  'thisMonth',
  'lastMonth',
  'allTime',
] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

const DAY_COUNTS = { last7Days: 7, last30Days: 30, last90Days: 90 };

/** Boundaries are midnights in the device's time zone. `end` is exclusive, and today counts as a day. */
function getPeriodRange(period: ExportPeriod, currentTime: number): { start: Date; end?: Date } {
  const monthStart = startOfMonth(currentTime);
  switch (period) {
    case 'allTime':
      return { start: new Date(0) };
    case 'thisMonth':
      return { start: monthStart };
    case 'lastMonth':
      return { start: subMonths(monthStart, 1), end: monthStart };
    default:
      return { start: startOfDay(subDays(currentTime, DAY_COUNTS[period] - 1)) };
  }
}

export function filterByPeriod(
  entries: readonly ActivityEntry[],
  period: ExportPeriod,
  currentTime: number,
): ActivityEntry[] {
  const { start, end } = getPeriodRange(period, currentTime);
  // UTC timestamps of equal length compare as text, so no entry needs parsing.
  const startsAt = start.toISOString();
  const endsAt = end?.toISOString();
  return entries.filter(({ at }) => at >= startsAt && (endsAt === undefined || at < endsAt));
}
