import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { writeFailureCount: 0 },
  reducers: {
    storageWriteFailed(state) {
      state.writeFailureCount += 1;
    },
  },
});

export const { storageWriteFailed } = storageStatusSlice.actions;
