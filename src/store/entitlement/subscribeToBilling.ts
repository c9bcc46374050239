import { hasExpired } from '../../core/entitlement/entitlement';
import type { Unsubscribe } from '../../services/appServices';
import type { AppThunk } from '../storeTypes';
import { applyEntitlement, refreshEntitlement } from './billingThunks';

// One timeout would overflow at 24.8 days, and would miss a change of the device's clock.
export const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Updates the entitlement at launch, on resume, on an app store event and when it expires. */
export function subscribeToBilling(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { appLifecycle, billing, clock } }) => {
    const unsubscribeFromBilling = billing.onChange(entitlement =>
      dispatch(applyEntitlement(entitlement)),
    );
    const unsubscribeFromLifecycle = appLifecycle.subscribe(status => {
      if (status === 'active') {
        void dispatch(refreshEntitlement());
      }
    });
    const expiryTimer = setInterval(() => {
      const { isPro, expiresAt } = getState().entitlement;
      if (isPro && hasExpired(expiresAt, clock.getTime())) {
        void dispatch(refreshEntitlement());
      }
    }, EXPIRY_CHECK_INTERVAL_MS);
    void dispatch(refreshEntitlement());

    return () => {
      unsubscribeFromBilling();
      unsubscribeFromLifecycle();
      clearInterval(expiryTimer);
    };
  };
}
