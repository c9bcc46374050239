import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { TunnelRoute } from '../../../services/provider/privateNetworks';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { tunnelsQuery } from '../tunnels/queries';
import { describeRouteStatus, getRouteNames } from './presentation';
import { tunnelRoutesQuery } from './queries';
import { routeFormPage } from './RouteForm';
import { RouteRow } from './RouteRow';

const t = getTranslator('tunnelRoutes');

const SORT_ORDERS: SortOrder<TunnelRoute>[] = [
  sortByText(route => route.network, t('fields.network')),
  sortByText(route => getRouteNames(route).tunnelName, t('fields.tunnel')),
  sortByNewest(route => route.created_at),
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
