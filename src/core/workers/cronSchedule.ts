import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { removeInvisibleCharacters } from '../text/invisibleCharacters';

export const CRON_FREQUENCIES = ['minutes', 'hours', 'days', 'monthly'] as const;

/** The provider numbers Sunday as 1 and Saturday as 7. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [2, 3, 4, 5, 6];

// Only divisors of 60 and 24 give even intervals, because a step restarts each hour or day.
export const MINUTE_INTERVALS = [1, 2, 5, 10, 15, 20, 30];
export const HOUR_INTERVALS = [1, 2, 3, 4, 6, 8, 12];

const WEEKDAY_NAMES = 'SUN MON TUE WED THU FRI SAT'.split(' ');
const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');

/** A schedule in UTC. Each frequency reads only some of the fields. */
interface CronSchedule {
  frequency: (typeof CRON_FREQUENCIES)[number];
  minuteInterval: number;
  hourInterval: number;
  minute: number;
  hour: number;
  weekdays: number[];
  dayOfMonth: number;
}

export const DEFAULT_CRON_SCHEDULE: CronSchedule = {
  frequency: 'days',
  minuteInterval: 15,
  hourInterval: 1,
  minute: 0,
  hour: 9,
  weekdays: EVERY_DAY,
  dayOfMonth: 1,
};

interface FieldSyntax {
  min: number;
  max: number;
  names?: string[];
  /** The field's forms with `L`, `W` or `#`. */
  extensionPattern?: RegExp;
}

const WEEKDAY_SYNTAX: FieldSyntax = {
  min: 1,
  max: 7,
  names: WEEKDAY_NAMES,
  extensionPattern: /^([1-7]?L|[1-7]#[1-5])$/,
};
const FIELD_SYNTAXES: FieldSyntax[] = [
  { min: 0, max: 59 },
  { min: 0, max: 23 },
  { min: 1, max: 31, extensionPattern: /^(LW?|L-([12]?\d|30)|([1-9]|[12]\d|3[01])W)$/ },
  { min: 1, max: 12, names: MONTH_NAMES },
  WEEKDAY_SYNTAX,
];

function createRange(first: number, last: number, step = 1): number[] {
  return Array.from(
    { length: Math.floor((last - first) / step) + 1 },
    (_, index) => first + index * step,
  );
}

function replaceNames(field: string, names: string[] = []): string {
  return names.reduce((text, name, index) => text.replaceAll(name, String(index + 1)), field);
}

/** Returns the sorted values of a list of numbers, ranges and steps, or `null` if it is not one. */
function expandField(field: string, { min, max, names }: FieldSyntax): number[] | null {
  const values: number[] = [];
  for (const part of replaceNames(field, names).split(',')) {
    const match = /^(?:\*|(\d+)(?:-(\d+))?)(?:\/(\d+))?$/.exec(part);
    const [, firstText, lastText, stepText] = match ?? [];
    const first = Number(firstText ?? min);
    const last = Number(lastText ?? (stepText === undefined ? firstText : undefined) ?? max);
    const step = Number(stepText ?? 1);
    if (match === null || first < min || last > max || first > last || step < 1 || step > max) {
      return null;
    }
    values.push(...createRange(first, last, step));
  }
  return [...new Set(values)].sort((left, right) => left - right);
}

/** Returns the five fields in uppercase with single spaces, or `null` when `input` is invalid. */
export function normalizeCron(input: string): string | null {
  const fields = removeInvisibleCharacters(input)
    .replace(/["'`“”‘’]/g, '')
    .trim()
    .toUpperCase()
    .split(/\s+/);
  const isValid =
    fields.length === FIELD_SYNTAXES.length &&
    FIELD_SYNTAXES.every((syntax, index) => {
      const field = fields[index] ?? '';
      return (
        expandField(field, syntax) !== null ||
        syntax.extensionPattern?.test(replaceNames(field, syntax.names))
      );
    });
  return isValid ? fields.join(' ') : null;
}

function serializeInterval(interval: number): string {
  return interval === 1 ? '*' : `*/${interval}`;
}

function serializeWeekdays(weekdays: readonly number[]): string {
  const list = EVERY_DAY.filter(weekday => weekdays.includes(weekday)).join(',');
  if (list === EVERY_DAY.join(',')) {
    return '*';
  }
  return list === MONDAY_TO_FRIDAY.join(',') ? '2-6' : list;
}

export function serializeCron(schedule: CronSchedule): string {
  const { minute, hour } = schedule;
  switch (schedule.frequency) {
    case 'minutes':
      return `${serializeInterval(schedule.minuteInterval)} * * * *`;
    case 'hours':
      return `${minute} ${serializeInterval(schedule.hourInterval)} * * *`;
    case 'days':
      return `${minute} ${hour} * * ${serializeWeekdays(schedule.weekdays)}`;
    case 'monthly':
      return `${minute} ${hour} ${schedule.dayOfMonth} * *`;
  }
}

/** Returns `null` for an invalid expression, and for one that `CronSchedule` cannot represent. */
export function parseCron(cron: string): CronSchedule | null {
  const [minuteField, hourField, dayField, monthField, weekdayField = ''] =
    normalizeCron(cron)?.split(' ') ?? [];
  if (monthField !== '*') {
    return null;
  }
  const isEveryDay = dayField === '*' && weekdayField === '*';
  const minuteInterval = MINUTE_INTERVALS.find(step => serializeInterval(step) === minuteField);
  if (isEveryDay && hourField === '*' && minuteInterval !== undefined) {
    return { ...DEFAULT_CRON_SCHEDULE, frequency: 'minutes', minuteInterval };
  }
  const minute = Number(minuteField);
  const hourInterval = HOUR_INTERVALS.find(step => serializeInterval(step) === hourField);
  if (isEveryDay && !Number.isNaN(minute) && hourInterval !== undefined) {
    return { ...DEFAULT_CRON_SCHEDULE, frequency: 'hours', hourInterval, minute };
  }
  const hour = Number(hourField);
  const weekdays = expandField(weekdayField, WEEKDAY_SYNTAX);
  if (Number.isNaN(minute) || Number.isNaN(hour) || weekdays === null) {
    return null;
  }
  if (dayField === '*') {
    return { ...DEFAULT_CRON_SCHEDULE, frequency: 'days', minute, hour, weekdays };
  }
  const dayOfMonth = Number(dayField);
  return weekdayField === '*' && !Number.isNaN(dayOfMonth)
    ? { ...DEFAULT_CRON_SCHEDULE, frequency: 'monthly', minute, hour, dayOfMonth }
    : null;
}

/** Returns the minutes after midnight at which `schedule` runs on the UTC day of `date`. */
function getRunMinutes(schedule: CronSchedule, date: Date): number[] {
  const lastMinute = millisecondsInDay / millisecondsInMinute - 1;
  const minuteOfDay = schedule.hour * 60 + schedule.minute;
  switch (schedule.frequency) {
    case 'minutes':
      return createRange(0, lastMinute, schedule.minuteInterval);
    case 'hours':
      return createRange(schedule.minute, lastMinute, schedule.hourInterval * 60);
    case 'days':
      return schedule.weekdays.includes(date.getUTCDay() + 1) ? [minuteOfDay] : [];
    case 'monthly':
      return date.getUTCDate() === schedule.dayOfMonth ? [minuteOfDay] : [];
  }
}

/** Returns the first `runCount` run times after `currentTime`, within one year. */
export function getNextRunTimes(
  schedule: CronSchedule,
  currentTime: number,
  runCount: number,
): number[] {
  const runTimes: number[] = [];
  for (let dayIndex = 0; dayIndex <= 366 && runTimes.length < runCount; dayIndex += 1) {
    const midnight = (Math.floor(currentTime / millisecondsInDay) + dayIndex) * millisecondsInDay;
    const dayRunTimes = getRunMinutes(schedule, new Date(midnight)).map(
      minute => midnight + minute * millisecondsInMinute,
    );
    runTimes.push(...dayRunTimes.filter(runTime => runTime > currentTime));
  }
  return runTimes.slice(0, runCount);
}
