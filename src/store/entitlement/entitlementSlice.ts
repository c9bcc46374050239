import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanName } from '../../core/entitlement/planLimits';
import type { BillingEntitlement } from '../../services/appServices';

interface Entitlement extends BillingEntitlement {
  exportsThisMonth: number;
  /** The month that `exportsThisMonth` counts, as YYYY-MM. */
  exportMonth: string | null;
}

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
      Object.assign(state, payload);
    },
  },
  selectors: { selectPlanName: (state): PlanName => (state.isPro ? 'pro' : 'free') },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectPlanName } = entitlementSlice.selectors;
