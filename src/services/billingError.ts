export type BillingErrorCode = 'cancelled' | 'failed' | 'storeUnavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.code = code;
  }
}
