import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { matchesEveryRequest } from '../../../core/expression/evaluateOutline';
import { buildOutline, listAlternatives } from '../../../core/expression/outline';
import type { FieldId } from '../../../core/expression/predicate';
import type { RuleDefinition } from '../../../core/rules/rule';
import { listOtherParameters } from '../../../core/rules/ruleParameters';
import { getTranslator } from '../../../i18n';
import { formatList, formatUnknownValue } from '../../../i18n/format';
import { findMitigation } from '../shared/mitigations';
import { describeUnknownAction } from '../shared/presentation';
import type { ActionDescription } from '../shared/ruleProduct';
import { defineRulesetProduct } from '../shared/rulesetProduct';
import type { RuleZone } from '../shared/ruleZone';

const t = getTranslator('ruleActions');

/** `current` is the rest of this ruleset. The others are phases. */
export const SKIP_TARGETS = [
  'current',
  'http_ratelimit',
  'http_request_firewall_managed',
  'http_request_sbfm',
] as const;

export function getSkipTargets({ action_parameters: parameters }: RuleDefinition): string[] {
  return [...(parameters?.ruleset === 'current' ? ['current'] : []), ...(parameters?.phases ?? [])];
}

export function skipsOtherFeatures({
  action,
  action_parameters: parameters,
}: RuleDefinition): boolean {
  return (
    action === 'skip' && listOtherParameters(parameters ?? {}, ['ruleset', 'phases']).length > 0
  );
}

export function formatSkipTarget(value: string, form: 'label' | 'noun'): string {
  const target = SKIP_TARGETS.find(knownTarget => knownTarget === value);
  return target ? t(`firewall.targets.${target}.${form}`) : formatUnknownValue(value);
}

function describeAction(definition: RuleDefinition): ActionDescription {
  const mitigation = findMitigation(definition.action);
  if (mitigation === undefined) {
    return describeUnknownAction(definition.action);
  }
  const { verb } = mitigation;
  if (definition.action !== 'skip') {
    return {
      ...mitigation,
      fields: [],
      emphasis: [verb],
      formatEffect: requests => t('firewall.effect', { verb, requests }),
    };
  }
  const skipTargets = getSkipTargets(definition);
  const targets = formatList([
    ...skipTargets.map(target => formatSkipTarget(target, 'noun')),
    ...(skipTargets.length === 0 || skipsOtherFeatures(definition)
      ? [t('firewall.otherSkipTargets')]
      : []),
  ]);
  return {
    ...mitigation,
    label: t('firewall.skipLabel'),
    fields: [
      {
        label: t('firewall.skipTargets'),
        value: skipTargets.map(target => formatSkipTarget(target, 'label')).join(', '),
      },
    ],
    emphasis: [verb],
    formatEffect: requests => t('firewall.skipEffect', { targets, requests }),
  };
}

function getWarnings({ action, expression }: RuleDefinition, zone: RuleZone): (string | false)[] {
  const outline = buildOutline(expression);
  const coveredHostnames = ['', 'www.']
    .filter(prefix => matchesEveryRequest(outline, { hostname: prefix + zone.name }))
    .map(prefix => prefix + zone.displayName);
  if (action !== 'block') {
    return [
      action === 'skip' &&
        coveredHostnames.length > 0 &&
        t('firewall.skipsEverything', { hostnames: formatList(coveredHostnames) }),
    ];
  }
  if (coveredHostnames.length > 0) {
    return [t('firewall.blocksEverything', { hostnames: formatList(coveredHostnames) })];
  }
  const hasAllowList = (field: FieldId): boolean =>
    listAlternatives(outline)
      .flat()
      .some(
        term =>
          term.type === 'predicate' && term.predicate.field === field && term.predicate.isNegated,
      );
  return [
    hasAllowList('country') && t('firewall.travelWarning'),
    hasAllowList('ip') && t('firewall.addressWarning'),
  ];
}

export const firewallProduct = defineRulesetProduct({
  id: 'firewall',
  phase: 'http_request_firewall_custom',
  icon: ShieldCheck,
  quotas: { free: 5, pro: 20, business: 100 },
  getShownPaths: () => ['action_parameters.ruleset', 'action_parameters.phases'],
  describeAction,
  getWarnings,
});
