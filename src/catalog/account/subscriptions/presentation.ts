import { BILLING_FREQUENCIES } from '../../../core/billing/monthlyTotals';
import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { AccountSubscription } from '../../../services/provider/subscriptions';
import { defineStatuses } from '../../shared';

const t = getTranslator('subscriptions');

export const describeSubscriptionState = defineStatuses(
  {
    Paid: 'success',
    Provisioned: 'success',
    Trial: 'accent',
    AwaitingPayment: 'warning',
    Failed: 'danger',
    Cancelled: 'neutral',
    Expired: 'neutral',
  },
  (key, part) => t(`states.${key}.${part}`),
);

// `Intl.NumberFormat` throws for a `currency` that is not three letters.
export function formatMoney(amount: number, currency: string): string {
  return /^[a-z]{3}$/i.test(currency)
    ? new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount)
    : amount.toFixed(2);
}

export function formatSubscriptionPrice({
  price,
  currency,
  frequency,
  rate_plan: plan,
}: AccountSubscription): string | undefined {
  if (plan?.is_contract && !price) {
    return t('contract');
  }
  if (typeof price !== 'number') {
    return undefined;
  }
  const knownFrequency = BILLING_FREQUENCIES.find(candidate => candidate === frequency);
  const amount = formatMoney(price, currency ?? '');
  return knownFrequency ? t(`prices.${knownFrequency}`, { price: amount }) : amount;
}

export function getSubscriptionName({ rate_plan: plan }: AccountSubscription): string {
  return plan?.public_name || formatUnknownValue(plan?.id);
}

export function getSubscriptionZoneName({ zone }: AccountSubscription): string {
  return formatHostname(zone?.name ?? '');
}
