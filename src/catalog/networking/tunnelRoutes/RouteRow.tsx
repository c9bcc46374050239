import type { ReactElement } from 'react';

import { ListRow, type Status } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { joinDetails } from '../../../i18n/format';
import type { TunnelRoute } from '../../../services/provider/privateNetworks';
import { useOpenPage } from '../../shared';
import { routeDetailPage } from './RouteDetail';

interface RouteRowProps {
  scope: AccountScope;
  route: TunnelRoute;
  status?: Status;
}

export function RouteRow({ scope, route, status }: RouteRowProps): ReactElement {
  const openPage = useOpenPage();
  return (
    <ListRow
      title={route.network}
      subtitle={joinDetails(route.comment, route.tunnel_name)}
      status={status}
      maxLineCount={2}
      onPress={() => openPage(routeDetailPage, { scope, routeId: route.id })}
    />
  );
}
