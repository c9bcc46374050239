import type { Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import { formatList, formatOnOff, formatUnknownValue } from '../../../i18n/format';
import type { EmailRuleInput } from '../../../services/provider/emailRouting';
import { describeOnOffStatus } from '../../shared';

const t = getTranslator('emailRouting');

const ACTION_TYPES = ['forward', 'drop', 'worker'] as const;

function readAction({ actions }: EmailRuleInput): {
  type: (typeof ACTION_TYPES)[number] | undefined;
  target: string;
} {
  return {
    type: ACTION_TYPES.find(type => type === actions?.[0]?.type),
    target: formatList(actions?.[0]?.value ?? []),
  };
}

export function formatRuleAddress({ matchers }: EmailRuleInput): string {
  return matchers?.[0]?.value?.replace(/[^@]+$/, formatHostname) ?? t('catchAll.address');
}

export function formatRuleAction(rule: EmailRuleInput): string {
  const { type, target } = readAction(rule);
  return type ? t(`actions.${type}`, { target }) : formatUnknownValue(rule.actions?.[0]?.type);
}

export function formatRuleEffect(rule: EmailRuleInput): string {
  const { type = 'other', target } = readAction(rule);
  return t(`effects.${rule.enabled ? type : 'disabled'}`, {
    address: formatRuleAddress(rule),
    target,
  });
}

export function getRuleStatus({ enabled }: EmailRuleInput): Status {
  return describeOnOffStatus(enabled);
}

export function describeEmailRule(rule: EmailRuleInput): FieldValue[] {
  return [
    { label: t('fields.address'), value: formatRuleAddress(rule) },
    { label: t('fields.action'), value: formatRuleAction(rule) },
    { label: t('fields.enabled'), value: formatOnOff(rule.enabled) },
  ];
}
