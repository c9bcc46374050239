import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface AccountSubscription {
  id: string;
  state?: string;
  price?: number | null;
  currency?: string | null;
  frequency?: string | null;
  current_period_start?: string | null;
  current_period_end?: string | null;
  rate_plan?: { id?: string; public_name?: string; is_contract?: boolean } | null;
  /** Absent for an account-level product. */
  zone?: { name?: string } | null;
  component_values?: { name?: string; display_name?: string; value?: number | null }[] | null;
}

export function listSubscriptions(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<AccountSubscription>,
): Promise<AccountSubscription[]> {
  return listAllPages(client, encodePath`/accounts/${accountId}/subscriptions`, {
    ...options,
    pageSize: 50,
  });
}
