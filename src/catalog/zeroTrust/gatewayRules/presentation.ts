import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Funnel from 'lucide-react-native/icons/funnel';

import type { LucideIcon, Option, Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { GatewayRule, GatewayRuleInput } from '../../../services/provider/gatewayRules';
import { describeOnOffStatus } from '../../shared';
import type { Sentence } from '../SentenceRow';
import { describeConditions } from './describeCondition';

const t = getTranslator('gatewayRules');

export const CONDITION_KEYS = ['traffic', 'identity', 'device_posture'] as const;

const FILTERS = ['dns', 'dns_resolver', 'l4', 'http', 'egress'] as const;
const ACTIONS = [
  'block',
  'allow',
  'on',
  'off',
  'noscan',
  'noisolate',
  'safesearch',
  'ytrestricted',
  'l4_override',
  'egress',
] as const;
const MAX_SUMMARY_VALUE_COUNT = 3;

type ActionOption = Option & Status & { icon: LucideIcon };

const ACTION_APPEARANCES: Partial<Record<string, Omit<ActionOption, 'value' | 'label'>>> = {
  block: { icon: Ban, tone: 'danger', description: t('form.blockHint') },
  allow: { icon: CircleCheck, tone: 'success', description: t('form.allowHint') },
};

export function getFilterIndex({ filters }: GatewayRule): number {
  return FILTERS.findIndex(filter => filter === filters?.[0]);
}

export function formatFilter(rule: GatewayRule): string {
  const filter = FILTERS[getFilterIndex(rule)];
  return filter ? t(`filters.${filter}`) : formatUnknownValue(rule.filters?.[0]);
}

/** Locates `rule` among the rules of its filter. `position` is one-based. */
export function locateRule(
  rules: readonly GatewayRule[],
  rule: GatewayRule,
): { position: number; count: number; previousRule: GatewayRule | undefined } {
  const siblings = rules.filter(other => other.filters?.[0] === rule.filters?.[0]);
  const index = siblings.findIndex(({ id }) => id === rule.id);
  return { position: index + 1, count: siblings.length, previousRule: siblings[index - 1] };
}

export function describeAction(value: string): ActionOption {
  const action = ACTIONS.find(known => known === value);
  return {
    value,
    label: action ? t(`actions.${action}`) : formatUnknownValue(value),
    ...(ACTION_APPEARANCES[value] ?? { icon: Funnel, tone: 'accent' }),
  };
}

export function describeRuleStatus({ enabled, expiration }: GatewayRule): Status {
  if (enabled && expiration?.expired) {
    return { label: t('expired'), tone: 'warning' };
  }
  return describeOnOffStatus(enabled);
}

export function describeTrigger(rule: GatewayRuleInput): Sentence {
  const sources = CONDITION_KEYS.flatMap(key => rule[key] || []);
  if (sources.length === 0) {
    return { sentence: t('sentence.always'), emphasis: [] };
  }
  const { text, values } = describeConditions(sources, MAX_SUMMARY_VALUE_COUNT);
  return { sentence: t('sentence.when', { condition: text }), emphasis: values };
}

export function describeRuleEffect(rule: GatewayRuleInput): Sentence {
  const { sentence: when, emphasis } = describeTrigger(rule);
  const action = describeAction(rule.action).label;
  const key = rule.action === 'block' || rule.action === 'allow' ? rule.action : 'other';
  return { sentence: t(`effects.${key}`, { when, action }), emphasis };
}

export function explainRule(rule: GatewayRule): string {
  if (!rule.enabled) {
    return t('sentence.off');
  }
  return rule.expiration?.expired ? t('sentence.expired') : describeRuleEffect(rule).sentence;
}
