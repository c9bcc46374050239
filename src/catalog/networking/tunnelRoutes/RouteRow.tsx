import type { ReactElement } from 'react';

import { ListRow, type Status } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { TunnelRoute } from '../../../services/provider/privateNetworks';
import { useOpenPage } from '../../shared';
import { getRouteNames } from './presentation';
import { routeDetailPage } from './RouteDetail';

const t = getTranslator('tunnelRoutes');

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
      subtitle={route.comment || t('via', getRouteNames(route))}
      status={status}
      maxLineCount={2}
      onPress={() => openPage(routeDetailPage, { scope, routeId: route.id })}
    />
  );
}
