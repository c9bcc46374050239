import type { Billing, BillingEntitlement, Clock } from '../../src/services/appServices';
import { BillingError } from '../../src/services/billingError';
import { createObservable, type Observable } from './observable';

export const SUBSCRIPTION_STATES = ['none', 'active', 'expired'] as const;
export const BILLING_OUTCOMES = ['success', 'cancelled', 'failed', 'storeUnavailable'] as const;

const DAY_MS = 86_400_000;

interface FakeBilling extends Billing {
  /** What the store knows. Setting it notifies the running app. */
  subscription: Observable<(typeof SUBSCRIPTION_STATES)[number]>;
  outcome: Observable<(typeof BILLING_OUTCOMES)[number]>;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const subscription = createObservable<(typeof SUBSCRIPTION_STATES)[number]>('none');
  const outcome = createObservable<(typeof BILLING_OUTCOMES)[number]>('success');

  function getStoreEntitlement(): BillingEntitlement {
    const isPro = subscription.get() === 'active';
    const expiresAt = new Date(clock.getTime() + (isPro ? 30 : -1) * DAY_MS).toISOString();
    return { isPro, expiresAt: subscription.get() === 'none' ? null : expiresAt };
  }

  function queryStore(): Promise<BillingEntitlement> {
    return outcome.get() === 'storeUnavailable'
      ? Promise.reject(new BillingError('storeUnavailable'))
      : Promise.resolve(getStoreEntitlement());
  }

  return {
    subscription,
    outcome,
    getEntitlement: queryStore,
    restore: queryStore,
    onChange: listener => subscription.subscribe(() => listener(getStoreEntitlement())),
    purchase() {
      const result = outcome.get();
      if (result !== 'success') {
        return Promise.reject(new BillingError(result));
      }
      subscription.set('active');
      return queryStore();
    },
  };
}
