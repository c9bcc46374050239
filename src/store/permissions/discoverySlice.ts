import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const DENIAL_WINDOW_MS = 60_000;

interface DiscoveryState {
  /** When recent probes were denied, across connections: a lockout applies to the device's address. */
  denialTimes: number[];
}

const initialState: DiscoveryState = { denialTimes: [] };

export const discoverySlice = createSlice({
  name: 'discovery',
  initialState,
  reducers: {
    probeDenied(state, { payload: time }: PayloadAction<number>) {
      state.denialTimes = [
        ...state.denialTimes.filter(denialTime => time - denialTime < DENIAL_WINDOW_MS),
        time,
      ];
    },
  },
  selectors: {
    selectRecentDenialCount: (state, currentTime: number) =>
      state.denialTimes.filter(time => currentTime - time < DENIAL_WINDOW_MS).length,
  },
});

export const { probeDenied } = discoverySlice.actions;
export const { selectRecentDenialCount } = discoverySlice.selectors;
