import punycode from 'punycode/';
import { URL } from 'whatwg-url-minimum';

import { removeInvisibleCharacters } from '../text/invisibleCharacters';

const MAX_HOSTNAME_LENGTH = 253;
const LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
const URL_DELIMITER_PATTERN = /[\s/\\?#@:%]/;

/**
 * Returns the lowercase Punycode form of `input` without a trailing dot, or `null` when `input` is
 * not a hostname. IP addresses and wildcards are not hostnames.
 */
export function normalizeHostname(input: string): string | null {
  const text = removeInvisibleCharacters(input).trim().replace(/\.$/, '');
  if (text.length > MAX_HOSTNAME_LENGTH || URL_DELIMITER_PATTERN.test(text)) {
    return null;
  }
  const hostname = URL.parse(`https://${text}`)?.hostname;
  if (
    hostname === undefined ||
    hostname.length > MAX_HOSTNAME_LENGTH ||
    /^[\d.]+$/.test(hostname)
  ) {
    return null;
  }
  return hostname.split('.').every(label => LABEL_PATTERN.test(label)) ? hostname : null;
}

/** Also removes the surrounding whitespace and the invisible characters of a paste. */
export function removeHttpScheme(input: string): string {
  return removeInvisibleCharacters(input)
    .trim()
    .replace(/^https?:\/\//i, '');
}

/** Like `normalizeHostname`, but `input` may also be a URL copied from a browser. */
export function extractHostname(input: string): string | null {
  const [host = ''] = removeHttpScheme(input).split(/[/?#]/, 1);
  return normalizeHostname(host);
}

/** Decodes Punycode labels for display. A hostname with an invalid label stays as it is. */
export function formatHostname(hostname: string): string {
  if (!hostname.includes('xn--')) {
    return hostname;
  }
  try {
    return punycode.toUnicode(hostname);
  } catch {
    return hostname;
  }
}

/** `hostname` and `zoneName` must be normalized. */
export function isHostnameInZone(hostname: string, zoneName: string): boolean {
  return hostname === zoneName || hostname.endsWith(`.${zoneName}`);
}
