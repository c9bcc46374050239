import { deriveUuid } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

export const REGION_LABELS = {
  'us-central1': 'Iowa, USA',
  'us-east4': 'Northern Virginia, USA',
  'europe-west2': 'London, UK',
  'europe-west3': 'Frankfurt, Germany',
  'asia-southeast1': 'Singapore',
  'australia-southeast1': 'Sydney, Australia',
};

export interface SpeedTest {
  id: string;
  url: string;
  region: keyof typeof REGION_LABELS;
  /** The test runs for `TEST_DURATION_MS` from this time. */
  date: string;
  mobileScore: number;
  errorCode?: string;
}

const TEST_DURATION_MS = 20_000;

function serializeReport(test: SpeedTest, deviceType: 'MOBILE' | 'DESKTOP'): object {
  if (Date.now() < Date.parse(test.date) + TEST_DURATION_MS) {
    return { deviceType, state: 'RUNNING' };
  }
  if (test.errorCode !== undefined) {
    return { deviceType, state: 'FAILED', performanceScore: 0, error: { code: test.errorCode } };
  }
  const timeFactor = deviceType === 'MOBILE' ? 1 : 0.4;
  const lostPoints = Math.round((100 - test.mobileScore) * timeFactor);
  const getTiming = (baseMs: number, msPerLostPoint: number): number =>
    Math.round(baseMs * timeFactor + lostPoints * msPerLostPoint);
  return {
    deviceType,
    state: 'COMPLETE',
    performanceScore: 100 - lostPoints,
    ttfb: getTiming(140, 6),
    fcp: getTiming(1100, 22),
    lcp: getTiming(1700, 62),
    si: getTiming(1900, 48),
    tti: getTiming(2200, 70),
    tbt: getTiming(30, 12),
    cls: lostPoints / 400,
  };
}

export function serializeRegion(value: SpeedTest['region']): object {
  return { value, label: REGION_LABELS[value] };
}

export function serializeTest(test: SpeedTest): object {
  return {
    id: test.id,
    url: test.url,
    date: test.date,
    region: serializeRegion(test.region),
    mobileReport: serializeReport(test, 'MOBILE'),
    desktopReport: serializeReport(test, 'DESKTOP'),
  };
}

/** Keyed by zone id, newest first. Zones that are not active have no tests. */
export const speedTests = defineCollection((zoneId, state): SpeedTest[] => {
  const { name, status } = getZone(state, zoneId);
  const fixtures: Omit<SpeedTest, 'id' | 'date'>[] = [
    { url: `${name}/`, region: 'us-central1', mobileScore: 78 },
    { url: `${name}/pricing`, region: 'europe-west2', mobileScore: 94 },
    { url: `${name}/work/`, region: 'us-central1', mobileScore: 41 },
    { url: `old.${name}/`, region: 'us-central1', mobileScore: 0, errorCode: 'DNS_FAILURE' },
    { url: `${name}/`, region: 'us-central1', mobileScore: 71 },
    { url: `${name}/pricing`, region: 'europe-west2', mobileScore: 88 },
    { url: `${name}/`, region: 'us-central1', mobileScore: 48 },
  ];
  return (status === 'active' ? fixtures : []).map((fixture, index) => ({
    ...fixture,
    id: deriveUuid('speedTest', zoneId, index),
    date: getTimestamp({ days: -3 * index, hours: -2 - index }),
  }));
});
