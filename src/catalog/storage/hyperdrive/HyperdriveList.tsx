import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { HyperdriveConfig } from '../../../services/provider/hyperdriveConfigs';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { hyperdriveDetailPage } from './HyperdriveDetail';
import { getCachingStatus, getOriginNetwork } from './presentation';
import { hyperdriveConfigsQuery } from './queries';

const t = getTranslator('hyperdrive');

const SORT_ORDERS: SortOrder<HyperdriveConfig>[] = [
  sortByText(config => config.name),
  sortByNewest(config => config.created_on),
];

export function HyperdriveList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(hyperdriveConfigsQuery, scope)}
      getKey={config => config.id}
      getSummary={configs => t('summary', { count: configs.length })}
      getSearchText={({ name, origin }) => joinDetails(name, origin?.host, origin?.database)}
      sortOrders={SORT_ORDERS}
      renderRow={config => (
        <ListRow
          title={config.name}
          subtitle={getOriginNetwork(config) === 'vpc' ? t('networks.vpc') : config.origin?.host}
          status={getCachingStatus(config)}
          maxLineCount={2}
          onPress={() => openPage(hyperdriveDetailPage, { scope, config })}
        />
      )}
      emptyState={{ icon: DatabaseZap, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
