export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface TimeOffset {
  days?: number;
  hours?: number;
  minutes?: number;
}

/** Returns an ISO timestamp relative to now. Negative offsets are in the past. */
export function getTimestamp({ days = 0, hours = 0, minutes = 0 }: TimeOffset = {}): string {
  return new Date(Date.now() + days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS).toISOString();
}

export function isPast(timestamp: string): boolean {
  return Date.parse(timestamp) <= Date.now();
}
