import type { AccountScope } from '../../../core/scope/providerScope';
import { listAccessPolicies, type AccessPolicy } from '../../../services/provider/accessPolicies';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const accessPoliciesQuery = defineProviderQuery<AccountScope, AccessPolicy[]>({
  name: 'accessPolicies',
  permission: 'accessPolicies.read',
  fetch: (client, { accountId }, options) => listAccessPolicies(client, accountId, options),
});
