import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { LucideIcon, Option, Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { AccessPolicyInput } from '../../../services/provider/accessPolicies';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import type { Sentence } from '../SentenceRow';
import { formatShortList } from '../valueLists';
import { describeAccessRule, type AccessRuleDescription } from './describeAccessRule';

const t = getTranslator('accessPolicies');
const tCommon = getTranslator('common');

export const DECISIONS = ['allow', 'deny', 'non_identity', 'bypass'] as const;
export const GROUP_NAMES = ['include', 'require', 'exclude'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

const DECISION_APPEARANCES = {
  allow: { icon: UserCheck, tone: 'success' },
  deny: { icon: Ban, tone: 'danger' },
  non_identity: { icon: Bot, tone: 'accent' },
  bypass: { icon: LockOpen, tone: 'warning' },
} as const;

export function describeDecision(value: string): Option & Status & { icon: LucideIcon } {
  const decision = DECISIONS.find(known => known === value);
  return decision
    ? {
        value,
        label: t(`decisions.${decision}.label`),
        description: t(`decisions.${decision}.description`),
        ...DECISION_APPEARANCES[decision],
      }
    : { value, label: formatUnknownValue(value), icon: UserCheck, tone: 'neutral' };
}

export function describeGroup(
  policy: AccessPolicyInput,
  groupName: GroupName,
  serviceTokens: readonly ServiceToken[],
): AccessRuleDescription[] {
  return (policy[groupName] ?? []).map(rule => {
    const description = describeAccessRule(rule, serviceTokens);
    const { condition } = description;
    // "Anyone in Germany" would read as if one requirement were enough.
    return groupName === 'require'
      ? { ...description, title: condition.charAt(0).toUpperCase() + condition.slice(1) }
      : description;
  });
}

export function describePolicyEffect(
  policy: AccessPolicyInput,
  serviceTokens: readonly ServiceToken[],
): Sentence {
  const included = describeGroup(policy, 'include', serviceTokens);
  const required = describeGroup(policy, 'require', serviceTokens);
  const excluded = describeGroup(policy, 'exclude', serviceTokens);
  const formatSubjects = (rules: AccessRuleDescription[]): string =>
    formatShortList(
      rules.map(({ subject }) => subject),
      'and',
    ) || t('sentence.nobody');

  const decision = DECISIONS.find(known => known === policy.decision);
  let sentence: string = t(
    decision ? `decisions.${decision}.sentence` : 'sentence.unknownDecision',
    { subjects: formatSubjects(included) },
  );
  if (required.length > 0) {
    const conditions = required.map(({ condition }) => condition);
    sentence = t('sentence.require', { sentence, conditions: formatShortList(conditions, 'and') });
  }
  if (excluded.length > 0) {
    sentence = t('sentence.exclude', { sentence, subjects: formatSubjects(excluded) });
  }
  return {
    sentence: t('sentence.complete', { sentence }),
    emphasis: [...included, ...required, ...excluded].map(({ value }) => value),
  };
}

export function describePolicy(
  policy: AccessPolicyInput,
  serviceTokens: readonly ServiceToken[],
): FieldValue[] {
  return [
    { label: tCommon('name'), value: policy.name },
    { label: t('fields.decision'), value: describeDecision(policy.decision).label },
    ...GROUP_NAMES.map(groupName => ({
      label: t(`fields.${groupName}`),
      value: describeGroup(policy, groupName, serviceTokens)
        .map(({ title }) => title)
        .join('\n'),
    })),
  ];
}
