const SECONDS_BY_UNIT: Partial<Record<string, number>> = {
  h: 3600,
  m: 60,
  s: 1,
  ms: 1e-3,
  us: 1e-6,
  µs: 1e-6,
  ns: 1e-9,
};
const PART_PATTERN = /(\d+(?:\.\d+)?)(ms|us|µs|ns|h|m|s)/g;

/** Returns the seconds of a Go duration such as `2h45m`, or `null` when `text` is not one. */
export function parseGoDuration(text: string): number | null {
  if (text === '' || text.replace(PART_PATTERN, '') !== '') {
    return null;
  }
  return [...text.matchAll(PART_PATTERN)].reduce(
    (total, [, amount, unit = '']) => total + Number(amount) * (SECONDS_BY_UNIT[unit] ?? 0),
    0,
  );
}
