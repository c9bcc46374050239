import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PurgeRequest } from '../../core/purge/purgeRequest';
import { connectionRemoved } from '../connections/connectionsSlice';

export interface SavedPurge {
  id: string;
  connectionId: string;
  zoneId: string;
  name: string;
  request: PurgeRequest;
}

interface SavedPurgesState {
  /** Oldest first. */
  items: SavedPurge[];
}

const initialState: SavedPurgesState = { items: [] };

export const savedPurgesSlice = createSlice({
  name: 'savedPurges',
  initialState,
  reducers: {
    /** Replaces the saved purge with the same id, or adds a new one. */
    purgeSaved(state, { payload }: PayloadAction<SavedPurge>) {
      const index = state.items.findIndex(({ id }) => id === payload.id);
      state.items[index === -1 ? state.items.length : index] = payload;
    },
    savedPurgeRemoved(state, { payload: savedPurgeId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== savedPurgeId);
    },
  },
  extraReducers(builder) {
    builder.addCase(connectionRemoved, (state, { payload }) => {
      state.items = state.items.filter(({ connectionId }) => connectionId !== payload.connectionId);
    });
  },
  selectors: { selectSavedPurges: state => state.items },
});

export const { purgeSaved, savedPurgeRemoved } = savedPurgesSlice.actions;
export const { selectSavedPurges } = savedPurgesSlice.selectors;
