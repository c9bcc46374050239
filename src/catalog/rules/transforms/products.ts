import ListPlus from 'lucide-react-native/icons/list-plus';
import Replace from 'lucide-react-native/icons/replace';
import Shuffle from 'lucide-react-native/icons/shuffle';

import type { RuleDefinition, ValueSource } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { capitalizeText, formatList, joinDetails } from '../../../i18n/format';
import { describeUnknownAction, formatValueSource } from '../shared/presentation';
import type { ActionDescription, RuleProduct } from '../shared/ruleProduct';
import { defineRulesetProduct } from '../shared/rulesetProduct';

const t = getTranslator('ruleActions');

export const HEADER_OPERATIONS = ['set', 'add', 'remove'] as const;
export const URL_PARTS = ['path', 'query'] as const;

const HEADER_PHASES = {
  responseHeader: 'http_response_headers_transform',
  requestHeader: 'http_request_late_transform',
} as const;

type HeaderProductId = keyof typeof HEADER_PHASES;

function formatHeaderChange(header: ValueSource & { operation: string }): string {
  if (header.operation === 'remove') {
    return t('headers.operations.remove.label');
  }
  const value = formatValueSource(header);
  return header.operation === 'add' ? t('headers.addedValue', { value }) : value;
}

function describeHeaderAction(
  productId: HeaderProductId,
  { action, action_parameters: parameters }: RuleDefinition,
): ActionDescription {
  const headers = Object.entries(parameters?.headers ?? {});
  const phrases = HEADER_OPERATIONS.flatMap(operation => {
    const names = headers
      .filter(([, header]) => header.operation === operation)
      .map(([name]) => name);
    return names.length === 0
      ? []
      : t(`headers.operations.${operation}.effect`, { names: formatList(names) });
  });
  if (phrases.length === 0) {
    return describeUnknownAction(action);
  }
  const changes = capitalizeText(formatList(phrases));
  return {
    label: t('headers.label', { count: headers.length }),
    icon: ListPlus,
    tone: 'accent',
    detail: changes,
    fields: headers.map(([name, header]) => ({
      label: t('headers.fieldLabel', { name }),
      value: formatHeaderChange(header),
      copyText: header.value ?? header.expression,
    })),
    emphasis: headers.map(([name]) => name),
    formatEffect: requests => t(`headers.effects.${productId}`, { changes, requests }),
  };
}

function describeRewriteAction({
  action,
  action_parameters: parameters,
}: RuleDefinition): ActionDescription {
  const rewrites = URL_PARTS.flatMap(part => {
    const source = parameters?.uri?.[part];
    return source
      ? {
          part,
          label: t(`urlRewrite.${part}.value`),
          value: formatValueSource(source) || t('urlRewrite.emptyQuery'),
          copyText: source.value ?? source.expression,
        }
      : [];
  });
  if (rewrites.length === 0) {
    return describeUnknownAction(action);
  }
  const changes = formatList(
    rewrites.map(({ part, value }) => t(`urlRewrite.${part}.effect`, { value })),
  );
  return {
    label: t('urlRewrite.label'),
    description: t('urlRewrite.hint'),
    icon: Replace,
    tone: 'accent',
    detail: joinDetails(...rewrites.map(({ label, value }) => `${label}: ${value}`)),
    fields: rewrites,
    emphasis: [t('urlRewrite.label'), ...rewrites.map(({ value }) => value)],
    formatEffect: requests => t('urlRewrite.effect', { changes, requests }),
  };
}

function defineHeaderProduct(id: HeaderProductId): RuleProduct<RuleDefinition> {
  return defineRulesetProduct({
    id,
    phase: HEADER_PHASES[id],
    icon: Shuffle,
    getShownPaths: () => ['action_parameters.headers'],
    describeAction: definition => describeHeaderAction(id, definition),
  });
}

export const responseHeaderProduct = defineHeaderProduct('responseHeader');
export const requestHeaderProduct = defineHeaderProduct('requestHeader');

export const urlRewriteProduct = defineRulesetProduct({
  id: 'urlRewrite',
  phase: 'http_request_transform',
  icon: Shuffle,
  getShownPaths: () => ['action_parameters.uri'],
  describeAction: describeRewriteAction,
});
