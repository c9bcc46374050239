import { formatHostname, isHostnameInZone, normalizeHostname } from '../network/hostname';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

export type RecordNameErrorCode =
  'nameRequired' | 'invalidName' | 'misplacedWildcard' | 'nameOutsideZone';

interface ParsedRecordName {
  /** The complete name, in Punycode unless `errorCode` is set. */
  name: string;
  errorCode?: RecordNameErrorCode;
}

const MAX_NAME_LENGTH = 253;
const WILDCARD_PREFIX = '*.';
// A trailing dot after a top-level domain marks a complete name. After `www` it is a stray dot.
const ABSOLUTE_NAME_PATTERN = /\.[^._]+\.$/;

function normalizeName(text: string): string | null {
  const prefix = text.startsWith(WILDCARD_PREFIX) ? WILDCARD_PREFIX : '';
  const hostname = normalizeHostname(text.slice(prefix.length));
  return hostname !== null && prefix.length + hostname.length <= MAX_NAME_LENGTH
    ? prefix + hostname
    : null;
}

/** Expands `@` and relative names. `input` may have a trailing dot, a wildcard and any letter case. */
export function parseRecordName(input: string, zoneName: string): ParsedRecordName {
  const zone = normalizeHostname(zoneName) ?? zoneName;
  const trimmedInput = removeInvisibleCharacters(input).trim();
  if (trimmedInput === '') {
    return { name: zone, errorCode: 'nameRequired' };
  }
  const text = trimmedInput.replace(/\.$/, '').replace(/^@\./, '');
  const completeName = text === '@' ? zone : normalizeName(text);
  if (completeName !== null && isHostnameInZone(completeName, zone)) {
    return { name: completeName };
  }
  const expandedText = isHostnameInZone(text, zone) ? text : `${text}.${zone}`;
  const name = normalizeName(expandedText);
  if (name === null) {
    const hasMisplacedWildcard = expandedText.replace(/^\*\./, '').includes('*');
    return {
      name: expandedText,
      errorCode: hasMisplacedWildcard ? 'misplacedWildcard' : 'invalidName',
    };
  }
  return ABSOLUTE_NAME_PATTERN.test(trimmedInput)
    ? { name, errorCode: 'nameOutsideZone' }
    : { name };
}

/** Returns `name` without its zone, in Unicode. The zone's own name stays complete. */
export function formatRelativeName(name: string, zoneName: string): string {
  const suffix = `.${zoneName}`;
  return formatHostname(name.endsWith(suffix) ? name.slice(0, -suffix.length) : name);
}
