import { createSlice } from '@reduxjs/toolkit';

import { activityReadFailed } from '../activity/activitySlice';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { writeFailureCount: 0, activityReadFailureCount: 0 },
  reducers: {
    storageWriteFailed(state) {
      state.writeFailureCount += 1;
    },
  },
  extraReducers(builder) {
    builder.addCase(activityReadFailed, state => {
      state.activityReadFailureCount += 1;
    });
  },
});

export const { storageWriteFailed } = storageStatusSlice.actions;
