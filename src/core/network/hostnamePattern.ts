import { normalizeHostname } from './hostname';

/** Like `normalizeHostname`, but the first label may be `*`. */
export function normalizeHostnamePattern(text: string): string | null {
  const prefix = text.startsWith('*.') ? '*.' : '';
  const hostname = normalizeHostname(text.slice(prefix.length));
  return hostname === null ? null : prefix + hostname;
}

/** A leading `*.` in `pattern` matches subdomains of any depth. */
export function matchesHostnamePattern(hostname: string, pattern: string): boolean {
  return pattern.startsWith('*.') ? hostname.endsWith(pattern.slice(1)) : hostname === pattern;
}
