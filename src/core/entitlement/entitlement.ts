import { format } from 'date-fns/format';

export interface Entitlement {
  isPro: boolean;
  /** ISO 8601. It is kept after the subscription has ended. */
  expiresAt: string | null;
  exportsThisMonth: number;
  /** The month that `exportsThisMonth` counts, as YYYY-MM. */
  exportMonth: string | null;
}

export function hasExpired(expiresAt: string | null, currentTime: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= currentTime;
}

/** Returns the calendar month of `time` in the device's time zone, as YYYY-MM. */
export function getExportMonth(time: number): string {
  return format(time, 'yyyy-MM');
}

export function getExportCount(entitlement: Entitlement, currentTime: number): number {
  return entitlement.exportMonth === getExportMonth(currentTime) ? entitlement.exportsThisMonth : 0;
}
