import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { Text } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { SentenceRow } from '../SentenceRow';
import { serviceTokensQuery } from '../serviceTokens/queries';
import { policyDetailPage } from './PolicyDetail';
import { policyFormPage } from './PolicyForm';
import { describeDecision, describePolicy, describePolicyEffect } from './presentation';
import { accessPoliciesQuery } from './queries';

const t = getTranslator('accessPolicies');
const tCommon = getTranslator('common');

const SORT_ORDERS: SortOrder<AccessPolicy>[] = [
  sortByText(policy => policy.name),
  sortByNewest(policy => policy.updated_at, tCommon('lastChanged')),
];

export function PolicyList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const { data: serviceTokens = [] } = useOptionalProviderQuery(serviceTokensQuery, scope);
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(accessPoliciesQuery, scope)}
      variant="cards"
      getKey={policy => policy.id}
      getSummary={policies => t('summary', { count: policies.length })}
      getSearchText={policy =>
        describePolicy(policy, serviceTokens)
          .map(({ value }) => value)
          .join(' ')
      }
      sortOrders={SORT_ORDERS}
      renderRow={policy => (
        <SentenceRow
          title={policy.name}
          status={describeDecision(policy.decision)}
          {...describePolicyEffect(policy, serviceTokens)}
          onPress={() => openPage(policyDetailPage, { scope, policyId: policy.id })}
        >
          <Text variant="caption" color="textSubtle">
            {t('usage', { count: policy.app_count ?? 0 })}
          </Text>
        </SentenceRow>
      )}
      emptyState={{ icon: UserCheck, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'accessPolicies.edit',
        onPress: () => openPage(policyFormPage, { scope }),
      }}
    />
  );
}
