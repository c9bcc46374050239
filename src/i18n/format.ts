import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDuration as formatDurationParts } from 'date-fns/formatDuration';
import { isSameDay } from 'date-fns/isSameDay';

import { getTranslator } from '.';

const t = getTranslator('common');

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Timestamp = string | number | null | undefined;

// A time that the provider has just recorded can be slightly ahead of the device's clock.
const CLOCK_SKEW_MS = 5000;

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** "184,200" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function formatScaled(value: number, suffixes: readonly string[]): string {
  let scaledValue = value;
  let suffixIndex = 0;
  // 999.95 is the smallest value that rounds to 1,000 at one decimal.
  while (scaledValue >= 999.95 && suffixIndex < suffixes.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  return formatNumber(scaledValue) + (suffixes[suffixIndex] ?? '');
}

/** "184.2K". Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  return formatScaled(count, ['', 'K', 'M', 'B', 'T']);
}

/** "6.8 GB" */
export function formatBytes(byteCount: number): string {
  return formatScaled(byteCount, [' B', ' KB', ' MB', ' GB', ' TB', ' PB']);
}

/** "2 hours", "1 day 12 hours" */
export function formatDuration(totalSeconds: number): string {
  const totalDays = Math.floor(totalSeconds / 86_400);
  const duration = {
    years: Math.floor(totalDays / 365),
    days: totalDays % 365,
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: Math.floor(totalSeconds) % 60,
  };
  return formatDurationParts(duration) || formatDurationParts({ seconds: 0 }, { zero: true });
}

function formatTimestamp(timestamp: Timestamp, formatValidDate: (date: Date) => string): string {
  const date = new Date(timestamp ?? NaN);
  return Number.isNaN(date.getTime()) ? t('unknown') : formatValidDate(date);
}

/** "14 March 2026" */
export function formatDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, date => format(date, 'd MMMM yyyy'));
}

/** "09:41" */
export function formatTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, date => format(date, 'HH:mm'));
}

/** "14 Mar 2026, 09:41" */
export function formatDateTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, date => format(date, 'd MMM yyyy, HH:mm'));
}

/** "09:41" today, and "14 Mar, 09:41" on any other day. */
export function formatRecentTime(timestamp: Timestamp, currentTime = Date.now()): string {
  return formatTimestamp(timestamp, date =>
    format(date, isSameDay(date, currentTime) ? 'HH:mm' : 'd MMM, HH:mm'),
  );
}

/** "2 hours ago", "in 12 days" */
export function formatRelativeTime(timestamp: Timestamp, currentTime = Date.now()): string {
  return formatTimestamp(timestamp, date =>
    Math.abs(currentTime - date.getTime()) < 60_000
      ? t(date.getTime() > currentTime + CLOCK_SKEW_MS ? 'inAMoment' : 'justNow')
      : formatDistanceStrict(date, currentTime, { addSuffix: true }),
  );
}

/** "Germany, France or Spain". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) {
    return last;
  }
  return t(conjunction === 'and' ? 'listAnd' : 'listOr', {
    head: items.slice(0, -1).join(', '),
    last,
  });
}

/** "example.com · 3 URLs". Empty parts are omitted. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatOnOff(isOn: boolean | null | undefined): string {
  return t(isOn ? 'on' : 'off');
}

/** The fallback for an enum value that has no catalog entry: `pending_review` is "Pending review". */
export function formatUnknownValue(value: string | null | undefined): string {
  const words = (value ?? '').replace(/[_-]+/g, ' ').trim().toLowerCase();
  return words === '' ? t('unknown') : capitalizeText(words);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
