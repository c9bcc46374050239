import type { ParsedValue } from './purgeEntry';

const MAX_TAG_LENGTH = 1024;
const QUOTED_TAG_PATTERN = /^(?:"(.*)"|'(.*)'|`(.*)`|“(.*)”|‘(.*)’)$/;

/** Splits a normalized line that is a list, a `Cache-Tag` header or part of a JSON request body. */
export function splitTags(line: string): string[] {
  return line
    .replace(/^(< )?cache-tag:|^\{?\s*"tags":\s*|^[{}]$/i, '')
    .replace(/^\[(?=\s*(["']|$))/, '')
    .replace(/(^|["']\s*)\](,| ?\})?$/, '$1')
    .split(/[,\t]/)
    .map(cell => cell.trim().replace(QUOTED_TAG_PATTERN, '$1$2$3$4$5').trim())
    .filter(tag => tag !== '');
}

export function parseTag(text: string): ParsedValue {
  if (/[^\s!-~]/.test(text)) {
    return { code: 'invalidTag' };
  }
  const separateLines = text
    .split(/[\s;|]/)
    .filter(Boolean)
    .join('\n');
  // Reading `summer sale` as two tags could purge far more than the user meant.
  if (/\s/.test(text)) {
    return { code: 'tagWithSpace', suggestion: separateLines };
  }
  if (text.length > MAX_TAG_LENGTH) {
    return { code: 'targetTooLong' };
  }
  return separateLines === text
    ? { target: text }
    : { target: text, code: 'possiblyJoined', suggestion: separateLines };
}
