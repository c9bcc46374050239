import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { IpAccessRule } from '../../../services/provider/ipAccessRules';
import {
  ResourceList,
  sortByNewest,
  sortByStatus,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { ipAccessRuleDetailPage } from './IpAccessRuleDetail';
import { ipAccessRuleFormPage } from './IpAccessRuleForm';
import { describeMode, formatTarget, formatVisitor } from './presentation';
import { ipAccessRulesQuery } from './queries';

const t = getTranslator('ipAccessRules');

const SORT_ORDERS: SortOrder<IpAccessRule>[] = [
  sortByNewest(rule => rule.created_on),
  sortByStatus(rule => describeMode(rule.mode), t('fields.mode')),
];

export function IpAccessRuleList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(ipAccessRulesQuery, scope)}
      getKey={rule => rule.id}
      getSummary={rules => t('summary', { count: rules.length })}
      getSearchText={rule =>
        joinDetails(formatVisitor(rule), rule.notes, describeMode(rule.mode).label)
      }
      sortOrders={SORT_ORDERS}
      renderRow={rule => (
        <ListRow
          title={formatVisitor(rule)}
          subtitle={rule.notes || formatTarget(rule)}
          status={describeMode(rule.mode)}
          maxLineCount={2}
          onPress={() => openPage(ipAccessRuleDetailPage, { scope, ruleId: rule.id })}
        />
      )}
      emptyState={{ icon: Ban, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'firewallServices.edit',
        onPress: () => openPage(ipAccessRuleFormPage, { scope }),
      }}
    />
  );
}
