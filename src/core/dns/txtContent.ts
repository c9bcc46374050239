import { removeInvisibleCharacters } from '../text/invisibleCharacters';

// The provider splits a longer string into strings of this length.
const MAX_STRING_LENGTH = 255;
const QUOTED_STRING_PATTERN = /"(?:[^"\\]|\\.)*"/g;
// One quoted string of printable ASCII, without a quote or a backslash inside.
const PLAIN_STRING_PATTERN = /^"[ !#-[\]-~]+"$/;
const PUBLIC_KEY_PATTERN = /\bp=[A-Za-z0-9+/]{16}/;

/** Undoes what documents and emails do to a value: typographic quotes and wrapped lines. */
function cleanPastedText(input: string): string {
  const text = removeInvisibleCharacters(input).trim();
  const lineSeparator = PUBLIC_KEY_PATTERN.test(text) ? '' : ' ';
  return (/^[“”„]/.test(text) ? text.replace(/[“”„]/g, '"') : text)
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .join(lineSeparator);
}

/** Returns the strings of a TXT value, still escaped, or `null` when a quote is not closed. */
function parseStrings(input: string): string[] | null {
  const text = cleanPastedText(input);
  // A zone file wraps several strings in parentheses, and may end the line with a comment.
  const unwrappedText = /^\(\s*(".*")\s*\)\s*(;.*)?$/.exec(text)?.[1] ?? text;
  const quotedStrings = unwrappedText.match(QUOTED_STRING_PATTERN);
  const unquotedText = unwrappedText.replace(QUOTED_STRING_PATTERN, '');
  if (quotedStrings !== null && unquotedText.trim() === '') {
    const strings = quotedStrings.map(quotedString => quotedString.slice(1, -1));
    const isOneValue = strings.slice(0, -1).every(({ length }) => length === MAX_STRING_LENGTH);
    return isOneValue ? [strings.join('')] : strings;
  }
  if (unquotedText.includes('"') && /^"|"$/.test(text)) {
    return null;
  }
  // Instructions written for BIND escape each semicolon.
  return [text.replace(/\\;/g, ';').replace(/["\\]/g, '\\$&')];
}

/** Returns `input` as quoted strings, which is the form that the provider expects. */
export function quoteTxtContent(input: string): string | null {
  return (
    parseStrings(input)
      ?.map(text => `"${text}"`)
      .join(' ') ?? null
  );
}

/** Returns the text that a DNS client reads: the strings of `input`, joined and unescaped. */
export function getTxtValue(input: string): string | null {
  return (
    parseStrings(input)
      ?.join('')
      .replace(/\\(["\\])/g, '$1') ?? null
  );
}

/** Removes the quotes of `content`, unless quoting the result again would change the record. */
export function unquoteTxtContent(content: string): string {
  // The list calls this for every TXT record, and the general case parses `content` three times.
  if (PLAIN_STRING_PATTERN.test(content)) {
    const plainValue = content.slice(1, -1);
    return plainValue === plainValue.trim() ? plainValue : content;
  }
  const value = getTxtValue(content);
  if (value === content) {
    return content;
  }
  return value && quoteTxtContent(value) === quoteTxtContent(content) ? value : content;
}
