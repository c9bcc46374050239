export const BILLING_FREQUENCIES = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

const PERIODS_PER_YEAR = { weekly: 52, monthly: 12, quarterly: 4, yearly: 1 };
const BILLED_STATES = ['Paid', 'Provisioned', 'AwaitingPayment'];

interface RecurringCharge {
  state?: string;
  price?: number | null;
  currency?: string | null;
  frequency?: string | null;
}

/** Returns the average monthly cost of the `charges` that are still billed, by currency. */
export function getMonthlyTotals(charges: readonly RecurringCharge[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { state = '', price, currency, frequency } of charges) {
    const knownFrequency = BILLING_FREQUENCIES.find(candidate => candidate === frequency);
    if (price && currency && knownFrequency && BILLED_STATES.includes(state)) {
      totals.set(
        currency,
        (totals.get(currency) ?? 0) + (price * PERIODS_PER_YEAR[knownFrequency]) / 12,
      );
    }
  }
  return totals;
}
