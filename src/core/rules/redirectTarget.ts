import { URL } from 'whatwg-url-minimum';

import { matchesSomeRequest, type RequestFacts } from '../expression/evaluateOutline';
import { listPredicates, type Outline } from '../expression/outline';
import { parseExpression } from '../expression/parseExpression';
import { FIELDS, type FieldId } from '../expression/predicate';
import { serializeExpression } from '../expression/serializeExpression';
import { isHostnameInZone } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';
import type { ValueSource } from './rule';

export const TARGET_MODES = ['url', 'samePath', 'expression'] as const;

export interface RedirectTarget {
  /** With `samePath`, the path of the request follows `text`. */
  mode: (typeof TARGET_MODES)[number];
  text: string;
}

function buildSamePathExpression(baseUrl: string): string {
  return serializeExpression({
    type: 'call',
    name: 'concat',
    args: [
      { type: 'string', value: baseUrl },
      { type: 'field', name: FIELDS.path.names[0], indexes: [] },
    ],
    indexes: [],
  });
}

export function readRedirectTarget(source: ValueSource | undefined): RedirectTarget {
  if (!source?.expression) {
    return { mode: 'url', text: source?.value ?? '' };
  }
  const node = parseExpression(source.expression);
  const baseUrl =
    node?.type === 'call' && node.args[0]?.type === 'string' ? node.args[0].value : '';
  const isSamePath =
    node !== null &&
    serializeExpression(node) === buildSamePathExpression(baseUrl) &&
    normalizeBaseUrl(baseUrl) === baseUrl;
  return isSamePath
    ? { mode: 'samePath', text: baseUrl }
    : { mode: 'expression', text: source.expression };
}

export function writeRedirectTarget({ mode, text }: RedirectTarget): ValueSource {
  if (mode === 'url') {
    return { value: text };
  }
  return { expression: mode === 'samePath' ? buildSamePathExpression(text) : text };
}

/** Accepts a URL or a path. A URL without a scheme gets `https://`. */
export function normalizeTargetUrl(input: string): string | null {
  const text = removeInvisibleCharacters(input).trim();
  const url = /^[^/:]+\.[^/:]+(:\d+)?(\/|$)/.test(text) ? `https://${text}` : text;
  return !/\s/.test(url) && (url.startsWith('/') || URL.canParse(url)) ? url : null;
}

/** Accepts a URL that a path can follow. */
export function normalizeBaseUrl(input: string): string | null {
  const url = normalizeTargetUrl(input);
  return url !== null && /^https?:\/\/[^?#]+$/i.test(url) ? url.replace(/\/$/, '') : null;
}

function listMentionedValues(outline: Outline, field: FieldId): string[] {
  return listPredicates(outline).flatMap(({ predicate }) =>
    predicate.field === field ? predicate.values : [],
  );
}

function listSampleTargets({ mode, text }: RedirectTarget, outline: Outline): string[] {
  if (mode === 'url') {
    return [text];
  }
  if (mode === 'samePath') {
    return ['/', ...listMentionedValues(outline, 'path')].map(
      path => text + path.replace(/^\/?/, '/'),
    );
  }
  const node = parseExpression(text);
  const replacement =
    node?.type === 'call' && node.name === 'wildcard_replace' ? node.args[2] : undefined;
  return replacement?.type === 'string' ? [replacement.value.replace(/\$\{\d\}/g, 'sample')] : [];
}

function getRequestFacts(url: URL, keepsQuery: boolean): RequestFacts {
  const { hostname, pathname, search } = url;
  return {
    hostname,
    path: pathname,
    pathAndQuery: pathname + search,
    fullUrl: url.origin + pathname + search,
    query: keepsQuery ? undefined : search.slice(1),
    extension: /[^/]\.([^./]+)$/.exec(pathname)?.[1]?.toLowerCase() ?? '',
    https: String(url.protocol === 'https:'),
  };
}

/** Returns whether a visitor who follows the redirect matches `outline` again. */
export function isRedirectLoop(
  outline: Outline,
  target: RedirectTarget,
  { zoneName, keepsQuery }: { zoneName: string; keepsQuery: boolean },
): boolean {
  // A target without a hostname keeps the one of the request.
  const hostnames = [zoneName, `www.${zoneName}`, ...listMentionedValues(outline, 'hostname')];
  return listSampleTargets(target, outline)
    .flatMap(sampleTarget =>
      hostnames.map(hostname => URL.parse(sampleTarget, `https://${hostname}`)),
    )
    .some(
      url =>
        url !== null &&
        isHostnameInZone(url.hostname, zoneName) &&
        matchesSomeRequest(outline, getRequestFacts(url, keepsQuery)),
    );
}
