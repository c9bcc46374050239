import Server from 'lucide-react-native/icons/server';
import Split from 'lucide-react-native/icons/split';

import type { RuleDefinition } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { capitalizeText, formatList } from '../../../i18n/format';
import { describeUnknownAction } from '../shared/presentation';
import type { ActionDescription } from '../shared/ruleProduct';
import { defineRulesetProduct } from '../shared/rulesetProduct';

const t = getTranslator('ruleActions');

export const OVERRIDE_NAMES = ['port', 'host', 'hostHeader', 'serverName'] as const;

/** An override that the rule does not have is empty. */
export function readOverrides({
  action_parameters: parameters,
}: RuleDefinition): Record<(typeof OVERRIDE_NAMES)[number], string> {
  return {
    port: String(parameters?.origin?.port ?? ''),
    host: parameters?.origin?.host ?? '',
    hostHeader: parameters?.host_header ?? '',
    serverName: parameters?.sni?.value ?? '',
  };
}

function describeAction(definition: RuleDefinition): ActionDescription {
  const values = readOverrides(definition);
  const names = OVERRIDE_NAMES.filter(name => values[name] !== '');
  if (names.length === 0) {
    return describeUnknownAction(definition.action);
  }
  const overrides = formatList(
    names.map(name => t(`origin.${name}.effect`, { value: values[name] })),
  );
  return {
    label: t('origin.label'),
    description: t('origin.description'),
    icon: Server,
    tone: 'accent',
    detail: capitalizeText(overrides),
    fields: names.map(name => ({
      label: t(`origin.${name}.label`),
      value: values[name],
      copyText: values[name],
    })),
    emphasis: Object.values(values),
    formatEffect: requests => t('origin.effect', { overrides, requests }),
  };
}

export const originProduct = defineRulesetProduct({
  id: 'origin',
  phase: 'http_request_origin',
  icon: Split,
  getShownPaths: () =>
    ['origin.port', 'origin.host', 'host_header', 'sni'].map(path => `action_parameters.${path}`),
  describeAction,
});
