import Code from 'lucide-react-native/icons/code';
import RouteIcon from 'lucide-react-native/icons/route';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { WorkerRoute } from '../../../services/provider/workerRoutes';
import { ResourceList, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { workerRoutesQuery } from './queries';
import { workerRouteDetailPage } from './WorkerRouteDetail';
import { workerRouteFormPage } from './WorkerRouteForm';

const t = getTranslator('workerRoutes');

const SORT_ORDERS: SortOrder<WorkerRoute>[] = [
  sortByText(route => route.pattern, t('fields.pattern')),
  sortByText(route => route.script ?? '', t('fields.worker')),
];

export function WorkerRouteList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(workerRoutesQuery, scope)}
      getKey={route => route.id}
      getSummary={routes => t('summary', { count: routes.length })}
      getSearchText={route => joinDetails(route.pattern, route.script)}
      sortOrders={SORT_ORDERS}
      renderRow={route => (
        <ListRow
          icon={route.script ? Code : Server}
          iconTone={route.script ? 'accent' : 'neutral'}
          title={route.pattern}
          titleVariant="mono"
          subtitle={route.script ? t('runs', { workerName: route.script }) : t('noWorkerHint')}
          maxLineCount={2}
          onPress={() => openPage(workerRouteDetailPage, { scope, row: route })}
        />
      )}
      emptyState={{ icon: RouteIcon, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'workersRoutes.edit',
        onPress: () => openPage(workerRouteFormPage, { scope }),
      }}
    />
  );
}
