import fc from 'fast-check';

import {
  CRON_FREQUENCIES,
  EVERY_DAY,
  getNextRunTimes,
  HOUR_INTERVALS,
  MINUTE_INTERVALS,
  normalizeCron,
  parseCron,
  serializeCron,
} from '../../../src/core/workers/cronSchedule';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

test.each([
  [' "0  9 * * mon-fri"\n', '0 9 * * MON-FRI'],
  ['59 23 LW * *', '59 23 LW * *'],
  ['0 18 * * friL', '0 18 * * FRIL'],
  ['0 0 1 jul,dec *', '0 0 1 JUL,DEC *'],
  ['0 9 * * 0', null],
  ['60 * * * *', null],
  ['*/0 * * * *', null],
  ['0 0 9 * * *', null],
  ['@daily', null],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizeCron(input)).toBe(expected);
});

test.each([
  ['0 9 * * 2-6', ['2027-01-11T09:00', '2027-01-12T09:00']],
  ['0 9 * * 1', ['2027-01-10T09:00', '2027-01-17T09:00']],
  ['0 0 31 * *', ['2027-01-31T00:00', '2027-03-31T00:00']],
  ['15 */12 * * *', ['2027-01-08T12:15', '2027-01-09T00:15']],
  ['*/20 * * * *', ['2027-01-08T09:20', '2027-01-08T09:40']],
])('finds the runs of %s after Friday 09:00', (cron, expectedTimes) => {
  const runTimes = getNextRunTimes(parseCron(cron), Date.parse('2027-01-08T09:00Z'), 2);

  expect(runTimes).toEqual(expectedTimes.map(time => Date.parse(`${time}Z`)));
});

test('parses every expression that it serializes', () => {
  const schedules = fc.record({
    frequency: fc.constantFrom(...CRON_FREQUENCIES),
    minuteInterval: fc.constantFrom(...MINUTE_INTERVALS),
    hourInterval: fc.constantFrom(...HOUR_INTERVALS),
    minute: fc.nat(59),
    hour: fc.nat(23),
    weekdays: fc.shuffledSubarray(EVERY_DAY, { minLength: 1 }),
    dayOfMonth: fc.integer({ min: 1, max: 31 }),
  });

  fc.assert(
    fc.property(schedules.map(serializeCron), cron => {
      expect(serializeCron(parseCron(cron))).toBe(cron);
    }),
    PROPERTY_OPTIONS,
  );
});
