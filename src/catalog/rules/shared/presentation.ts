import Puzzle from 'lucide-react-native/icons/puzzle';

import type { Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { joinSentenceParts } from '../../../core/expression/formatSentence';
import { isUnconditional } from '../../../core/expression/outline';
import { isRuleEnabled, type BaseDefinition, type ValueSource } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import { describeOnOffStatus } from '../../shared';
import { describeConditionFields, formatClause } from '../conditions/sentences';
import type { ActionDescription, RuleDescription, RuleProduct } from './ruleProduct';

const t = getTranslator('rules');
const tActions = getTranslator('ruleActions');
const tCommon = getTranslator('common');

const OTHER_SETTING_LABELS = new Map<string, string>(
  Object.entries(t('otherSettings', { returnObjects: true })),
);

export function formatRuleName({ name }: RuleDescription): string {
  return name || t('unnamed');
}

export function getRuleStatus(definition: BaseDefinition): Status {
  const isEnabled = isRuleEnabled(definition);
  return describeOnOffStatus(isEnabled);
}

export function formatOtherSettings({ otherParameters }: RuleDescription): string {
  return otherParameters
    .map(name => OTHER_SETTING_LABELS.get(name) ?? formatUnknownValue(name))
    .join(', ');
}

export function formatValueSource({ value, expression }: ValueSource): string {
  return expression ? tActions('computed', { expression }) : (value ?? '');
}

export function describeUnknownAction(action: string): ActionDescription {
  const label = formatUnknownValue(action);
  return {
    label,
    tone: 'neutral',
    icon: Puzzle,
    fields: [],
    emphasis: [],
    formatEffect: requests => tActions('unknownEffect', { action: label, requests }),
  };
}

/** "Block requests when the path starts with /admin." */
export function describeRuleEffect({ action, outline }: RuleDescription): {
  sentence: string;
  emphasis: string[];
} {
  if (isUnconditional(outline)) {
    return {
      sentence: t('effect.unconditional', {
        action: action.formatEffect(t('effect.everyRequest')),
      }),
      emphasis: action.emphasis,
    };
  }
  const parts = formatClause(outline);
  return {
    sentence: t('effect.conditional', {
      action: action.formatEffect(t('effect.requests')),
      condition: joinSentenceParts(parts),
    }),
    emphasis: [
      ...action.emphasis,
      ...parts.filter(({ style }) => style === 'value' || style === 'code').map(({ text }) => text),
    ],
  };
}

/** Feeds Review, the conflict page and the activity entry. */
export function describeRuleFields<Definition extends BaseDefinition>(
  product: RuleProduct<Definition>,
  definition: Definition,
): FieldValue[] {
  const description = product.describeRule(definition);
  const { name, outline, expression, action, isSensitive } = description;
  // An expression in any of these fields can compare or compute a header value.
  const protectFields = (fields: FieldValue[]): FieldValue[] =>
    isSensitive ? fields.map(field => ({ ...field, isSensitive })) : fields;
  return [
    { label: t('fields.name'), value: expression === undefined ? '' : name },
    { label: t('fields.action'), value: action.label },
    ...protectFields([...action.fields, ...describeConditionFields(outline)]),
    { label: t('fields.otherSettings'), value: formatOtherSettings(description) },
    { label: tCommon('status'), value: getRuleStatus(definition).label },
  ];
}
