import { hasExpired } from '../../core/entitlement/entitlement';
import type { Billing, BillingEntitlement } from '../../services/appServices';
import { BillingError, type BillingErrorCode } from '../../services/billingError';
import type { AppThunk } from '../storeTypes';
import { entitlementChanged } from './entitlementSlice';

const PRO_PLAN_ID = 'pro';

export type BillingOutcome = 'active' | 'expired' | 'notSubscribed' | BillingErrorCode;

/** Stores an entitlement. One whose `expiresAt` has passed is stored as Free. */
export function applyEntitlement({ isPro, expiresAt }: BillingEntitlement): AppThunk {
  return (dispatch, _getState, { services }) => {
    const isActive = isPro && !hasExpired(expiresAt, services.clock.getTime());
    dispatch(entitlementChanged({ isPro: isActive, expiresAt }));
  };
}

/** Applies the stored expiry date, then queries the app store. A failure keeps the entitlement. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(applyEntitlement(getState().entitlement));
    const storedEntitlement = getState().entitlement;
    const entitlement = await services.billing.getEntitlement().catch(() => storedEntitlement);
    // A purchase or an event that arrived during the query is newer than its response.
    if (getState().entitlement === storedEntitlement) {
      dispatch(applyEntitlement(entitlement));
    }
  };
}

function requestEntitlement(
  sendRequest: (billing: Billing) => Promise<BillingEntitlement>,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { services }) => {
    try {
      dispatch(applyEntitlement(await sendRequest(services.billing)));
    } catch (error) {
      return error instanceof BillingError ? error.code : 'failed';
    }
    const { isPro, expiresAt } = getState().entitlement;
    if (isPro) {
      return 'active';
    }
    return expiresAt === null ? 'notSubscribed' : 'expired';
  };
}

export function purchasePro(): AppThunk<Promise<BillingOutcome>> {
  return requestEntitlement(billing => billing.purchase(PRO_PLAN_ID));
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return requestEntitlement(billing => billing.restore());
}
