import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Banner, Text } from '../../../components';
import { joinSentenceParts } from '../../../core/expression/formatSentence';
import type { BaseDefinition } from '../../../core/rules/rule';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { ResourceList, useOpenPage, type WorkspacePage } from '../../shared';
import { formatCondition } from '../conditions/sentences';
import { getRuleStatus } from './presentation';
import { RuleCard } from './RuleCard';
import type {
  RuleDetailParams,
  RuleFormParams,
  RuleProduct,
  RuleTemplate,
  TemplateId,
} from './ruleProduct';
import { TemplateSection, TemplateSheet } from './RuleTemplates';
import { useRuleZone } from './ruleZone';

const t = getTranslator('rules');
const tProducts = getTranslator('ruleProducts');

export interface RuleListParams {
  scope: ZoneScope;
  header?: ReactNode;
}

interface RuleListProps<Definition extends BaseDefinition> extends RuleListParams {
  product: RuleProduct<Definition>;
  templates: readonly RuleTemplate[];
  detailPage: WorkspacePage<RuleDetailParams>;
  formPage: WorkspacePage<RuleFormParams>;
}

/** The order of the rules is their meaning, so the list offers no other sort order. */
export function RuleList<Definition extends BaseDefinition>({
  scope,
  header,
  product,
  templates,
  detailPage,
  formPage,
}: RuleListProps<Definition>): ReactElement {
  const openPage = useOpenPage();
  const { plan } = useRuleZone(scope);
  const query = product.useRules(scope);
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const rows = useMemo(
    () =>
      query.data?.map((rule, index) => ({
        ruleId: rule.id,
        position: index + 1,
        description: product.describeRule(rule),
        status: getRuleStatus(rule),
      })),
    [product, query.data],
  );

  const quota = (plan && product.quotas[plan]) ?? Infinity;
  const openForm = (templateId?: TemplateId): void => openPage(formPage, { scope, templateId });
  const templateProps = {
    scope,
    permission: product.editPermission,
    templates,
    onSelect: openForm,
  };
  return (
    <>
      <ResourceList
        variant="cards"
        scope={scope}
        header={header}
        query={{ ...query, data: rows }}
        getKey={row => row.ruleId}
        getSummary={items => t('summary', { count: items.length })}
        getSearchText={({ description: { name, action, outline, expression } }) =>
          joinDetails(
            name,
            action.label,
            action.detail,
            joinSentenceParts(formatCondition(outline)),
            expression,
          )
        }
        renderRow={({ ruleId, ...cardProps }) => (
          <RuleCard {...cardProps} onPress={() => openPage(detailPage, { scope, ruleId })} />
        )}
        emptyState={{
          icon: product.icon,
          title: tProducts(`products.${product.id}.emptyTitle`),
          message: tProducts(`products.${product.id}.emptyMessage`),
        }}
        trailer={
          rows && (
            <>
              {rows.length === 0 && templates.length > 0 && <TemplateSection {...templateProps} />}
              {rows.length > 1 && (
                <Text variant="secondary" color="textSubtle" align="center">
                  {tProducts(`products.${product.id}.orderNote`)}
                </Text>
              )}
              {rows.length === quota && (
                <Banner tone="neutral" message={t('quotaReached', { count: quota })} />
              )}
            </>
          )
        }
        mainAction={{
          label: t('add'),
          permission: product.editPermission,
          onPress: () => (templates.length > 0 ? setIsChoosingTemplate(true) : openForm()),
        }}
      />
      <TemplateSheet
        {...templateProps}
        isVisible={isChoosingTemplate}
        onClose={() => setIsChoosingTemplate(false)}
      />
    </>
  );
}
