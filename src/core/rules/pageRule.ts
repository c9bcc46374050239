import { encodeRequestPath } from '../expression/conditionRow';
import { matchesWildcard } from '../expression/wildcard';
import { isHostnameInZone, normalizeHostname } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';
import type { BaseDefinition, StoredRule } from './rule';

export interface PageRuleAction {
  id: string;
  value?: unknown;
}

export interface PageRuleDefinition extends BaseDefinition {
  targets: { target: string; constraint?: { operator: string; value: string } }[];
  actions: PageRuleAction[];
}

/** The rule with the highest `priority` is tried first. */
export type PageRule = StoredRule<PageRuleDefinition> & { priority: number };

interface Forwarding {
  url?: string;
  status_code?: number;
}

const HEADER_ACTION_IDS = ['bypass_cache_on_cookie', 'cache_on_cookie', 'host_header_override'];
const URL_PATTERN_PARTS = /^((?:https?|http\*|\*):\/\/)?(\*\.?)?([^\s/:]+)(:\d+)?(\/.*)?$/i;

export function getUrlPattern({ targets }: PageRuleDefinition): string {
  return targets[0]?.constraint?.value ?? '';
}

export function getForwarding({ actions }: PageRuleDefinition): Forwarding | undefined {
  return actions.find(({ id }) => id === 'forwarding_url')?.value as Forwarding | undefined;
}

export function hasHeaderAction({ actions }: PageRuleDefinition): boolean {
  return actions.some(({ id }) => HEADER_ACTION_IDS.includes(id));
}

/** Returns `null` unless `input` is a URL pattern within `zoneName`. A bare path gets that host. */
export function normalizeUrlPattern(input: string, zoneName: string): string | null {
  const text = removeInvisibleCharacters(input).trim();
  const [, scheme = '', wildcard = '', host = '', port = '', path = ''] =
    URL_PATTERN_PARTS.exec(text.startsWith('/') ? zoneName + text : text) ?? [];
  const hostname = normalizeHostname(host) ?? host.toLowerCase();
  const literalSuffix = hostname.replace(/\*$/, '').split('*').at(-1) ?? '';
  return isHostnameInZone(literalSuffix, zoneName)
    ? scheme.toLowerCase() + wildcard + hostname + port + encodeRequestPath(path)
    : null;
}

/** Returns whether the forwarding target of `definition` matches its own pattern. */
export function isForwardingLoop(definition: PageRuleDefinition): boolean {
  const addRootPath = (url: string): string =>
    /[^/:]\//.test(url) || url.endsWith('*') ? url : `${url}/`;
  const pattern = addRootPath(getUrlPattern(definition).toLowerCase());
  const targetUrl = addRootPath((getForwarding(definition)?.url ?? '').toLowerCase());
  const comparedUrl = pattern.includes('://') ? targetUrl : targetUrl.replace(/^https?:\/\//, '');
  return matchesWildcard(comparedUrl, pattern.split('*'));
}
