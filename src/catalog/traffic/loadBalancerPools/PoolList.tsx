import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { Pool } from '../../../services/provider/loadBalancerPools';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { useListWithRowQuery } from '../useListWithRowQuery';
import { poolDetailPage } from './PoolDetail';
import { getOrigins } from './poolHealth';
import { describePoolStatus, formatOriginCount } from './presentation';
import { originProbesQuery, poolsQuery, useOriginProbes } from './queries';

const t = getTranslator('loadBalancerPools');
const tCommon = getTranslator('common');

const SORT_ORDERS: SortOrder<Pool>[] = [
  sortByText(pool => pool.name),
  sortByNewest(pool => pool.modified_on, tCommon('lastChanged')),
];

function PoolRow({ scope, pool }: { scope: AccountScope; pool: Pool }): ReactElement {
  const openPage = useOpenPage();
  const probes = useOriginProbes(scope, pool).data ?? [];
  return (
    <ListRow
      title={pool.name}
      subtitle={formatOriginCount(pool, probes)}
      status={describePoolStatus(pool, probes)}
      maxLineCount={2}
      onPress={() => openPage(poolDetailPage, { scope, poolId: pool.id })}
    />
  );
}

export function PoolList({ scope }: { scope: AccountScope }): ReactElement {
  return (
    <ResourceList
      scope={scope}
      query={useListWithRowQuery(poolsQuery, scope, originProbesQuery)}
      getKey={pool => pool.id}
      getSummary={pools => t('summary', { count: pools.length })}
      getSearchText={pool =>
        joinDetails(
          pool.name,
          pool.description,
          ...getOrigins(pool).flatMap(({ name, address }) => [name, address]),
        )
      }
      sortOrders={SORT_ORDERS}
      renderRow={pool => <PoolRow scope={scope} pool={pool} />}
      emptyState={{ icon: Split, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
