import type { Option } from '../../components';
import { parseGoDuration } from '../../core/access/goDuration';
import { getTranslator } from '../../i18n';
import { formatDuration, formatUnknownValue } from '../../i18n/format';

const t = getTranslator('zeroTrust');

/** Formats a session or token duration. A missing one is an empty string. */
export function formatAccessDuration(duration: string | null | undefined): string {
  if (!duration) {
    return '';
  }
  const seconds = parseGoDuration(duration);
  if (seconds === null) {
    return duration === 'forever' ? t('forever') : formatUnknownValue(duration);
  }
  return seconds === 0 ? t('immediateExpiry') : formatDuration(seconds);
}

/** Adds `currentDuration` to `durations`, in place of an equal one that is spelled differently. */
export function getDurationOptions(
  durations: readonly string[],
  currentDuration: string,
): Option[] {
  const valuesByLabel = new Map(
    [...durations, currentDuration].map(value => [formatAccessDuration(value), value]),
  );
  return [...valuesByLabel].map(([label, value]) => ({ label, value }));
}
