import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { TestedPage } from '../../../services/provider/speedTests';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeTest, formatRegion, getTestTarget } from './presentation';
import { testAvailabilityQuery, testedPagesQuery } from './queries';
import { speedTestDetailPage } from './SpeedTestDetail';
import { speedTestFormPage } from './SpeedTestForm';
import { SpeedTestRow } from './SpeedTestRow';

const t = getTranslator('speedTests');

const SORT_ORDERS: SortOrder<TestedPage>[] = [
  sortByNewest(page => page.tests?.[0]?.date),
  sortByStatus(page => describeTest(page.tests?.[0])),
  sortByText(page => page.url, t('fields.url')),
];

export function TestedPageList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  const pages = useProviderQuery(testedPagesQuery, scope);
  const availability = useProviderQuery(testAvailabilityQuery, scope);
  const remainingCount = availability.data?.quota?.remainingTests;

  async function refetchAll(): Promise<void> {
    await Promise.all([pages.refetch(), availability.refetch()]);
  }

  return (
    <ResourceList
      scope={scope}
      query={{ ...pages, refetch: refetchAll }}
      getKey={page => joinDetails(page.url, page.region?.value)}
      getSummary={({ length }) =>
        typeof remainingCount === 'number'
          ? t('remaining', { count: remainingCount })
          : t('summary', { count: length })
      }
      getSearchText={page => joinDetails(page.url, formatRegion(page.region))}
      sortOrders={SORT_ORDERS}
      header={remainingCount === 0 && <Banner tone="warning" message={t('quotaExhausted')} />}
      renderRow={page => (
        <SpeedTestRow
          scope={scope}
          url={page.url}
          test={page.tests?.[0]}
          title={page.url}
          subtitle={joinDetails(
            formatRegion(page.region),
            page.tests?.[0] && formatRelativeTime(page.tests[0].date),
          )}
          maxLineCount={2}
          onPress={() => openPage(speedTestDetailPage, { scope, target: getTestTarget(page) })}
        />
      )}
      emptyState={{ icon: Gauge, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'zoneSettings.edit',
        isDisabled: remainingCount === 0,
        onPress: () => openPage(speedTestFormPage, { scope }),
      }}
    />
  );
}
