import { createSelector } from '@reduxjs/toolkit';

import type { ActivityEntry } from '../../core/activity/activityEntry';
import { indexFirstEntries } from '../../core/activity/filterActivity';
import type { RootState } from '../storeTypes';
import { selectActivityEntries } from './activitySlice';

const selectUndoAttempts = createSelector([selectActivityEntries], entries =>
  indexFirstEntries(entries, 'undoneEntryId'),
);

/** Selects the newest attempt to undo the entry `entryId`, whatever its result. */
export function selectUndoAttempt(state: RootState, entryId: string): ActivityEntry | undefined {
  return selectUndoAttempts(state).get(entryId);
}

export const selectActivityEntry = createSelector(
  [selectActivityEntries, (_state: RootState, entryId: string | undefined) => entryId],
  (entries, entryId) => entries.find(entry => entry.id === entryId),
);
