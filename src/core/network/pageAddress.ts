import { URL } from 'whatwg-url-minimum';

import { removeInvisibleCharacters } from '../text/invisibleCharacters';
import { extractHostname } from './hostname';

interface PageAddress {
  hostname: string;
  /** Percent-encoded, with a leading slash. */
  path: string;
}

/**
 * Parses a URL with or without its scheme, or a bare path on `defaultHostname`. The query and the
 * fragment are dropped. Returns `null` for a wildcard, a port, credentials or inner whitespace.
 */
export function parsePageAddress(input: string, defaultHostname = ''): PageAddress | null {
  const text = removeInvisibleCharacters(input)
    .trim()
    .replace(/^(https?:)?\/\//i, '');
  const [address = ''] = (text.startsWith('/') ? defaultHostname + text : text).split(/[?#]/, 1);
  const hostname = extractHostname(address);
  const path = /[\s*]/.test(address) ? undefined : URL.parse(`https://${address}`)?.pathname;
  return hostname === null || path === undefined ? null : { hostname, path };
}

/** Returns the hostname and path of `input` as one string, such as "example.com/pricing". */
export function normalizePageAddress(input: string, defaultHostname?: string): string | null {
  const address = parsePageAddress(input, defaultHostname);
  return address && address.hostname + address.path;
}
