import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { AccessApplication } from '../../../services/provider/accessApplications';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { applicationDetailPage } from './ApplicationDetail';
import { applicationFormPage } from './ApplicationForm';
import {
  describeProtection,
  formatApplicationName,
  formatApplicationSubtitle,
  formatApplicationType,
  listAddresses,
} from './presentation';
import { accessApplicationsQuery } from './queries';

const t = getTranslator('accessApplications');

const SORT_ORDERS: SortOrder<AccessApplication>[] = [
  sortByText(formatApplicationName),
  sortByStatus(describeProtection),
  sortByNewest(application => application.created_at),
];

export function ApplicationList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(accessApplicationsQuery, scope)}
      getKey={application => application.id}
      getSummary={applications => t('summary', { count: applications.length })}
      getSearchText={application =>
        joinDetails(
          application.name,
          formatApplicationType(application),
          ...listAddresses(application),
        )
      }
      sortOrders={SORT_ORDERS}
      renderRow={application => (
        <ListRow
          title={formatApplicationName(application)}
          subtitle={formatApplicationSubtitle(application)}
          status={describeProtection(application)}
          maxLineCount={2}
          onPress={() => openPage(applicationDetailPage, { scope, applicationId: application.id })}
        />
      )}
      emptyState={{ icon: AppWindow, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'accessApps.edit',
        onPress: () => openPage(applicationFormPage, { scope }),
      }}
    />
  );
}
