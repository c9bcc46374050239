import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { AlertPolicy } from '../../../services/provider/notificationPolicies';
import {
  linkRefetch,
  ResourceList,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { alertDetailPage } from './AlertDetail';
import { alertFormPage } from './AlertForm';
import {
  describeAlertStatus,
  findAlertType,
  formatAlertType,
  getAlertName,
  listEmailRecipients,
} from './presentation';
import { alertPoliciesQuery, alertTypesQuery } from './queries';
import { sentAlertListPage } from './SentAlertList';

const t = getTranslator('notificationPolicies');

const SORT_ORDERS: SortOrder<AlertPolicy>[] = [
  sortByText(getAlertName),
  sortByStatus(describeAlertStatus),
];

export function AlertList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const types = useProviderQuery(alertTypesQuery, scope);
  const formatType = (policy: AlertPolicy): string =>
    formatAlertType(findAlertType(types.data, policy.alert_type));
  return (
    <ResourceList
      scope={scope}
      query={linkRefetch(useProviderQuery(alertPoliciesQuery, scope), [types])}
      getKey={policy => policy.id}
      getSummary={policies => t('summary', { count: policies.length })}
      getSearchText={policy =>
        joinDetails(policy.name, formatType(policy), ...listEmailRecipients(policy))
      }
      sortOrders={SORT_ORDERS}
      renderRow={policy => (
        <ListRow
          title={getAlertName(policy)}
          subtitle={formatType(policy)}
          status={describeAlertStatus(policy)}
          onPress={() => openPage(alertDetailPage, { scope, policyId: policy.id })}
        />
      )}
      emptyState={{ icon: Bell, title: t('empty.title'), message: t('empty.message') }}
      trailer={
        <RowGroup>
          <ListRow
            icon={Send}
            title={t('history.title')}
            subtitle={t('footnote')}
            onPress={() => openPage(sentAlertListPage, { scope })}
          />
        </RowGroup>
      }
      mainAction={{
        label: t('add'),
        permission: 'notifications.edit',
        onPress: () => openPage(alertFormPage, { scope }),
      }}
    />
  );
}
