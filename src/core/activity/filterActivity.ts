import { filterBySearchText } from '../text/search';
import type { ActivityAction, ActivityEntry } from './activityEntry';

export const ACTIVITY_KINDS = ['dns', 'cache', 'settings', 'products'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** The value of a filter field that matches every entry. */
export const ALL = 'all';

export interface ScopeFilter {
  connectionId: string;
  accountId: string;
  /** Empty matches every entry, including those without a zone. */
  zoneIds: readonly string[];
}

export interface ActivityFilter extends ScopeFilter {
  result: 'success' | 'failure' | typeof ALL;
  kind: ActivityKind | typeof ALL;
}

export const EMPTY_FILTER: ActivityFilter = {
  result: ALL,
  kind: ALL,
  connectionId: ALL,
  accountId: ALL,
  zoneIds: [],
};

const KINDS_BY_ACTION: Record<ActivityAction, ActivityKind> = {
  dns_create: 'dns',
  dns_update: 'dns',
  dns_delete: 'dns',
  cache_purge: 'cache',
  setting_change: 'settings',
  workspace_change: 'products',
};

export function getActivityKind({ action }: ActivityEntry): ActivityKind {
  return KINDS_BY_ACTION[action];
}

function matchesValue(filterValue: string, value: string): boolean {
  return filterValue === ALL || filterValue === value;
}

/** A field that `partialFilter` omits matches every entry. */
export function filterEntries(
  entries: readonly ActivityEntry[],
  partialFilter: Partial<ActivityFilter>,
): ActivityEntry[] {
  const filter = { ...EMPTY_FILTER, ...partialFilter };
  const zoneIds = new Set<string | undefined>(filter.zoneIds);
  return entries.filter(
    entry =>
      matchesValue(filter.result, entry.result) &&
      matchesValue(filter.kind, getActivityKind(entry)) &&
      matchesValue(filter.connectionId, entry.connectionId) &&
      matchesValue(filter.accountId, entry.accountId) &&
      (zoneIds.size === 0 || zoneIds.has(entry.zoneId)),
  );
}

// Entries are immutable, and each keystroke searches up to 10,000 of them.
const searchTextCache = new WeakMap<ActivityEntry, string>();

function getSearchText(entry: ActivityEntry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = [
      entry.summary,
      entry.zoneName,
      entry.accountName,
      entry.connectionLabel,
      entry.error?.message,
      ...entry.fieldChanges.flatMap(({ before, after }) => [before, after]),
      ...(entry.purge?.targets ?? []),
    ].join(' ');
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

export function searchEntries(
  entries: readonly ActivityEntry[],
  searchText: string,
): readonly ActivityEntry[] {
  return filterBySearchText(entries, searchText.normalize(), getSearchText);
}

/** Maps each distinct value of `key` to the first of `entries` that has it. */
export function indexFirstEntries(
  entries: readonly ActivityEntry[],
  key: 'connectionId' | 'accountId' | 'zoneId' | 'undoneEntryId',
): Map<string, ActivityEntry> {
  const entriesById = new Map<string, ActivityEntry>();
  for (const entry of entries) {
    const id = entry[key];
    if (id !== undefined && !entriesById.has(id)) {
      entriesById.set(id, entry);
    }
  }
  return entriesById;
}
