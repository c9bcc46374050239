import type { ActivityEntry } from '../../core/activity/activityEntry';
import type { AppThunk } from '../storeTypes';
import { activityLoaded, activityReadFailed } from './activitySlice';
import { readActivityEntries, removeUnreadablePages } from './activityStorage';

// A stored entry is still pending only when the process ended before the response arrived.
function failInterruptedEntry(entry: ActivityEntry): ActivityEntry {
  return entry.result === 'pending'
    ? { ...entry, result: 'failure', isOutcomeUnknown: true }
    : entry;
}

/** Reads the stored log unless it is already loaded. */
export function loadActivity(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().activity.status === 'loaded') {
      return;
    }
    try {
      dispatch(activityLoaded((await readActivityEntries(storage)).map(failInterruptedEntry)));
    } catch {
      dispatch(activityReadFailed());
    }
  };
}

/** Deletes the unreadable part of the log, loads the rest, and resolves whether that succeeded. */
export function repairActivity(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await removeUnreadablePages(storage);
    } catch {
      return false;
    }
    await dispatch(loadActivity());
    return getState().activity.status === 'loaded';
  };
}
