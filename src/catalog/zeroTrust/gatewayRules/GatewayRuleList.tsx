import Clock from 'lucide-react-native/icons/clock';
import Funnel from 'lucide-react-native/icons/funnel';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Badge, HStack } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { ResourceList, useOpenPage } from '../../shared';
import { SentenceRow } from '../SentenceRow';
import { gatewayRuleDetailPage } from './GatewayRuleDetail';
import { gatewayRuleFormPage } from './GatewayRuleForm';
import {
  describeAction,
  describeRuleStatus,
  describeTrigger,
  formatFilter,
  locateRule,
} from './presentation';
import { gatewayRulesQuery } from './queries';

const t = getTranslator('gatewayRules');

export function GatewayRuleList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const query = useProviderQuery(gatewayRulesQuery, scope);
  return (
    <ResourceList
      scope={scope}
      query={query}
      variant="cards"
      getKey={rule => rule.id}
      getSectionTitle={formatFilter}
      getSummary={rules => t('summary', { count: rules.length })}
      getSearchText={rule =>
        joinDetails(
          rule.name,
          rule.description,
          rule.traffic,
          rule.identity,
          describeAction(rule.action).label,
        )
      }
      renderRow={rule => (
        <SentenceRow
          position={locateRule(query.data ?? [], rule).position}
          title={rule.name}
          status={describeRuleStatus(rule)}
          {...describeTrigger(rule)}
          onPress={() => openPage(gatewayRuleDetailPage, { scope, ruleId: rule.id })}
        >
          <HStack canWrap>
            <Badge
              label={describeAction(rule.action).label}
              tone={describeAction(rule.action).tone}
            />
            {rule.schedule && <Badge icon={Clock} tone="neutral" label={t('scheduled')} />}
            {rule.read_only && <Badge icon={Lock} tone="neutral" label={t('shared')} />}
          </HStack>
        </SentenceRow>
      )}
      emptyState={{ icon: Funnel, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('add'),
        permission: 'zeroTrust.edit',
        onPress: () => openPage(gatewayRuleFormPage, { scope }),
      }}
    />
  );
}
