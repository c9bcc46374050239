import type { AccountScope } from '../../../core/scope/providerScope';
import { listGatewayRules, type GatewayRule } from '../../../services/provider/gatewayRules';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { getFilterIndex } from './presentation';

/** The rules of each filter are adjacent, in the order in which they run. */
export const gatewayRulesQuery = defineProviderQuery<AccountScope, GatewayRule[]>({
  name: 'gatewayRules',
  permission: 'zeroTrust.read',
  async fetch(client, { accountId }) {
    const rules = await listGatewayRules(client, accountId);
    return rules.sort(
      (left, right) =>
        getFilterIndex(left) - getFilterIndex(right) ||
        (left.precedence ?? 0) - (right.precedence ?? 0),
    );
  },
});
