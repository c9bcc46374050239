import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { Tunnel } from '../../../services/provider/tunnels';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeTunnelStatus, formatUptime } from './presentation';
import { tunnelsQuery } from './queries';
import { tunnelDetailPage } from './TunnelDetail';
import { tunnelFormPage } from './TunnelForm';

const t = getTranslator('tunnels');

const SORT_ORDERS: SortOrder<Tunnel>[] = [
  sortByStatus(describeTunnelStatus),
  sortByText(tunnel => tunnel.name),
  sortByNewest(tunnel => tunnel.created_at),
];

export function TunnelList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(tunnelsQuery, scope)}
      getKey={tunnel => tunnel.id}
      getSummary={tunnels => t('summary', { count: tunnels.length })}
      getSearchText={tunnel =>
        joinDetails(tunnel.name, tunnel.id, describeTunnelStatus(tunnel).label)
      }
      sortOrders={SORT_ORDERS}
      renderRow={tunnel => (
        <ListRow
          title={tunnel.name}
          subtitle={formatUptime(tunnel)}
          status={describeTunnelStatus(tunnel)}
          maxLineCount={2}
          onPress={() => openPage(tunnelDetailPage, { scope, tunnelId: tunnel.id })}
        />
      )}
      emptyState={{ icon: Cable, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'tunnel.edit',
        onPress: () => openPage(tunnelFormPage, { scope }),
      }}
    />
  );
}
