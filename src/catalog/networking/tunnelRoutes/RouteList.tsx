import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { TunnelRoute } from '../../../services/provider/privateNetworks';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { tunnelsQuery } from '../tunnels/queries';
import { describeRouteStatus } from './presentation';
import { tunnelRoutesQuery } from './queries';
import { routeFormPage } from './RouteForm';
import { RouteRow } from './RouteRow';

const t = getTranslator('tunnelRoutes');

function getNetworkName(route: TunnelRoute): string {
  return route.virtual_network_name || t('defaultNetwork');
}

// The ranges of different virtual networks can overlap, so each network has its own section.
function sortWithinNetwork({ label, compare }: SortOrder<TunnelRoute>): SortOrder<TunnelRoute> {
  const compareNetworks = sortByText(getNetworkName).compare;
  return { label, compare: (left, right) => compareNetworks(left, right) || compare(left, right) };
}

const SORT_ORDERS = [
  sortWithinNetwork(sortByText(route => route.network, t('fields.network'))),
  sortWithinNetwork(sortByNewest(route => route.created_at)),
];

export function RouteList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const tunnels = useOptionalProviderQuery(tunnelsQuery, scope);
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(tunnelRoutesQuery, scope)}
      getKey={route => route.id}
      getSummary={routes => t('summary', { count: routes.length })}
      getSearchText={route =>
        joinDetails(route.network, route.comment, route.tunnel_name, route.virtual_network_name)
      }
      getSectionTitle={getNetworkName}
      sortOrders={SORT_ORDERS}
      renderRow={route => (
        <RouteRow scope={scope} route={route} status={describeRouteStatus(route, tunnels.data)} />
      )}
      emptyState={{ icon: Route, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'networks.edit',
        onPress: () => openPage(routeFormPage, { scope }),
      }}
    />
  );
}
