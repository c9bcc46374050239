import { formatHostname, isHostnameInZone } from '../network/hostname';
import type { ManualZone } from '../connection/connection';

export const ZONE_STATUSES = ['active', 'pending', 'initializing', 'moved', 'deleted'] as const;
export const ZONE_PLANS = ['free', 'pro', 'business', 'enterprise'] as const;

/** The account id of a token that can discover no account. */
export const UNKNOWN_ACCOUNT_ID = 'unknown';

export type ZoneStatus = (typeof ZONE_STATUSES)[number] | 'unknown';
export type ZonePlan = (typeof ZONE_PLANS)[number];
export type ZoneTab = 'Dns' | 'Analytics' | 'Cache' | 'Settings';

export interface Account {
  id: string;
  name: string;
}

export interface Zone {
  id: string;
  accountId: string;
  /** In Punycode, as requests need it. */
  name: string;
  /** In Unicode, as people read it. */
  displayName: string;
  status: ZoneStatus;
  paused: boolean;
  nameServers: string[];
  plan: ZonePlan | null;
  planName: string | null;
  /** The provider's `permissions` array, such as `#dns_records:edit`. Empty when not reported. */
  permissionEntries: string[];
}

/** The accounts and zones that one connection reaches. */
export interface Inventory {
  accounts: Account[];
  zones: Zone[];
}

export function toZoneFromManualZone(manualZone: ManualZone): Zone {
  return {
    ...manualZone,
    displayName: formatHostname(manualZone.name),
    status: 'unknown',
    paused: false,
    nameServers: [],
    plan: null,
    planName: null,
    permissionEntries: [],
  };
}

/** An unknown plan passes, so that the provider decides. */
export function hasMinimumPlan(zone: Pick<Zone, 'plan'>, minimumPlan: ZonePlan): boolean {
  return zone.plan === null || ZONE_PLANS.indexOf(zone.plan) >= ZONE_PLANS.indexOf(minimumPlan);
}

export function needsAttention(zone: Zone): boolean {
  return zone.paused || (zone.status !== 'active' && zone.status !== 'unknown');
}

export interface ZoneStatusCount {
  status: ZoneStatus;
  count: number;
}

/** Omits the statuses that no zone has. */
export function countZonesByStatus(zones: readonly Zone[]): ZoneStatusCount[] {
  return [...ZONE_STATUSES, 'unknown' as const]
    .map(status => ({ status, count: zones.filter(zone => zone.status === status).length }))
    .filter(({ count }) => count > 0);
}

/** Returns the most specific zone that contains the normalized `hostname`. */
export function findZoneForHostname(zones: readonly Zone[], hostname: string): Zone | undefined {
  return zones
    .filter(zone => isHostnameInZone(hostname, zone.name))
    .sort((left, right) => right.name.length - left.name.length)[0];
}
