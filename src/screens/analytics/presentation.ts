import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  HOUR_MS,
  type Traffic,
  type TrafficPoint,
  type TrafficRange,
} from '../../core/analytics/traffic';
import { getTranslator } from '../../i18n';
import { formatBytes, formatCount, formatNumber, formatTime } from '../../i18n/format';

const t = getTranslator('analytics');

export type TrafficMetric = 'requests' | 'bytes' | 'threats';

const STATUS_NAMES: Partial<Record<string, string>> = t('statusNames', { returnObjects: true });

export function formatMetric(metric: TrafficMetric, value: number): string {
  return metric === 'bytes' ? formatBytes(value) : formatCount(value);
}

// A daily bucket starts at midnight UTC, which is the previous local day in the Americas.
function formatUtcDay(time: number, pattern: string): string {
  return format(parseISO(new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length)), pattern);
}

/** "14:00" or "14 Mar" */
export function formatTick({ startTime }: TrafficPoint, range: TrafficRange): string {
  const isHourly = range === '24h';
  if (Date.now() - startTime < (isHourly ? HOUR_MS : 24 * HOUR_MS)) {
    return t(isHourly ? 'now' : 'today');
  }
  return isHourly ? formatTime(startTime) : formatUtcDay(startTime, 'd MMM');
}

/** "14:00–15:00" or "Sat 14 Mar" */
export function formatBucket({ startTime }: TrafficPoint, range: TrafficRange): string {
  return range === '24h'
    ? `${formatTime(startTime)}–${formatTime(startTime + HOUR_MS)}`
    : formatUtcDay(startTime, 'EEE d MMM');
}

export function formatReadoutValue(
  point: TrafficPoint,
  metric: TrafficMetric,
  isInProgress: boolean,
): string {
  const value = metric === 'bytes' ? formatBytes(point.bytes) : formatNumber(point[metric]);
  return isInProgress ? t('soFar', { value }) : value;
}

/** Describes a chart for screen readers. */
export function summarizeChart(
  { points, totals }: Traffic,
  metric: TrafficMetric,
  range: TrafficRange,
): string {
  const maxPoint = points.reduce((max, point) => (point[metric] > max[metric] ? point : max));
  // The bucket in progress would nearly always be the lowest.
  const minPoint = points
    .slice(0, -1)
    .reduce((min, point) => (point[metric] < min[metric] ? point : min));
  return t('chartSummary', {
    metric: t(`metrics.${metric}`),
    period: t(`ranges.${range}.description`),
    total: formatMetric(metric, totals[metric]),
    maxValue: formatMetric(metric, maxPoint[metric]),
    maxTime: formatBucket(maxPoint, range),
    minValue: formatMetric(metric, minPoint[metric]),
    minTime: formatBucket(minPoint, range),
  });
}

/** "404 Not found" */
export function formatStatusCode(code: string): string {
  return `${code} ${STATUS_NAMES[code] ?? STATUS_NAMES[`${code.charAt(0)}xx`] ?? ''}`.trim();
}

export function formatShare(ratio: number): string {
  return ratio < 0.001 ? t('tinyShare') : t('share', { percentage: formatNumber(ratio * 100) });
}
