import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RateLimitRetry } from '../../services/provider/client/sendRequest';

interface PendingRetry extends RateLimitRetry {
  retryId: string;
}

interface ConnectivityState {
  isNetworkAvailable: boolean;
  /** `false` from a timeout or a failed connection until the next response. */
  isProviderReachable: boolean;
  /** Oldest first. Concurrent requests back off independently. */
  rateLimitRetries: PendingRetry[];
}

const initialState: ConnectivityState = {
  isNetworkAvailable: true,
  isProviderReachable: true,
  rateLimitRetries: [],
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
    rateLimitRetryStarted(state, { payload }: PayloadAction<PendingRetry>) {
      state.rateLimitRetries.push(payload);
    },
    rateLimitRetryEnded(state, { payload: retryId }: PayloadAction<string>) {
      state.rateLimitRetries = state.rateLimitRetries.filter(retry => retry.retryId !== retryId);
    },
  },
  selectors: {
    selectIsOffline: state => !state.isNetworkAvailable || !state.isProviderReachable,
    selectRateLimitRetry: state => state.rateLimitRetries.at(-1) ?? null,
  },
});

export const { networkChanged, rateLimitRetryEnded, rateLimitRetryStarted, reachabilityChanged } =
  connectivitySlice.actions;
export const { selectIsOffline, selectRateLimitRetry } = connectivitySlice.selectors;
