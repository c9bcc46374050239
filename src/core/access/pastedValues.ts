import { normalizeHostname } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

const DELIMITER_PATTERN = /[\s,;"“”[\]]+/;
// A mail client copies recipients as `Name <address>`, and quotes a name that has a comma.
const NAMED_ADDRESS_PATTERN = /(^|[,;\n])(?:[ \t]*"[^"\n]*" ?|[^,;\n<>@]*)<([^<>\s]+)>/g;
const LOCAL_PART_PATTERN = /^[\w!#$%&+/=?^{|}~-][\w.!#$%&'+/=?^{|}~-]{0,63}$/;

interface ParsedValues {
  /** Normalized, without duplicates. */
  values: string[];
  invalidTokens: string[];
}

/** Splits `text` at white space, commas and semicolons. `normalize` returns `null` to reject. */
export function parsePastedValues(
  text: string,
  normalize: (token: string) => string | null,
): ParsedValues {
  const tokens = removeInvisibleCharacters(text)
    .replace(NAMED_ADDRESS_PATTERN, '$1$2')
    .split(DELIMITER_PATTERN)
    .filter(Boolean);
  const values = tokens.map(token => normalize(token));
  return {
    values: [...new Set(values.filter(value => value !== null))],
    invalidTokens: tokens.filter((_token, index) => values[index] === null),
  };
}

/** `text` has one value per line. */
export function splitNormalizedValues(text: string): string[] {
  return text.split('\n').filter(Boolean);
}

/** Returns an email address, or `@domain` for a whole domain. */
export function normalizeIdentity(token: string): string | null {
  const text = token.replace(/^mailto:/i, '').replace(/^\*@/, '@');
  const separatorIndex = text.lastIndexOf('@');
  const localPart = text.slice(0, Math.max(separatorIndex, 0));
  const domain = normalizeHostname(text.slice(separatorIndex + 1));
  // A bare domain is rejected: `ops@ example.com` must not admit all of example.com.
  const isValid = separatorIndex >= 0 && (localPart === '' || LOCAL_PART_PATTERN.test(localPart));
  return isValid && domain?.includes('.') ? `${localPart}@${domain}` : null;
}
