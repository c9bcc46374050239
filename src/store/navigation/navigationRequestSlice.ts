import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ZoneTab } from '../../core/zone/zone';

export type Destination =
  | { type: 'zone'; zoneId: string; tab?: ZoneTab }
  | { type: 'workspaceItem'; itemKey: string }
  | { type: 'activityEntry'; entryId: string };

export interface NavigationRequest {
  destination: Destination;
  /** The connection to switch to first. Defaults to the active one. */
  connectionId?: string;
}

interface NavigationRequestState {
  pending: NavigationRequest | null;
  /** Part of the root navigation key: an increment discards every screen. */
  resetCount: number;
}

const initialState: NavigationRequestState = { pending: null, resetCount: 0 };

/** A destination that opens once the app is unlocked and shows the right connection and account. */
export const navigationRequestSlice = createSlice({
  name: 'navigationRequest',
  initialState,
  reducers: {
    navigationRequested(state, { payload }: PayloadAction<NavigationRequest>) {
      state.pending = payload;
    },
    navigationRequestHandled(state) {
      state.pending = null;
    },
    screensDiscarded(state) {
      state.resetCount += 1;
    },
  },
});

export const { navigationRequested, navigationRequestHandled, screensDiscarded } =
  navigationRequestSlice.actions;
