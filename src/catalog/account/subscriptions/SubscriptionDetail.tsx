import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatNumber, formatUnknownValue } from '../../../i18n/format';
import { definePage, ResourceDetail } from '../../shared';
import {
  describeSubscriptionState,
  formatSubscriptionPrice,
  getSubscriptionName,
  getSubscriptionZoneName,
} from './presentation';
import { subscriptionsQuery } from './queries';

const t = getTranslator('subscriptions');
const tCommon = getTranslator('common');

function SubscriptionDetail({
  scope,
  subscriptionId,
}: {
  scope: AccountScope;
  subscriptionId: string;
}): ReactElement {
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(subscriptionsQuery, scope)}
      selectResource={subscriptions => subscriptions.find(({ id }) => id === subscriptionId)}
    >
      {subscription => {
        const status = describeSubscriptionState(subscription.state);
        const components = subscription.component_values?.filter(({ value }) => value) ?? [];
        return (
          <>
            <ResourceHeading
              icon={Receipt}
              title={getSubscriptionName(subscription)}
              status={status}
              explanation={status.explanation}
            />
            <Section title={tCommon('details')} footnote={t('readOnlyHint')}>
              <RowGroup>
                <ValueRow label={t('fields.price')} value={formatSubscriptionPrice(subscription)} />
                <ValueRow
                  label={t('fields.target')}
                  value={getSubscriptionZoneName(subscription) || t('wholeAccount')}
                />
                <ValueRow
                  label={t('fields.periodStart')}
                  value={formatDate(subscription.current_period_start)}
                />
                <ValueRow
                  label={t('fields.periodEnd')}
                  value={formatDate(subscription.current_period_end)}
                />
              </RowGroup>
            </Section>
            {components.length > 0 && (
              <Section title={t('included')}>
                <RowGroup>
                  {components.map((component, index) => (
                    <ValueRow
                      key={index}
                      label={component.display_name ?? formatUnknownValue(component.name)}
                      value={formatNumber(component.value ?? 0)}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const subscriptionDetailPage = definePage('subscriptionDetail', SubscriptionDetail);
