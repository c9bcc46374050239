import { removeInvisibleCharacters } from '../text/invisibleCharacters';

const QUOTE_PATTERN = /["'`‘’“”„«»]/g;
const HEADER_PREFIX_PATTERN = /^(authorization\s*:\s*)?bearer\s+/i;
const VARIABLE_PREFIX_PATTERN = /^(export\s+)?\w+\s*=\s*/;

/** Extracts the token from text copied out of a header, an environment file or a chat message. */
export function normalizeToken(input: string): string {
  return removeInvisibleCharacters(input)
    .replace(QUOTE_PATTERN, '')
    .trim()
    .replace(VARIABLE_PREFIX_PATTERN, '')
    .replace(HEADER_PREFIX_PATTERN, '')
    .replace(/\s+/g, '');
}
