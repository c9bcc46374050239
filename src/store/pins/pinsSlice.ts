import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PinsState {
  /** In display order. */
  itemKeys: string[];
}

const initialState: PinsState = { itemKeys: [] };

export const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    itemPinned(state, { payload: itemKey }: PayloadAction<string>) {
      state.itemKeys = [...new Set([...state.itemKeys, itemKey])];
    },
    itemUnpinned(state, { payload: itemKey }: PayloadAction<string>) {
      state.itemKeys = state.itemKeys.filter(key => key !== itemKey);
    },
    pinMoved(
      state,
      { payload: { itemKey, index } }: PayloadAction<{ itemKey: string; index: number }>,
    ) {
      state.itemKeys = state.itemKeys.filter(key => key !== itemKey);
      state.itemKeys.splice(index, 0, itemKey);
    },
  },
  selectors: { selectPinnedItemKeys: state => state.itemKeys },
});

export const { itemPinned, itemUnpinned, pinMoved } = pinsSlice.actions;
export const { selectPinnedItemKeys } = pinsSlice.selectors;
