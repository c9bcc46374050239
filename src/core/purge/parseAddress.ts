import { URL } from 'whatwg-url-minimum';

import { isHostnameInZone, normalizeHostname } from '../network/hostname';
import { getAddressKind, hasFileExtension, isHostnameOrFileName } from './addressKind';
import { trimTrailingPunctuation } from './punctuation';
import type { ParsedValue } from './purgeEntry';
import type { PurgeTargetMode } from './purgeRequest';

const MAX_URL_LENGTH = 16_384;
const MAX_PREFIX_SEPARATOR_COUNT = 31;
const URL_PARTS_PATTERN = /^(?:(https?):\/*|\/\/)?([^/\\?#]*@)?([^/\\?#:]*)(.*)$/i;

/** Every hostname is normalized. */
export interface AddressContext {
  mode: Exclude<PurgeTargetMode, 'tags'>;
  zoneName: string;
  defaultHostname: string;
  allowedHostnames: readonly string[];
  /** Memoized, because the values of a list share a few hosts. */
  normalizeHostname: typeof normalizeHostname;
}

function getPrefixBeforeWildcard({ host, pathname }: URL): string {
  const [path = ''] = pathname.split('*', 1);
  // In `/blog/.*` the dot belongs to the wildcard.
  return host + path.replace(/\/(\.|%2e){1,2}$/i, '/');
}

/** Returns the lines that `text` more likely stands for, when it resembles several values. */
function splitJoinedValues(text: string): string | undefined {
  const [location = ''] = text.split(/[?#]/, 1);
  const lines = location.replace(/ |[,;](?=\/)|(\w)(?=https?:\/\/)/gi, '$1\n');
  if (lines !== location) {
    return lines + text.slice(location.length);
  }
  // A row of a CSV file without a header, such as `/pricing,200,HIT`.
  const [firstCell = '', secondCell] = location.split(/[,;]/, 2);
  if (secondCell === undefined || secondCell.includes('=')) {
    return undefined;
  }
  const precedesNumber = /\D$/.test(firstCell) && /^[\d.]+$/.test(secondCell);
  return precedesNumber || firstCell.endsWith('/') || hasFileExtension(firstCell)
    ? firstCell
    : undefined;
}

/** Warns about a valid address that the user may not have meant as it is written. */
function findAmbiguity(text: string, target: string): Pick<ParsedValue, 'code' | 'suggestion'> {
  const separateLines = splitJoinedValues(text);
  if (separateLines !== undefined) {
    return { code: 'possiblyJoined', suggestion: separateLines };
  }
  const trimmedText = trimTrailingPunctuation(text, true);
  if (trimmedText !== text && !text.includes('#') && !target.endsWith('/')) {
    return { code: 'trailingPunctuation', suggestion: trimmedText };
  }
  // macOS lists file names with decomposed accents, which encode to a different URL.
  if (/%CC%/i.test(target) && text !== text.normalize()) {
    return { code: 'decomposedAccents', suggestion: text.normalize() };
  }
  const kind = getAddressKind(text);
  return kind === 'file' || kind === null ? { code: 'assumedPath' } : {};
}

function toFileTarget(url: URL, text: string): ParsedValue {
  // An asterisk inside a query value is literal.
  if (url.pathname.includes('*') || /[?&=]\*$/.test(url.search)) {
    return { code: 'wildcard', suggestion: getPrefixBeforeWildcard(url) };
  }
  return { target: url.href, ...findAmbiguity(text, url.href) };
}

function toPrefixTarget(url: URL, text: string): ParsedValue {
  const prefix = getPrefixBeforeWildcard(url);
  // A trailing wildcard means what a prefix already means.
  if (/\*[^*]/.test(url.pathname)) {
    return { code: 'wildcard', suggestion: prefix };
  }
  if (url.href.includes('?')) {
    return { code: 'prefixWithQuery', suggestion: prefix };
  }
  const segments = prefix.split('/');
  if (segments.length - 1 > MAX_PREFIX_SEPARATOR_COUNT) {
    const suggestion = `${segments.slice(0, MAX_PREFIX_SEPARATOR_COUNT).join('/')}/`;
    return { code: 'prefixTooDeep', suggestion };
  }
  return prefix === `${url.host}/`
    ? { target: prefix, code: 'wholeSite' }
    : { target: prefix, ...findAmbiguity(text, prefix) };
}

function toHostTarget({ hostname, port, pathname, search }: URL): ParsedValue {
  return port + pathname + search === '/'
    ? { target: hostname }
    : { target: hostname, code: 'pathIgnored' };
}

const TARGET_CONVERTERS = { files: toFileTarget, prefixes: toPrefixTarget, hosts: toHostTarget };

function parseAbsoluteAddress(address: string, text: string, context: AddressContext): ParsedValue {
  const [, scheme = 'https', userinfo, host = '', remainder = ''] =
    URL_PARTS_PATTERN.exec(address) ?? [];
  if (host.includes('*')) {
    return { code: 'wildcardHost' };
  }
  // The host is validated first, because Punycode conversion is quadratic in its length.
  const hostname = context.normalizeHostname(host);
  const [portAndPath = ''] = remainder.split('#', 1);
  const url = hostname === null ? null : URL.parse(`${scheme}://${hostname}${portAndPath}`);
  if (hostname === null || url === null) {
    return { code: context.mode === 'hosts' ? 'invalidHostname' : 'invalidAddress' };
  }
  if (url.href.length > MAX_URL_LENGTH) {
    return { code: 'targetTooLong' };
  }
  if (
    !isHostnameInZone(hostname, context.zoneName) &&
    !context.allowedHostnames.includes(hostname)
  ) {
    return context.mode !== 'hosts' && isHostnameOrFileName(text)
      ? { code: 'ambiguousName', suggestion: `/${text}` }
      : { code: 'foreignHost', hostname };
  }
  const value = { hostname, ...TARGET_CONVERTERS[context.mode](url, text) };
  return userinfo !== undefined && value.code === undefined
    ? { ...value, code: 'credentialsRemoved' }
    : value;
}

/** Parses one URL, hostname or path into a target of `context.mode`. */
export function parseAddress(text: string, context: AddressContext): ParsedValue {
  const kind = getAddressKind(text);
  if (kind === 'url' && !/^(https?:|\/\/)/i.test(text)) {
    return { code: 'unsupportedScheme' };
  }
  if (kind === 'url' || kind === 'host') {
    return parseAbsoluteAddress(text, text, context);
  }
  if (context.mode === 'hosts') {
    const subdomain = text.includes('.') ? null : normalizeHostname(`${text}.${context.zoneName}`);
    return subdomain === null
      ? { code: 'invalidHostname' }
      : { code: 'ambiguousName', suggestion: subdomain };
  }
  // A mistyped scheme, a local path or an IP address is not a relative path.
  if (kind !== 'path' && /^[^/]*(:|\\|\/\/)|^(\.\.|[\d.]{7,})\//.test(text)) {
    return { code: 'invalidAddress' };
  }
  if (kind === null && !/[/*]/.test(text)) {
    return /^[\w\u00C0-\uFFFF]/.test(text)
      ? { code: 'ambiguousName', suggestion: `/${text}` }
      : { code: 'noTarget' };
  }
  const path = text.replace(/^\.?\//, '');
  return parseAbsoluteAddress(`${context.defaultHostname}/${path}`, text, context);
}
