import { getTranslator } from '../../src/i18n';
import {
  formatBytes,
  formatCount,
  formatDate,
  formatDuration,
  formatList,
  formatRelativeTime,
} from '../../src/i18n/format';

test.each([
  [312, '312'],
  [184_249, '184.2K'],
  [999_960, '1M'],
])('formats the count %d as %s', (count, text) => {
  expect(formatCount(count)).toBe(text);
});

test('formats bytes in decimal units', () => {
  expect(formatBytes(6_800_000_000)).toBe('6.8 GB');
});

test.each([
  [0, '0 seconds'],
  [7200, '2 hours'],
  [129_600, '1 day 12 hours'],
  [31_536_000, '1 year'],
])('formats %d seconds as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([null, undefined, 'soon'])('formats the timestamp %j as unknown', timestamp => {
  expect(formatDate(timestamp)).toBe('Unknown');
});

test('formats a future time relative to the current one', () => {
  expect(formatRelativeTime('2027-01-13T00:00:00Z', Date.parse('2027-01-01T00:00:00Z'))).toBe(
    'in 12 days',
  );
});

test('joins a list with its conjunction', () => {
  expect(formatList(['Germany', 'France', 'Spain'], 'or')).toBe('Germany, France or Spain');
});

test.each(['$t(cancel)', '{{after}}', '$&', '<b>&amp;'])(
  'interpolates %j as plain text',
  before => {
    expect(
      getTranslator('common')('change.changedTo', { label: 'Note', before, after: 'new' }),
    ).toBe(`Note: was ${before}, now new`);
  },
);
