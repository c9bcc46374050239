import type { Billing } from '../services/appServices';
import { BillingError } from '../services/billingError';

function rejectRequest(): Promise<never> {
  return Promise.reject(new BillingError('storeUnavailable'));
}

/** No app store is integrated; see docs/release.md. */
export const billing: Billing = {
  getEntitlement: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  onChange: () => () => undefined,
};
