import { getAddressKind, hasFileExtension, type AddressKind } from './addressKind';
import { SEPARATORS, trimTrailingPunctuation } from './punctuation';

/** What one line holds: the addresses to parse, and the remaining words. */
export interface LineTokens {
  addresses: string[];
  words: string[];
}

interface Token {
  text: string;
  /** A `quoted` token is an address whose end is certain. */
  type: 'address' | 'quoted' | 'word';
}

// Every repetition in these patterns stops at the next opener, so that scanning stays linear.
const MARKDOWN_LINK_PATTERN =
  /(^|[\s,;|(*_])!?\[[^[\]]*\]\(((?:[^\s()]|\([^\s()]*\))+)(?: "[^"]*")?\)/g;
const SLACK_LINK_PATTERN = /<(https?:[^\s<>|]+)\|[^<>]*>/gi;
const EMPHASIS_PATTERN = /(^|\s)(\*\*?|__?)([^\s*_.][^\s*]*?)\2(?=[.,;]?(\s|$))/g;
const MARKUP_TAG_PATTERN =
  /<\/?(a|br|changefreq|div|lastmod|li|loc|p|priority|script|span|td|tr|ul|url|urlset) ?\/?>/gi;
const MARKUP_ADDRESS_PATTERN = /<loc>|\s(href|src)=["']/i;
const SELF_CLOSING_SLASH_PATTERN = /(["'\s])\/>/g;
const CSS_URL_PATTERN = /(^|[\s:])url\(([^\s"'()]+)\)/gi;
const QUOTED_PATTERN =
  /"[^"]*"|'(?:[^']|\b'\b)*'|`[^`]*`|“[^“”]*”|„[^„“]*“|‘(?:[^‘’]|\b’\b)*’|«[^«»]*»|「[^「」]*」|<[^<>]*>/y;
const WORD_PATTERN = /[\w-]+=(?=['/])|[^\s,;|，、；"](?:(?!https?:\/\/)[^\s,;|，、；"])*/iy;
const DECORATION_PATTERN = /^[-–—=_:.)\]}>）]*$/;
const COLUMN_NAME_PATTERN =
  /^"?(\w+[ _])?(urls?|address|links?|pages?|paths?|files|prefix(es)?|host(name)?s?)"?$/i;

const OPENERS = '([{<（"\'`“„‘«「';

function matchAt(stickyPattern: RegExp, text: string, index: number): string {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text)?.[0] ?? '';
}

function getWordKind(word: string): AddressKind | null {
  return getAddressKind(trimTrailingPunctuation(word, true));
}

function removeMarkup(line: string): string {
  // Outside markup, `&amp;` is part of the URL.
  return (MARKUP_ADDRESS_PATTERN.test(line) ? line.replace(/&amp;/g, '&') : line)
    .replace(SELF_CLOSING_SLASH_PATTERN, '$1>')
    .replace(CSS_URL_PATTERN, '$1 "$2"')
    .replace(EMPHASIS_PATTERN, '$1"$3"')
    .replace(MARKDOWN_LINK_PATTERN, '$1"$2"')
    .replace(SLACK_LINK_PATTERN, '"$1"')
    .replace(MARKUP_TAG_PATTERN, ' ');
}

/** Whether the separator at `index` ends an address. A complete URL needs stronger evidence. */
function isAddressBoundary(line: string, index: number, isCompleteUrl: boolean): boolean {
  const nextIndex = index + (OPENERS.includes(line.charAt(index + 1)) ? 2 : 1);
  const nextWord = matchAt(WORD_PATTERN, line, nextIndex);
  const followsFileName = hasFileExtension(line.slice(Math.max(index - 16, 0), index));
  switch (getWordKind(nextWord)) {
    case 'url':
      return !isCompleteUrl || followsFileName || /^\w+:\/\//.test(nextWord);
    case 'host':
      return !isCompleteUrl || followsFileName || nextWord.includes('/');
    case 'path':
      return !isCompleteUrl || followsFileName;
    case 'file':
      return !isCompleteUrl && followsFileName;
    case null:
      return false;
  }
}

function readAddress(line: string, startIndex: number, cellDelimiter?: string): string {
  const isCompleteUrl = matchAt(/https?:/iy, line, startIndex) !== '';
  let isInQuery = false;
  // In `?files=/a.js,/b.js` the list belongs to the query.
  let hasAddressInQuery = false;
  let index = startIndex;
  for (; index < line.length; index += 1) {
    const character = line.charAt(index);
    isInQuery ||= character === '?';
    hasAddressInQuery ||= isInQuery && character === '/';
    const isSeparator = SEPARATORS.includes(character) && !hasAddressInQuery;
    if (
      character === cellDelimiter ||
      character.trim() === '' ||
      (isSeparator && isAddressBoundary(line, index, isCompleteUrl))
    ) {
      break;
    }
  }
  return line.slice(startIndex, index);
}

function decodeJsonEscapes(text: string): string {
  return text.replace(/\\(?:u([\da-f]{4})|\/)/gi, (_escape, codeUnit?: string) =>
    codeUnit === undefined ? '/' : String.fromCharCode(parseInt(codeUnit, 16)),
  );
}

/** Whether `text` starts with an address, and no space in it is followed by another one. */
function isSingleAddress(text: string): boolean {
  const [firstKind = null, ...otherKinds] = text.split(/\s+/).map(getAddressKind);
  return firstKind !== null && otherKinds.every(kind => kind === null || kind === 'file');
}

/** Matches `/files/Annual Report.pdf`, which would otherwise be read as two targets. */
function isPathWithSpaces(text: string): boolean {
  const [firstWord = '', ...otherWords] = text.split(' ');
  return (
    otherWords.length > 0 &&
    hasFileExtension(text) &&
    !/[\t,;|"]| {2}/.test(text) &&
    /\/[^/]+$/.test(firstWord) &&
    !hasFileExtension(firstWord) &&
    isSingleAddress(text)
  );
}

function scanQuotedText(quotedText: string): Token[] {
  const text = decodeJsonEscapes(quotedText.slice(1, -1)).trim();
  const isOneAddress = /\s/.test(text) ? isPathWithSpaces(text) : getAddressKind(text) !== null;
  return isOneAddress && !OPENERS.includes(text.charAt(0))
    ? [{ text, type: 'quoted' }]
    : scanTokens(text);
}

function scanTokens(line: string, tableDelimiter?: string): Token[] {
  const tokens: Token[] = [];
  let cellDelimiter = tableDelimiter;
  let index = 0;
  while (index < line.length) {
    const quotedText = matchAt(QUOTED_PATTERN, line, index);
    const word = OPENERS.includes(line.charAt(index)) ? '' : matchAt(WORD_PATTERN, line, index);
    if (quotedText !== '') {
      scanQuotedText(quotedText).forEach(token => tokens.push(token));
      index += quotedText.length;
    } else if (word === '') {
      index += 1;
    } else if (getWordKind(word) === null) {
      tokens.push({ text: word, type: 'word' });
      index += word.length;
    } else {
      // In `Home,https://example.com/,200` the first cell reveals the delimiter.
      if (tokens.at(-1)?.type === 'word' && /[,;|]/.test(line.charAt(index - 1))) {
        cellDelimiter ??= line.charAt(index - 1);
      }
      const address = readAddress(line, index, cellDelimiter);
      tokens.push({ text: address, type: 'address' });
      index += address.length;
    }
  }
  return tokens;
}

/** `line` must be normalized. `tableDelimiter` ends every address that is not quoted. */
export function tokenizeLine(line: string, tableDelimiter?: string): LineTokens {
  if (!OPENERS.includes(line.charAt(0)) && isPathWithSpaces(line)) {
    return { addresses: [line], words: [] };
  }
  const tokens = scanTokens(removeMarkup(line), tableDelimiter);
  const words = tokens
    .filter(({ text, type }) => type === 'word' && !DECORATION_PATTERN.test(text))
    .map(({ text }) => text);
  const isInSentence = words.length > 0 || OPENERS.includes(line.charAt(0));
  const isTableRow = tableDelimiter !== undefined || line.includes('\t');
  const addresses = tokens
    .filter(({ type }) => type !== 'word')
    .map(({ text, type }) =>
      type === 'quoted' ? text : trimTrailingPunctuation(text, isInSentence && !isTableRow),
    );
  return { addresses, words };
}

function isHeaderRow(line: string): boolean {
  return line.split(/[,;|\t]/).some(cell => COLUMN_NAME_PATTERN.test(cell.trim()));
}

/** Whether a line without addresses only introduces a list: a title, a comment or a header row. */
export function isHeadingLine(line: string): boolean {
  return /^(#+ |\/\/ |```|sep=)|:( \[)?$/.test(line) || isHeaderRow(line);
}

/** Returns the delimiter of a CSV header row. A Markdown table has a space after each one. */
export function findTableDelimiter(headingLine: string): string | undefined {
  return isHeaderRow(headingLine) ? /[,;|\t](?=\S)/.exec(headingLine)?.[0] : undefined;
}
