import type { Unsubscribe } from '../../services/appServices';
import type { AppThunk } from '../storeTypes';
import { entitlementChanged } from './entitlementSlice';

export function subscribeToBilling(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) =>
    services.billing.onChange(entitlement => dispatch(entitlementChanged(entitlement)));
}
