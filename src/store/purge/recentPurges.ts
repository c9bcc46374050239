import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { ActivityEntry } from '../../core/activity/activityEntry';
import type { PurgeRequest } from '../../core/purge/purgeRequest';
import type { ZoneScope } from '../../core/scope/providerScope';
import { selectActivityEntries } from '../activity/activitySlice';
import type { RootState } from '../storeTypes';

const MAX_RECENT_PURGE_COUNT = 5;

export type RecentPurge = ActivityEntry & { purge: PurgeRequest };

/** Selects the purge attempts of a connection, newest first. */
export const selectConnectionPurges = createSelector(
  [selectActivityEntries, (_state: RootState, connectionId: string) => connectionId],
  (entries, connectionId) =>
    entries.filter(
      (entry): entry is RecentPurge =>
        entry.purge !== undefined && entry.connectionId === connectionId,
    ),
);

/** Selects the latest attempt of each of a zone's last distinct purges, newest first. */
export const selectRecentPurges = createSelector(
  [
    (state: RootState, scope: ZoneScope) => selectConnectionPurges(state, scope.connectionId),
    (_state: RootState, scope: ZoneScope) => scope.zoneId,
  ],
  (entries, zoneId) => {
    const recentPurges: RecentPurge[] = [];
    for (const entry of entries) {
      if (recentPurges.length === MAX_RECENT_PURGE_COUNT) {
        break;
      }
      if (
        entry.zoneId === zoneId &&
        !recentPurges.some(({ purge }) => isEqual(purge, entry.purge))
      ) {
        recentPurges.push(entry);
      }
    }
    return recentPurges;
  },
);
