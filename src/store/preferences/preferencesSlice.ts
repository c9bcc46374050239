import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ZoneTab } from '../../core/zone/zone';

export interface Preferences {
  appLock: boolean;
  screenProtection: boolean;
  theme: 'system' | 'light' | 'dark';
  notifyOnFailure: boolean;
  notifyZoneStatus: boolean;
  lastZoneTab: ZoneTab;
}

const initialState: Preferences = {
  appLock: false,
  screenProtection: false,
  theme: 'system',
  notifyOnFailure: false,
  notifyZoneStatus: false,
  lastZoneTab: 'Dns',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
