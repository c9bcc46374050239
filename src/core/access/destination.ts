import { removeHttpScheme } from '../network/hostname';
import { normalizeHostnamePattern } from '../network/hostnamePattern';

/** Returns `hostname/path` without a scheme, query or fragment, or `null` for invalid input. */
export function normalizeDestination(input: string): string | null {
  const text = removeHttpScheme(input);
  const [, host = '', path = ''] = /^([^/?#]+)(\/[^?#\s]*)?([?#]\S*)?$/.exec(text) ?? [];
  const hostname = normalizeHostnamePattern(host);
  return hostname?.includes('.') ? hostname + path.replace(/^\/$/, '') : null;
}

/** Returns whether `destination` covers every path of `hostname`. A wildcard spans one label. */
export function coversHostname(destination: string, hostname: string): boolean {
  const pattern = destination
    .replace(/\/\*?$/, '')
    .replace(/[^\w*]/g, '\\$&')
    .replace(/\*/g, '[^.]*');
  return new RegExp(`^${pattern}$`, 'i').test(hostname);
}
