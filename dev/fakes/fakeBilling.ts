import type { Billing, BillingEntitlement, Clock } from '../../src/services/appServices';
import { BillingError } from '../../src/services/billingError';
import { createObservable, type Observable } from './observable';

/** `restorable` is an active subscription after a reinstall: only `restore` reports it. */
export const SUBSCRIPTION_STATES = ['none', 'active', 'restorable', 'expired'] as const;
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
    const state = subscription.get();
    if (state === 'none' || state === 'restorable') {
      return { isPro: false, expiresAt: null };
    }
    const isPro = state === 'active';
    return {
      isPro,
      expiresAt: new Date(clock.getTime() + (isPro ? 30 : -1) * DAY_MS).toISOString(),
    };
  }

  function runTransaction(activatesSubscription: boolean): Promise<BillingEntitlement> {
    const result = outcome.get();
    if (result !== 'success') {
      return Promise.reject(new BillingError(result));
    }
    if (activatesSubscription) {
      subscription.set('active');
    }
    return Promise.resolve(getStoreEntitlement());
  }

  return {
    subscription,
    outcome,
    getEntitlement: () =>
      outcome.get() === 'storeUnavailable'
        ? Promise.reject(new BillingError('storeUnavailable'))
        : Promise.resolve(getStoreEntitlement()),
    purchase: () => runTransaction(true),
    restore: () => runTransaction(subscription.get() === 'restorable'),
    onChange: listener => subscription.subscribe(() => listener(getStoreEntitlement())),
  };
}
