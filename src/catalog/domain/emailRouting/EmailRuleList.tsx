import Asterisk from 'lucide-react-native/icons/asterisk';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, Section } from '../../../components';
import { toAccountScope, type ZoneScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { CATCH_ALL_RULE_ID, type EmailRule } from '../../../services/provider/emailRouting';
import {
  getPickerHint,
  linkRefetch,
  ResourceList,
  sortByStatus,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { destinationListPage } from './DestinationList';
import { emailRuleDetailPage } from './EmailRuleDetail';
import { emailRuleFormPage } from './EmailRuleForm';
import { formatRuleAction, formatRuleAddress, getRuleStatus } from './presentation';
import { catchAllQuery, emailRulesQuery, routingSettingsQuery } from './queries';
import { RoutingSetup } from './RoutingSetup';

const t = getTranslator('emailRouting');

const SORT_ORDERS: SortOrder<EmailRule>[] = [
  sortByText(formatRuleAddress, t('fields.address')),
  sortByStatus(getRuleStatus),
];

export function EmailRuleList({ scope }: { scope: ZoneScope }): ReactElement {
  const openPage = useOpenPage();
  const settings = useOptionalProviderQuery(routingSettingsQuery, scope);
  const catchAll = useProviderQuery(catchAllQuery, scope);
  const catchAllRule = catchAll.data && { ...catchAll.data, id: CATCH_ALL_RULE_ID };
  return (
    <ResourceList
      scope={scope}
      query={linkRefetch(useProviderQuery(emailRulesQuery, scope), [settings, catchAll])}
      getKey={rule => rule.id}
      getSummary={rules => t('summary', { count: rules.length })}
      getSearchText={rule => joinDetails(formatRuleAddress(rule), formatRuleAction(rule))}
      sortOrders={SORT_ORDERS}
      header={<RoutingSetup scope={scope} settings={settings.data} />}
      renderRow={rule => (
        <ListRow
          title={formatRuleAddress(rule)}
          subtitle={formatRuleAction(rule)}
          status={getRuleStatus(rule)}
          onPress={() => openPage(emailRuleDetailPage, { scope, ruleId: rule.id })}
        />
      )}
      emptyState={{ icon: Mail, title: t('empty.title'), message: t('empty.message') }}
      trailer={
        <Section title={t('moreTitle')}>
          <RowGroup>
            <ListRow
              icon={Asterisk}
              title={t('catchAll.title')}
              subtitle={
                getPickerHint(catchAll) ??
                (catchAllRule?.enabled ? formatRuleAction(catchAllRule) : t('catchAll.disabled'))
              }
              onPress={
                catchAllRule && (() => openPage(emailRuleFormPage, { scope, rule: catchAllRule }))
              }
            />
            <ListRow
              icon={Inbox}
              title={t('destinations.title')}
              subtitle={t('destinations.hint')}
              onPress={() => openPage(destinationListPage, { scope: toAccountScope(scope) })}
            />
          </RowGroup>
        </Section>
      }
      mainAction={{
        label: t('add'),
        permission: 'emailRoutingRules.edit',
        onPress: () => openPage(emailRuleFormPage, { scope }),
      }}
    />
  );
}
