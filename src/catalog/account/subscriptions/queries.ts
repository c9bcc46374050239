import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listSubscriptions,
  type AccountSubscription,
} from '../../../services/provider/subscriptions';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const subscriptionsQuery = defineProviderQuery<AccountScope, AccountSubscription[]>({
  name: 'subscriptions',
  permission: 'billing.read',
  fetch: (client, { accountId }, options) => listSubscriptions(client, accountId, options),
});
