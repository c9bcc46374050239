import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { connectionRemoved, tokenReplaced } from '../connections/connectionsSlice';

export interface Snapshot<Data = unknown> {
  data: Data;
  fetchedAt: number;
  /** `data` holds only the first pages of a list. */
  isPartial?: boolean;
}

type SnapshotsState = Partial<Record<string, Snapshot>>;

const initialState: SnapshotsState = {};

/** Data shown until a query resolves, by cache key: its first pages, or the copy on the device. */
export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    snapshotChanged(
      state,
      { payload }: PayloadAction<{ cacheKey: string; snapshot: Snapshot | undefined }>,
    ) {
      state[payload.cacheKey] = payload.snapshot;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(connectionRemoved, tokenReplaced), (state, { payload }) =>
      Object.fromEntries(
        Object.entries(state).filter(
          ([cacheKey]) => !cacheKey.startsWith(`${payload.connectionId}/`),
        ),
      ),
    );
  },
});

export const { snapshotChanged } = snapshotsSlice.actions;
