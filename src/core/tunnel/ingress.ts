import { matchesHostnamePattern } from '../network/hostnamePattern';

/** One entry of a tunnel's configuration. The first entry that matches a request handles it. */
export interface IngressRule {
  hostname?: string | null;
  /** A regular expression. */
  path?: string | null;
  service: string;
  originRequest?: { noTLSVerify?: boolean } | null;
}

/** Entries have no id, so `index` identifies one only within `version` of the configuration. */
export interface IngressEntry {
  rule: IngressRule;
  index: number;
  version: number | undefined;
}

type Matcher = Pick<IngressRule, 'hostname' | 'path'>;

const DEFAULT_CATCH_ALL: IngressRule = { service: 'http_status:404' };

function isCatchAll({ hostname, path }: IngressRule): boolean {
  return (!hostname || hostname === '*') && !path;
}

export function hasSameMatcher(left: Matcher, right: Matcher): boolean {
  return (
    (left.hostname ?? '') === (right.hostname ?? '') && (left.path ?? '') === (right.path ?? '')
  );
}

export function listIngressEntries(
  rules: readonly IngressRule[],
  version: number | undefined,
): IngressEntry[] {
  return rules
    .map((rule, index) => ({ rule, index, version }))
    .filter(({ rule }) => !isCatchAll(rule));
}

/** Returns the rule of a freshly read configuration that `entry` refers to. */
export function findIngressRule(
  rules: readonly IngressRule[],
  version: number | undefined,
  entry: IngressEntry,
): IngressRule | undefined {
  return version !== undefined && version === entry.version
    ? rules[entry.index]
    : rules.find(rule => hasSameMatcher(rule, entry.rule));
}

/** Finds `matcher` or, after an edit of its path, the entry of its hostname that is new. */
export function followIngressEntry(
  previousEntries: readonly IngressEntry[],
  entries: readonly IngressEntry[],
  matcher: Matcher,
): IngressEntry | undefined {
  return (
    entries.find(({ rule }) => hasSameMatcher(rule, matcher)) ??
    entries.find(
      ({ rule }) =>
        rule.hostname === matcher.hostname &&
        !previousEntries.some(previous => hasSameMatcher(previous.rule, rule)),
    )
  );
}

/** Inserts `newRule` before the first rule that would take all of its requests. */
export function insertIngressRule(
  rules: readonly IngressRule[],
  newRule: IngressRule,
): IngressRule[] {
  const terminatedRules = rules.some(isCatchAll) ? rules : [...rules, DEFAULT_CATCH_ALL];
  const index = terminatedRules.findIndex(
    rule =>
      isCatchAll(rule) ||
      (!rule.path && matchesHostnamePattern(newRule.hostname ?? '', rule.hostname ?? '')),
  );
  return [...terminatedRules.slice(0, index), newRule, ...terminatedRules.slice(index)];
}
