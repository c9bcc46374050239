import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { LucideIcon, Option, Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatCountry } from '../../../i18n/countries';
import { formatUnknownValue } from '../../../i18n/format';
import type { IpAccessRuleInput } from '../../../services/provider/ipAccessRules';

const t = getTranslator('ipAccessRules');

const MODES = ['block', 'managed_challenge', 'whitelist', 'challenge', 'js_challenge'] as const;
const TARGETS = ['ip', 'ip6', 'ip_range', 'asn', 'country'] as const;

type ModeOption = Option & Status & { icon: LucideIcon };

const MODE_APPEARANCES: Partial<Record<string, Pick<ModeOption, 'icon' | 'tone'>>> = {
  block: { icon: Ban, tone: 'danger' },
  whitelist: { icon: CircleCheck, tone: 'success' },
};

export function describeMode(value: string): ModeOption {
  const mode = MODES.find(knownMode => knownMode === value);
  return {
    value,
    label: mode ? t(`modes.${mode}.label`) : formatUnknownValue(value),
    description: mode && t(`modes.${mode}.description`),
    ...(MODE_APPEARANCES[value] ?? { icon: ShieldCheck, tone: 'warning' }),
  };
}

export function formatTarget({ configuration }: IpAccessRuleInput): string {
  const target = TARGETS.find(knownTarget => knownTarget === configuration.target);
  return target ? t(`targets.${target}`) : formatUnknownValue(configuration.target);
}

export function formatVisitor({ configuration: { target, value } }: IpAccessRuleInput): string {
  return target === 'country' ? formatCountry(value) : value;
}

export function formatEffect(rule: IpAccessRuleInput): string {
  const mode = MODES.find(knownMode => knownMode === rule.mode);
  const visitor = formatVisitor(rule);
  return mode
    ? t(`modes.${mode}.sentence`, { visitor })
    : `${formatUnknownValue(rule.mode)}: ${visitor}`;
}

export function describeRule(rule: IpAccessRuleInput): FieldValue[] {
  return [
    { label: t('fields.visitor'), value: formatVisitor(rule) },
    { label: t('fields.mode'), value: describeMode(rule.mode).label },
    { label: t('fields.notes'), value: rule.notes ?? '' },
  ];
}
