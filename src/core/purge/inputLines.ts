import { removeInvisibleCharacters } from '../text/invisibleCharacters';

const MAX_INPUT_BYTE_COUNT = 100_000;
const LINE_ENDING_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const ESCAPE_CHARACTER = '\u001B';
const TERMINAL_STYLE_PATTERN = /^\[[\d;]*[mK]/;
// A joiner inside Arabic script, an Indic script or an emoji is part of the spelling of a path.
const SIGNIFICANT_JOINER_PATTERN =
  /([\u0600-\u0DFF\u2600-\u27BF\uDC00-\uDFFF]\uFE0F?(?:\u200C|\u200D)(?=[\u0600-\u0DFF\u2600-\u27BF\uD800-\uDBFF]))/;
const LIST_MARKER_PATTERN =
  /^(?:(?:[-*+>–—]|\(?\d{1,4}[.)]|\[[ x]\])\s+|[•◦▪‣·●→✓✔]\s*|(?:-|\d{1,4}[.)])(?=https?:|\/)){1,4}/i;

/** Whether `inputText` exceeds 100 KB as UTF-8. */
export function isInputTooLarge(inputText: string): boolean {
  if (inputText.length > MAX_INPUT_BYTE_COUNT) {
    return true;
  }
  // Each half of a surrogate pair counts as two bytes.
  const secondByteCount = inputText.match(/[\u0080-\uFFFF]/g)?.length ?? 0;
  const thirdByteCount = inputText.match(/[\u0800-\uD7FF\uE000-\uFFFF]/g)?.length ?? 0;
  return inputText.length + secondByteCount + thirdByteCount > MAX_INPUT_BYTE_COUNT;
}

export function splitLines(inputText: string): string[] {
  return inputText.split(LINE_ENDING_PATTERN);
}

/** A raw deploy log keeps the ANSI sequences that colour it. */
function removeTerminalStyles(line: string): string {
  return line
    .split(ESCAPE_CHARACTER)
    .map((segment, index) => (index === 0 ? segment : segment.replace(TERMINAL_STYLE_PATTERN, '')))
    .join('');
}

/** Removes invisible characters, surrounding whitespace and list markers. */
export function normalizeLine(line: string): string {
  return removeTerminalStyles(line)
    .split(SIGNIFICANT_JOINER_PATTERN)
    .map((segment, index) => (index % 2 === 0 ? removeInvisibleCharacters(segment) : segment))
    .join('')
    .trim()
    .replace(LIST_MARKER_PATTERN, '');
}
