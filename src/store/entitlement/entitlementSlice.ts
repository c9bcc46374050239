import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  getExportCount,
  getExportMonth,
  type Entitlement,
} from '../../core/entitlement/entitlement';
import type { PlanName } from '../../core/entitlement/planLimits';
import type { BillingEntitlement } from '../../services/appServices';

const initialState: Entitlement = {
  isPro: false,
  expiresAt: null,
  exportsThisMonth: 0,
  exportMonth: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged(state, { payload }: PayloadAction<BillingEntitlement>) {
      state.isPro = payload.isPro;
      state.expiresAt = payload.expiresAt;
    },
    exportCompleted(state, { payload: time }: PayloadAction<number>) {
      state.exportsThisMonth = getExportCount(state, time) + 1;
      state.exportMonth = getExportMonth(time);
    },
  },
  selectors: {
    selectPlanName: (state): PlanName => (state.isPro ? 'pro' : 'free'),
    selectExportCount: getExportCount,
  },
});

export const { entitlementChanged, exportCompleted } = entitlementSlice.actions;
export const { selectExportCount, selectPlanName } = entitlementSlice.selectors;
