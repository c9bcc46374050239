import type { ReactElement } from 'react';

import { Card, ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { isRuleEnabled, type BaseDefinition, type StoredRule } from '../../../core/rules/rule';
import { useCopyToClipboard, useScopeNames, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import { ResourceDetail, useOpenPage, type WorkspacePage } from '../../shared';
import { ConditionOutline } from '../conditions/ConditionOutline';
import { formatOtherSettings, formatRuleName, getRuleStatus } from './presentation';
import { RuleActions } from './RuleActions';
import type { RuleDescription, RuleDetailParams, RuleFormParams, RuleProduct } from './ruleProduct';

const t = getTranslator('rules');
const tCommon = getTranslator('common');
const tProducts = getTranslator('ruleProducts');

interface RuleDetailProps<Definition extends BaseDefinition> extends RuleDetailParams {
  product: RuleProduct<Definition>;
  formPage: WorkspacePage<RuleFormParams>;
}

function ActionSection({ description }: { description: RuleDescription }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const { action } = description;
  const otherSettings = formatOtherSettings(description);
  return (
    <Section
      title={t('detail.then')}
      footnote={otherSettings === '' ? undefined : t('detail.otherSettingsNote')}
    >
      <RowGroup>
        <ListRow
          icon={action.icon}
          iconTone={action.tone}
          title={action.label}
          subtitle={action.description}
        />
        {action.fields
          .filter(({ value }) => value !== '')
          .map(({ label, value, copyText }) => (
            <ValueRow
              key={label}
              label={label}
              value={value}
              onCopy={copyText ? () => copyToClipboard(copyText) : undefined}
            />
          ))}
        {otherSettings !== '' && (
          <ValueRow label={t('fields.otherSettings')} value={otherSettings} />
        )}
      </RowGroup>
    </Section>
  );
}

export function RuleDetail<Definition extends BaseDefinition>({
  scope,
  ruleId,
  product,
  formPage,
}: RuleDetailProps<Definition>): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const { zoneName } = useScopeNames(scope);
  const query = product.useRules(scope);
  const rules = query.data ?? [];
  useScreenTitle(tProducts(`products.${product.id}.title`));

  function renderRule(rule: StoredRule<Definition>): ReactElement {
    const description = product.describeRule(rule);
    // It is 0 for a deleted rule, which stays on screen while its page closes.
    const position = rules.indexOf(rule) + 1;
    return (
      <>
        <ResourceHeading
          icon={product.icon}
          title={formatRuleName(description)}
          status={getRuleStatus(rule)}
          caption={zoneName}
          explanation={t(isRuleEnabled(rule) ? 'detail.on' : 'detail.off', {
            orderNote: tProducts(`products.${product.id}.orderNote`),
          })}
        />
        <Section title={t('detail.when')}>
          <Card>
            <ConditionOutline outline={description.outline} />
          </Card>
        </Section>
        <ActionSection description={description} />
        {position > 0 && (
          <RuleActions
            product={product}
            scope={scope}
            rules={rules}
            rule={rule}
            onDuplicate={() => openPage(formPage, { scope, ruleId, isCopy: true })}
          />
        )}
        <Section title={tCommon('details')}>
          <RowGroup>
            {position > 0 && (
              <ValueRow
                label={t('fields.position')}
                value={t('position', { position, ruleCount: rules.length })}
              />
            )}
            <ValueRow
              label={tCommon('lastChanged')}
              value={formatRelativeTime(rule.last_updated)}
            />
            {description.expression !== undefined && (
              <ValueRow
                isMonospace
                label={t('fields.expression')}
                value={description.expression}
                onCopy={copyToClipboard}
              />
            )}
          </RowGroup>
        </Section>
      </>
    );
  }

  return (
    <ResourceDetail
      scope={scope}
      query={query}
      selectResource={items => items.find(({ id }) => id === ruleId)}
      getMainAction={() => ({
        label: t('edit'),
        permission: product.editPermission,
        onPress: () => openPage(formPage, { scope, ruleId }),
      })}
    >
      {renderRule}
    </ResourceDetail>
  );
}
