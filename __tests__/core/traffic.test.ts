import { getAxisMaximum, getTickIndexes } from '../../src/core/analytics/chartAxes';
import {
  fillMissingBuckets,
  getCachedPercentage,
  getTrafficWindow,
  rankRequestCounts,
} from '../../src/core/analytics/traffic';

const CURRENT_TIME = Date.parse('2026-03-14T09:41:00Z');

test.each([
  [0, 0, 0],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [5, 5, 100],
])('%d of %d bytes are %d percent cached', (cachedBytes, bytes, expected) => {
  expect(getCachedPercentage({ cachedBytes, bytes })).toBe(expected);
});

test.each([
  ['24h', '2026-03-13T10:00Z', '2026-03-14T10:00Z'],
  ['7d', '2026-03-08', '2026-03-15'],
  ['30d', '2026-02-13', '2026-03-15'],
])('the %s window ends with the bucket in progress', (range, start, end) => {
  expect(getTrafficWindow(range, CURRENT_TIME)).toMatchObject({
    startTime: Date.parse(start),
    endTime: Date.parse(end),
  });
});

test('fills the omitted buckets with zero', () => {
  const points = fillMissingBuckets(
    [{ startTime: Date.parse('2026-03-10'), requests: 5 }],
    getTrafficWindow('7d', CURRENT_TIME),
  );

  expect(points.map(({ requests }) => requests)).toEqual([0, 0, 5, 0, 0, 0, 0]);
});

test('ranks the sums of request counts', () => {
  const counts = [
    ['DE', 2],
    ['US', 3],
    ['DE', 2],
    ['FR', 0],
  ];

  expect(rankRequestCounts(counts.map(([key, requests]) => ({ key, requests })))).toEqual([
    { key: 'DE', requests: 4 },
    { key: 'US', requests: 3 },
  ]);
});

test.each([
  [0, 2],
  [3, 4],
  [11_600, 12_000],
  [19_000, 20_000],
])('the axis for a maximum of %d ends at %d', (maxValue, expected) => {
  expect(getAxisMaximum(maxValue)).toBe(expected);
});

test.each([
  [24, 4, [0, 6, 12, 18, 23]],
  [30, 4, [0, 7, 14, 21, 29]],
  [7, 3, [0, 2, 4, 6]],
])('%d points in %d intervals have the ticks %j', (pointCount, intervalCount, expected) => {
  expect(getTickIndexes(pointCount, intervalCount)).toEqual(expected);
});
