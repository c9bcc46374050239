import { createSlice } from '@reduxjs/toolkit';

import { activityReadFailed } from '../activity/activitySlice';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { writeFailureCount: 0, isActivityRepairDismissed: false },
  reducers: {
    storageWriteFailed(state) {
      state.writeFailureCount += 1;
    },
    activityRepairDismissed(state) {
      state.isActivityRepairDismissed = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(activityReadFailed, state => {
      state.isActivityRepairDismissed = false;
    });
  },
});

export const { activityRepairDismissed, storageWriteFailed } = storageStatusSlice.actions;
