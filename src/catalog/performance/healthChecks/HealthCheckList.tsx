import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { HealthCheck } from '../../../services/provider/healthChecks';
import { ResourceList, sortByStatus, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { healthCheckDetailPage } from './HealthCheckDetail';
import { healthCheckFormPage } from './HealthCheckForm';
import { describeStatus } from './presentation';
import { healthChecksQuery } from './queries';

const t = getTranslator('healthChecks');

const SORT_ORDERS: SortOrder<HealthCheck>[] = [
  sortByStatus(describeStatus),
  sortByText(check => check.name),
];

function summarizeChecks(checks: readonly HealthCheck[]): string {
  const downCount = checks.filter(check => check.status === 'unhealthy' && !check.suspended).length;
  return downCount > 0
    ? t('downSummary', { downCount, totalCount: checks.length })
    : t('summary', { count: checks.length });
}

export function HealthCheckList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(healthChecksQuery, scope)}
      getKey={check => check.id}
      getSummary={summarizeChecks}
      getSearchText={check =>
        joinDetails(check.name, check.address, check.description, describeStatus(check).label)
      }
      sortOrders={SORT_ORDERS}
      renderRow={check => (
        <ListRow
          title={check.name}
          subtitle={check.address}
          status={describeStatus(check)}
          maxLineCount={2}
          onPress={() => openPage(healthCheckDetailPage, { scope, checkId: check.id })}
        />
      )}
      emptyState={{ icon: HeartPulse, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'healthChecks.edit',
        onPress: () => openPage(healthCheckFormPage, { scope }),
      }}
    />
  );
}
