import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { LucideIcon, Option, Status } from '../../../components';
import { subtractRules } from '../../../core/access/accessRules';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { capitalizeText, formatList, formatUnknownValue } from '../../../i18n/format';
import type { AccessPolicyInput } from '../../../services/provider/accessPolicies';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { abbreviateList, formatShortList } from '../../shared';
import type { Sentence } from '../SentenceRow';
import { describeAccessRule, type AccessRuleDescription } from './describeAccessRule';

const t = getTranslator('accessPolicies');
const tCommon = getTranslator('common');

export const DECISIONS = ['allow', 'deny', 'non_identity', 'bypass'] as const;
export const GROUP_NAMES = ['include', 'require', 'exclude'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

type RuleGroups = Pick<AccessPolicyInput, GroupName>;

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
  groups: RuleGroups,
  groupName: GroupName,
  serviceTokens: readonly ServiceToken[],
): AccessRuleDescription[] {
  return (groups[groupName] ?? []).map(rule => {
    const description = describeAccessRule(rule, serviceTokens);
    const { condition } = description;
    // "Anyone in Germany" would read as if one requirement were enough.
    return groupName === 'require'
      ? { ...description, title: capitalizeText(condition) }
      : description;
  });
}

// An address after "anyone with …" would read as part of that condition, so addresses come first.
// Only addresses are abbreviated, because any other rule can match many people.
function formatSubjects(rules: readonly AccessRuleDescription[]): string {
  const addresses = rules.flatMap(({ subject, value }) => (subject === value ? subject : []));
  const otherSubjects = rules.flatMap(({ subject, value }) => (subject === value ? [] : subject));
  if (addresses.includes(t('sentence.everyone'))) {
    return t('sentence.everyone');
  }
  return formatList([...abbreviateList(addresses), ...otherSubjects]) || t('sentence.nobody');
}

export function describePolicyEffect(
  policy: AccessPolicyInput,
  serviceTokens: readonly ServiceToken[],
): Sentence {
  const included = describeGroup(policy, 'include', serviceTokens);
  const required = describeGroup(policy, 'require', serviceTokens);
  const excluded = describeGroup(policy, 'exclude', serviceTokens);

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

function describeNameAndDecision({ name, decision }: AccessPolicyInput): FieldValue[] {
  return [
    { label: tCommon('name'), value: name },
    { label: t('fields.decision'), value: describeDecision(decision).label },
  ];
}

function formatGroup(
  groups: RuleGroups,
  groupName: GroupName,
  serviceTokens: readonly ServiceToken[],
): string {
  return describeGroup(groups, groupName, serviceTokens)
    .map(({ title }) => title)
    .join('\n');
}

export function describePolicy(
  policy: AccessPolicyInput,
  serviceTokens: readonly ServiceToken[],
): FieldValue[] {
  return [
    ...describeNameAndDecision(policy),
    ...GROUP_NAMES.map(groupName => ({
      label: t(`fields.${groupName}`),
      value: formatGroup(policy, groupName, serviceTokens),
    })),
  ];
}

/** Lists only the rules that differ from `original`, so that one edit stands out in a long list. */
export function describePolicyEdits(
  original: AccessPolicyInput,
  edited: AccessPolicyInput,
  serviceTokens: readonly ServiceToken[],
): FieldValue[] {
  function formatDifference(left: RuleGroups, right: RuleGroups, groupName: GroupName): string {
    const rules = subtractRules(left[groupName] ?? [], right[groupName] ?? []);
    return formatGroup({ [groupName]: rules }, groupName, serviceTokens);
  }
  return [
    ...describeNameAndDecision(edited),
    ...GROUP_NAMES.flatMap(groupName => [
      { label: t(`added.${groupName}`), value: formatDifference(edited, original, groupName) },
      { label: t(`removed.${groupName}`), value: formatDifference(original, edited, groupName) },
    ]),
  ];
}
