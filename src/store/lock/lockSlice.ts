import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClockReading } from '../../core/lock/lockTimeout';
import type { AppStatus, AuthenticationResult } from '../../services/appServices';

interface LockState {
  isLocked: boolean;
  appStatus: AppStatus;
  /** Set from entering the background until the app is active again. */
  timeoutStart: ClockReading | null;
  /** The Lock Screen opens a `requested` prompt by itself. */
  promptStatus: 'idle' | 'requested' | 'open' | AuthenticationResult;
}

const initialState: LockState = {
  isLocked: false,
  appStatus: 'active',
  timeoutStart: null,
  promptStatus: 'idle',
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isLocked = true;
      if (state.promptStatus !== 'open') {
        state.promptStatus = 'requested';
      }
    },
    appStatusChanged(state, { payload }: PayloadAction<{ status: AppStatus; time: ClockReading }>) {
      state.appStatus = payload.status;
      if (payload.status === 'background') {
        state.timeoutStart ??= payload.time;
      } else if (payload.status === 'active') {
        state.timeoutStart = null;
      }
    },
    promptOpened(state) {
      state.promptStatus = 'open';
    },
    promptClosed(
      state,
      { payload }: PayloadAction<{ result: AuthenticationResult; time: ClockReading }>,
    ) {
      const isAuthenticated = payload.result === 'success';
      // Android's passcode screen sends the app to the background, which must not prompt again.
      // An unanswered prompt never extends the timeout of an unlocked app.
      if (state.timeoutStart !== null && (isAuthenticated || state.isLocked)) {
        state.timeoutStart = payload.time;
      }
      state.promptStatus = payload.result;
      state.isLocked &&= !isAuthenticated;
    },
  },
  selectors: {
    selectIsLocked: state => state.isLocked,
    selectIsAppActive: state => state.appStatus === 'active',
  },
});

export const { appLocked, appStatusChanged, promptClosed, promptOpened } = lockSlice.actions;
export const { selectIsAppActive, selectIsLocked } = lockSlice.selectors;
