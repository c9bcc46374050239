import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { VirtualNetwork } from '../../../services/provider/privateNetworks';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { tunnelRoutesQuery } from '../tunnelRoutes/queries';
import { describeNetworkStatus, formatRouteCount } from './presentation';
import { virtualNetworksQuery } from './queries';
import { virtualNetworkDetailPage } from './VirtualNetworkDetail';
import { virtualNetworkFormPage } from './VirtualNetworkForm';

const t = getTranslator('virtualNetworks');

const SORT_ORDERS: SortOrder<VirtualNetwork>[] = [
  sortByText(network => network.name),
  sortByNewest(network => network.created_at),
];

export function VirtualNetworkList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const routes = useOptionalProviderQuery(tunnelRoutesQuery, scope);
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(virtualNetworksQuery, scope)}
      getKey={network => network.id}
      getSummary={networks => t('summary', { count: networks.length })}
      getSearchText={network => joinDetails(network.name, network.comment)}
      sortOrders={SORT_ORDERS}
      renderRow={network => (
        <ListRow
          title={network.name}
          subtitle={joinDetails(formatRouteCount(routes.data, network.id), network.comment)}
          status={describeNetworkStatus(network)}
          maxLineCount={2}
          onPress={() => openPage(virtualNetworkDetailPage, { scope, networkId: network.id })}
        />
      )}
      emptyState={{ icon: Layers, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'networks.edit',
        onPress: () => openPage(virtualNetworkFormPage, { scope }),
      }}
    />
  );
}
