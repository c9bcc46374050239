import { millisecondsInDay } from 'date-fns/constants';

import { getTranslator } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import type { SortOrder } from './lists/sortOrders';

const t = getTranslator('expiry');

export type OptionalTimestamp = string | null | undefined;

/** Counts a started day as a whole one. Without a valid `expiresAt`, the result is `Infinity`. */
export function getDaysLeft(expiresAt: OptionalTimestamp): number {
  const remainingMs = Date.parse(expiresAt ?? '') - Date.now();
  return Number.isNaN(remainingMs) ? Infinity : Math.ceil(remainingMs / millisecondsInDay);
}

/** "12 days left", "Expired 3 days ago" */
export function formatDaysLeft(expiresAt: OptionalTimestamp): string | undefined {
  const dayCount = getDaysLeft(expiresAt);
  if (dayCount === Infinity) {
    return undefined;
  }
  return dayCount > 0
    ? t('daysLeft', { count: dayCount })
    : t('expired', { time: formatRelativeTime(expiresAt) });
}

export function sortByExpiry<Item>(getExpiry: (item: Item) => OptionalTimestamp): SortOrder<Item> {
  return {
    label: t('sort'),
    compare: (left, right) => getDaysLeft(getExpiry(left)) - getDaysLeft(getExpiry(right)) || 0,
  };
}
