import type { ReactElement } from 'react';

import { Banner, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDateTime, formatRelativeTime } from '../../../i18n/format';
import type { GatewayRule } from '../../../services/provider/gatewayRules';
import { definePage, ResourceDetail, useOpenPage } from '../../shared';
import { ConditionRows } from './ConditionRows';
import { GatewayRuleActions } from './GatewayRuleActions';
import { gatewayRuleFormPage } from './GatewayRuleForm';
import {
  CONDITION_KEYS,
  describeAction,
  describeRuleStatus,
  explainRule,
  formatFilter,
  locateRule,
} from './presentation';
import { gatewayRulesQuery } from './queries';

const t = getTranslator('gatewayRules');
const tCommon = getTranslator('common');

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

function ScheduleSection({ schedule }: Pick<GatewayRule, 'schedule'>): ReactElement | null {
  const timeRanges = [...new Set(WEEKDAYS.flatMap(day => schedule?.[day] || []))];
  if (timeRanges.length === 0) {
    return null;
  }
  return (
    <Section title={t('schedule')}>
      <RowGroup>
        {timeRanges.map(times => (
          <ValueRow
            key={times}
            label={WEEKDAYS.filter(day => schedule?.[day] === times)
              .map(day => t(`weekdays.${day}`))
              .join(', ')}
            value={times.replace(/-/g, '–').replace(/,\s*/g, ', ')}
          />
        ))}
        <ValueRow
          label={t('fields.timeZone')}
          value={schedule?.time_zone?.replace(/_/g, ' ') || t('deviceTimeZone')}
        />
      </RowGroup>
    </Section>
  );
}

function GatewayRuleDetail({
  scope,
  ruleId,
}: {
  scope: AccountScope;
  ruleId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const query = useProviderQuery(gatewayRulesQuery, scope);
  const allRules = query.data ?? [];
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={query}
      selectResource={rules => rules.find(({ id }) => id === ruleId)}
      getMainAction={rule =>
        rule.read_only
          ? undefined
          : {
              label: t('edit'),
              permission: 'zeroTrust.edit',
              onPress: () => openPage(gatewayRuleFormPage, { scope, rule }),
            }
      }
    >
      {rule => {
        const action = describeAction(rule.action);
        const { position, count } = locateRule(allRules, rule);
        const conditionKeys = CONDITION_KEYS.filter(key => rule[key]);
        return (
          <>
            <ResourceHeading
              icon={action.icon}
              iconTone={action.tone}
              title={rule.name}
              status={describeRuleStatus(rule)}
              caption={t('position', { filter: formatFilter(rule), position, count })}
              explanation={explainRule(rule)}
              explanationTone={rule.enabled ? 'accent' : 'neutral'}
            />
            {conditionKeys.length > 0 && (
              <Section title={t('conditions')}>
                <ConditionRows rule={rule} conditionKeys={conditionKeys} />
              </Section>
            )}
            <ScheduleSection schedule={rule.schedule} />
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow label={t('fields.action')} value={action.label} tone={action.tone} />
                {Boolean(rule.description) && (
                  <ValueRow label={t('fields.description')} value={rule.description} />
                )}
                {Boolean(rule.rule_settings?.block_reason) && (
                  <ValueRow
                    label={t('fields.blockReason')}
                    value={rule.rule_settings?.block_reason}
                  />
                )}
                {rule.expiration && (
                  <ValueRow
                    label={t('fields.expiration')}
                    value={formatDateTime(rule.expiration.expires_at)}
                  />
                )}
                <ValueRow
                  label={tCommon('lastChanged')}
                  value={formatRelativeTime(rule.updated_at)}
                />
              </RowGroup>
            </Section>
            {rule.read_only ? (
              <Banner tone="neutral" message={t('readOnly')} />
            ) : (
              <GatewayRuleActions scope={scope} rule={rule} allRules={allRules} />
            )}
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const gatewayRuleDetailPage = definePage('gatewayRuleDetail', GatewayRuleDetail);
