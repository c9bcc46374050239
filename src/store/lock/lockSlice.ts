import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: false },
  reducers: {
    lockChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLocked = payload;
    },
  },
  selectors: { selectIsLocked: state => state.isLocked },
});

export const { lockChanged } = lockSlice.actions;
export const { selectIsLocked } = lockSlice.selectors;
