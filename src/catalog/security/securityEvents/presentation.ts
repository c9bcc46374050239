import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { LucideIcon, Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatCountry } from '../../../i18n/countries';
import { formatUnknownValue } from '../../../i18n/format';
import type { SecurityEvent } from '../../../services/provider/securityEvents';

const t = getTranslator('securityEvents');

export const DIMENSIONS = ['address', 'asn', 'country', 'path'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

const FIELDS_BY_DIMENSION = {
  address: 'clientIP',
  asn: 'clientAsn',
  country: 'clientCountryName',
  path: 'clientRequestPath',
} as const;

// The provider has many variants of each action, in both snake case and camel case.
const OUTCOMES = [
  { name: 'passed', pattern: /solved|bypassed/i, tone: 'success', icon: CircleCheck },
  { name: 'blocked', pattern: /block|drop|close|failed/i, tone: 'danger', icon: Ban },
  { name: 'challenged', pattern: /challenge/i, tone: 'warning', icon: ShieldCheck },
  { name: 'allowed', pattern: /^(allow|skip|bypass)$/i, tone: 'success', icon: CircleCheck },
  { name: 'logged', pattern: /^(log|simulate)$/i, tone: 'neutral', icon: Eye },
] as const;

const SOURCES = [
  { name: 'customRule', pattern: /^firewall(custom|rules)$/i, itemKey: 'waf-custom-rules' },
  { name: 'managedRule', pattern: /^(firewallmanaged|waf)$/i },
  { name: 'rateLimit', pattern: /^ratelimit$/i, itemKey: 'rate-limiting-rules' },
  { name: 'accessRule', pattern: /^(ip|iprange|asn|country)$/i, itemKey: 'ip-access-rules' },
  { name: 'bots', pattern: /^bot(fight|management)$/i, itemKey: 'bot-protection' },
  { name: 'securityLevel', pattern: /^securitylevel$/i, itemKey: 'under-attack-mode' },
  { name: 'ddos', pattern: /^l7ddos$/i },
  { name: 'browserCheck', pattern: /^bic$/i },
  { name: 'hotlink', pattern: /^hot$/i },
  { name: 'userAgentRule', pattern: /^uablock$/i },
  { name: 'lockdown', pattern: /^zonelockdown$/i },
] as const;

function formatCamelCaseValue(value: string | null): string {
  return formatUnknownValue(value?.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function describeOutcome({
  action,
}: Pick<SecurityEvent, 'action'>): Status & { icon: LucideIcon; explanation?: string } {
  const outcome = OUTCOMES.find(({ pattern }) => pattern.test(action ?? ''));
  if (outcome === undefined) {
    return { label: formatCamelCaseValue(action), tone: 'neutral', icon: Eye };
  }
  const { name, tone, icon } = outcome;
  return {
    label: t(`outcomes.${name}.label`),
    explanation: t(`outcomes.${name}.explanation`),
    tone,
    icon,
  };
}

/** `itemKey` is the workspace item that configures the source. */
export function describeSource(event: SecurityEvent): { label: string; itemKey?: string } {
  const source = SOURCES.find(({ pattern }) => pattern.test(event.source ?? ''));
  return source
    ? { ...source, label: t(`sources.${source.name}`) }
    : { label: formatCamelCaseValue(event.source) };
}

/** Returns an empty string where `event` has no value. */
export function getDimensionValue(event: SecurityEvent, dimension: Dimension): string {
  return event[FIELDS_BY_DIMENSION[dimension]] ?? '';
}

export function formatDimensionValue(dimension: Dimension, value: string): string {
  if (dimension === 'country') {
    return formatCountry(value);
  }
  return dimension === 'asn' && value !== '' ? `AS${value}` : value;
}

export function formatEventDimension(event: SecurityEvent, dimension: Dimension): string {
  return formatDimensionValue(dimension, getDimensionValue(event, dimension));
}

/** Returns the values of `dimension`, most frequent first. */
export function countEventsBy(
  events: readonly SecurityEvent[],
  dimension: Dimension,
): { value: string; count: number }[] {
  const countsByValue = new Map<string, number>();
  for (const value of events.map(event => getDimensionValue(event, dimension)).filter(Boolean)) {
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return [...countsByValue]
    .map(([value, count]) => ({ value, count }))
    .sort((left, right) => right.count - left.count);
}
