import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_ACTIVITY_ENTRY_COUNT, type ActivityEntry } from '../../core/activity/activityEntry';

interface ActivityState {
  status: 'loading' | 'loaded' | 'unreadable';
  /** Newest first. */
  entries: ActivityEntry[];
}

const initialState: ActivityState = { status: 'loading', entries: [] };

// Iterating the draft would create a proxy for each of up to 10,000 entries.
function getPlainEntries(state: ActivityState): ActivityEntry[] {
  return original(state).entries;
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    activityLoaded: (state, { payload }: PayloadAction<ActivityEntry[]>): ActivityState =>
      state.status === 'loaded' ? state : { status: 'loaded', entries: payload },
    activityReadFailed(state) {
      state.status = 'unreadable';
    },
    entryAdded(state, { payload }: PayloadAction<ActivityEntry>) {
      state.entries = [payload, ...getPlainEntries(state)].slice(0, MAX_ACTIVITY_ENTRY_COUNT);
    },
    entryUpdated(state, { payload }: PayloadAction<ActivityEntry>) {
      state.entries = getPlainEntries(state).map(entry =>
        entry.id === payload.id ? payload : entry,
      );
    },
  },
  selectors: { selectActivityEntries: state => state.entries },
});

export const { activityLoaded, activityReadFailed, entryAdded, entryUpdated } =
  activitySlice.actions;
export const { selectActivityEntries } = activitySlice.selectors;
