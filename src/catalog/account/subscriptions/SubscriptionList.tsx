import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';

import { GradientCard, ListRow, Text } from '../../../components';
import { getMonthlyTotals } from '../../../core/billing/monthlyTotals';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatList, joinDetails } from '../../../i18n/format';
import type { AccountSubscription } from '../../../services/provider/subscriptions';
import { ResourceList, sortByStatus, sortByText, useOpenPage, type SortOrder } from '../../shared';
import {
  describeSubscriptionState,
  formatMoney,
  formatSubscriptionPrice,
  getSubscriptionName,
  getSubscriptionZoneName,
} from './presentation';
import { subscriptionsQuery } from './queries';
import { subscriptionDetailPage } from './SubscriptionDetail';

const t = getTranslator('subscriptions');

const SORT_ORDERS: SortOrder<AccountSubscription>[] = [
  sortByStatus(({ state }) => describeSubscriptionState(state)),
  sortByText(getSubscriptionName),
];

export function SubscriptionList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const query = useProviderQuery(subscriptionsQuery, scope);
  const totals = [...getMonthlyTotals(query.data ?? [])].map(([currency, amount]) =>
    formatMoney(amount, currency),
  );
  return (
    <ResourceList
      scope={scope}
      query={query}
      header={
        totals.length > 0 &&
        !query.isPartial && (
          <GradientCard>
            <Text variant="caption" color="onGradientMuted">
              {t('totalLabel')}
            </Text>
            <Text variant="figure" color="onGradient">
              {formatList(totals)}
            </Text>
            <Text variant="secondary" color="onGradientMuted">
              {t('totalHint')}
            </Text>
          </GradientCard>
        )
      }
      getKey={subscription => subscription.id}
      getSummary={subscriptions => t('summary', { count: subscriptions.length })}
      getSearchText={subscription =>
        joinDetails(getSubscriptionName(subscription), getSubscriptionZoneName(subscription))
      }
      sortOrders={SORT_ORDERS}
      renderRow={subscription => (
        <ListRow
          title={getSubscriptionName(subscription)}
          subtitle={joinDetails(
            formatSubscriptionPrice(subscription),
            getSubscriptionZoneName(subscription),
          )}
          status={describeSubscriptionState(subscription.state)}
          onPress={() =>
            openPage(subscriptionDetailPage, { scope, subscriptionId: subscription.id })
          }
        />
      )}
      emptyState={{ icon: Receipt, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
