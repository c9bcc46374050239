import { isHostnameInZone } from '../network/hostname';
import { normalizeHostnamePattern } from '../network/hostnamePattern';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

const SCHEME_PATTERN = /^https?:\/\//i;

/**
 * Expands a subdomain of `zoneName` to its hostname. A URL, or a hostname in one of
 * `knownZoneNames`, is already complete. Returns `null` for invalid input.
 */
export function resolvePublicHostname(
  input: string,
  zoneName: string,
  knownZoneNames: readonly string[],
): string | null {
  const text = removeInvisibleCharacters(input).trim();
  if (text === '@' || text === '*') {
    return normalizeHostnamePattern(text === '@' ? zoneName : `*.${zoneName}`);
  }
  const name = normalizeHostnamePattern(text.replace(SCHEME_PATTERN, '').replace(/\/$/, ''));
  if (name === null) {
    return null;
  }
  if (
    zoneName === '' ||
    SCHEME_PATTERN.test(text) ||
    knownZoneNames.some(knownName => isHostnameInZone(name, knownName))
  ) {
    return name.includes('.') ? name : null;
  }
  return normalizeHostnamePattern(`${name}.${zoneName}`);
}
