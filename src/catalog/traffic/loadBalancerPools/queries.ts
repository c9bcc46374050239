import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, type QueryResult } from '../../../hooks';
import {
  listOriginProbes,
  listPools,
  type OriginProbe,
  type Pool,
} from '../../../services/provider/loadBalancerPools';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';
import { isEnabled, isMonitored } from './poolHealth';

export const poolsQuery = defineProviderQuery<AccountScope, Pool[]>({
  name: 'loadBalancerPools',
  permission: 'loadBalancerPools.read',
  fetch: (client, { accountId }, options) => listPools(client, accountId, options),
});

export const originProbesQuery = defineProviderQuery({
  name: 'loadBalancerPoolHealth',
  permission: 'loadBalancerPools.read',
  fetch: (client, { accountId, poolId }: AccountScope & { poolId: string }) =>
    listOriginProbes(client, accountId, poolId),
});

/** The provider checks only a pool that is enabled and has a monitor, so no other is requested. */
export function useOriginProbes(
  scope: AccountScope,
  pool: Pool | undefined,
): QueryResult<OriginProbe[]> {
  const isChecked = pool !== undefined && isEnabled(pool) && isMonitored(pool);
  return useProviderQuery(originProbesQuery, isChecked ? { ...scope, poolId: pool.id } : null);
}
