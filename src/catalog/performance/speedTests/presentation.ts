import type { Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../i18n/format';
import {
  DEFAULT_TEST_REGION,
  type SpeedMetric,
  type SpeedReport,
  type SpeedTest,
  type TestedPage,
  type TestRegion,
  type TestTarget,
} from '../../../services/provider/speedTests';
import type { Tone } from '../../../theme';
import type { ExplainedStatus } from '../../shared';

const t = getTranslator('speedTests');
const failureTexts: Partial<Record<string, string>> = t('failures', { returnObjects: true });

export const DEVICES = ['mobileReport', 'desktopReport'] as const;
export const METRICS: SpeedMetric[] = ['ttfb', 'fcp', 'lcp', 'si', 'tti', 'tbt', 'cls'];

export type Device = (typeof DEVICES)[number];
type Rating = 'good' | 'average' | 'poor';

const TONES = {
  good: 'success',
  average: 'warning',
  poor: 'danger',
  running: 'accent',
  failed: 'danger',
  unknown: 'neutral',
} as const;

/** Lighthouse's upper bounds of a good and of an average value. */
const MOBILE_THRESHOLDS: Record<SpeedMetric, [number, number]> = {
  ttfb: [800, 1800],
  fcp: [1800, 3000],
  lcp: [2500, 4000],
  si: [3400, 5800],
  tti: [3800, 7300],
  tbt: [200, 600],
  cls: [0.1, 0.25],
};
const THRESHOLDS: Record<Device, typeof MOBILE_THRESHOLDS> = {
  mobileReport: MOBILE_THRESHOLDS,
  desktopReport: {
    ...MOBILE_THRESHOLDS,
    fcp: [900, 1600],
    lcp: [1200, 2400],
    si: [1300, 2300],
    tti: [2500, 4500],
    tbt: [150, 350],
  },
};

export function getTestTarget({ url, region }: TestedPage): TestTarget {
  return { url, region: region?.value ?? DEFAULT_TEST_REGION };
}

export function formatRegion(region: TestRegion | null | undefined): string {
  const value = region?.value ?? DEFAULT_TEST_REGION;
  return region?.label || (value === DEFAULT_TEST_REGION ? t('defaultRegion') : value);
}

export function isTestRunning(test: SpeedTest | undefined): boolean {
  return DEVICES.some(device => test?.[device]?.state === 'RUNNING');
}

/** An unfinished report can carry a score of 0, which is not a measurement. */
export function getScore(report: SpeedReport | null | undefined): number | undefined {
  const score = report?.state === 'COMPLETE' ? report.performanceScore : undefined;
  return typeof score === 'number' ? Math.round(score) : undefined;
}

function rateScore(score: number): Rating {
  if (score >= 90) {
    return 'good';
  }
  return score >= 50 ? 'average' : 'poor';
}

export function getScoreTone(score: number | undefined): Tone {
  return score === undefined ? 'neutral' : TONES[rateScore(score)];
}

function findFailedReport(test: SpeedTest | undefined): SpeedReport | null | undefined {
  return DEVICES.map(device => test?.[device]).find(report => report?.state === 'FAILED');
}

function getStatusName(test: SpeedTest | undefined): keyof typeof TONES {
  if (isTestRunning(test)) {
    return 'running';
  }
  if (findFailedReport(test)) {
    return 'failed';
  }
  const scores = DEVICES.flatMap(device => getScore(test?.[device]) ?? []);
  return scores.length === 0 ? 'unknown' : rateScore(Math.min(...scores));
}

export function describeTest(test: SpeedTest | undefined): ExplainedStatus {
  const name = getStatusName(test);
  return {
    label: t(`statuses.${name}.label`),
    tone: TONES[name],
    explanation:
      failureTexts[findFailedReport(test)?.error?.code ?? ''] ?? t(`statuses.${name}.explanation`),
  };
}

function formatMetric(metric: SpeedMetric, value: number): string {
  if (metric === 'cls') {
    return value.toFixed(2);
  }
  return value < 1000
    ? t('milliseconds', { value: Math.round(value) })
    : t('seconds', { value: formatNumber(value / 1000) });
}

/** The label holds the value and its rating: "2.1 s · Good". */
export function describeMetric(device: Device, metric: SpeedMetric, value: number): Status {
  const [goodLimit, averageLimit] = THRESHOLDS[device][metric];
  const ratingAboveGood = value <= averageLimit ? 'average' : 'poor';
  const rating = value <= goodLimit ? 'good' : ratingAboveGood;
  return {
    label: joinDetails(formatMetric(metric, value), t(`ratings.${rating}`)),
    tone: TONES[rating],
  };
}
