import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  accountSelected,
  connectionAdded,
  connectionRemoved,
  connectionSelected,
} from '../connections/connectionsSlice';

const initialState: Partial<Record<string, string>> = {};

/** Search text and filter choices by filter key. They outlive a list that a rotation remounts. */
export const listFiltersSlice = createSlice({
  name: 'listFilters',
  initialState,
  reducers: {
    listFilterChanged(state, { payload }: PayloadAction<{ filterKey: string; value: string }>) {
      state[payload.filterKey] = payload.value;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(accountSelected, connectionAdded, connectionRemoved, connectionSelected),
      () => initialState,
    );
  },
});

export const { listFilterChanged } = listFiltersSlice.actions;
