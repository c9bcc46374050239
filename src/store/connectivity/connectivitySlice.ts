import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RateLimitRetry } from '../../services/provider/client/sendRequest';

interface ConnectivityState {
  isNetworkAvailable: boolean;
  /** `false` from a timeout or a failed connection until the next response. */
  isProviderReachable: boolean;
  rateLimitRetry: RateLimitRetry | null;
}

const initialState: ConnectivityState = {
  isNetworkAvailable: true,
  isProviderReachable: true,
  rateLimitRetry: null,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkAvailable = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isProviderReachable = payload;
    },
    rateLimitRetryChanged(state, { payload }: PayloadAction<RateLimitRetry | null>) {
      state.rateLimitRetry = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isNetworkAvailable || !state.isProviderReachable,
    selectRateLimitRetry: state => state.rateLimitRetry,
  },
});

export const { networkChanged, rateLimitRetryChanged, reachabilityChanged } =
  connectivitySlice.actions;
export const { selectIsOffline, selectRateLimitRetry } = connectivitySlice.selectors;
