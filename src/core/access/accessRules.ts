import isEqual from 'fast-deep-equal';

import { splitNormalizedValues } from './pastedValues';

/** Has one key, the rule's kind: `{ email: { email: 'ops@example.com' } }`. */
export type AccessRule = Partial<Record<string, Partial<Record<string, unknown>> | null>>;

/** The include, require or exclude rules of a policy, by the form field that edits them. */
interface RuleGroup {
  isEveryone: boolean;
  /** One email address or `@domain` per line. */
  identities: string;
  /** One CIDR range per line. */
  ipRanges: string;
  countryCodes: string[];
  serviceTokenIds: string[];
  /** The rules that no field can represent. */
  otherRules: AccessRule[];
}

/** Returns the value of a rule that has exactly the shape `{ [kind]: { [key]: value } }`. */
function readValue(rule: AccessRule, kind: string, key: string): string[] {
  const value = rule[kind]?.[key];
  return typeof value === 'string' && isEqual(rule, { [kind]: { [key]: value } }) ? [value] : [];
}

export function subtractRules(
  rules: readonly AccessRule[],
  excludedRules: readonly AccessRule[],
): AccessRule[] {
  const serializedRules = new Set(excludedRules.map(rule => JSON.stringify(rule)));
  return rules.filter(rule => !serializedRules.has(JSON.stringify(rule)));
}

export function toAccessRules(group: RuleGroup): AccessRule[] {
  return [
    ...(group.isEveryone ? [{ everyone: {} }] : []),
    ...splitNormalizedValues(group.identities).map(identity =>
      identity.startsWith('@')
        ? { email_domain: { domain: identity.slice(1) } }
        : { email: { email: identity } },
    ),
    ...splitNormalizedValues(group.ipRanges).map(ip => ({ ip: { ip } })),
    ...group.countryCodes.map(code => ({ geo: { country_code: code } })),
    ...group.serviceTokenIds.map(id => ({ service_token: { token_id: id } })),
    ...group.otherRules,
  ];
}

export function toRuleGroup(nullableRules: readonly AccessRule[] | null | undefined): RuleGroup {
  const rules = nullableRules ?? [];
  const group: RuleGroup = {
    isEveryone: rules.some(rule => isEqual(rule, { everyone: {} })),
    identities: rules
      .flatMap(rule => [
        ...readValue(rule, 'email', 'email'),
        ...readValue(rule, 'email_domain', 'domain').map(domain => `@${domain}`),
      ])
      .join('\n'),
    ipRanges: rules.flatMap(rule => readValue(rule, 'ip', 'ip')).join('\n'),
    countryCodes: rules.flatMap(rule => readValue(rule, 'geo', 'country_code')),
    serviceTokenIds: rules.flatMap(rule => readValue(rule, 'service_token', 'token_id')),
    otherRules: [],
  };
  return { ...group, otherRules: subtractRules(rules, toAccessRules(group)) };
}

/** Returns `currentRules` themselves, in their order, when `group` has not been edited. */
export function applyRuleGroup(
  currentRules: AccessRule[] | null | undefined,
  group: RuleGroup,
): AccessRule[] {
  return isEqual(toRuleGroup(currentRules), group) ? (currentRules ?? []) : toAccessRules(group);
}
