import { parseIpAddress, parseIpRange } from '../network/ipAddress';
import {
  COMPARISON_OPERATORS,
  LOGICAL_OPERATORS,
  type LiteralNode,
  type SetMember,
} from './expressionNode';

/** A `symbol` is punctuation or a keyword. An operator always has its English spelling. */
export type Token = SetMember | { type: 'symbol' | 'identifier' | 'list'; value: string };

export class ExpressionSyntaxError extends Error {}

interface ScannedToken {
  token: Token;
  length: number;
}

const KEYWORDS = new Set<string>([
  ...LOGICAL_OPERATORS,
  ...COMPARISON_OPERATORS,
  'not',
  'strict',
  'true',
  'false',
]);
const KEYWORDS_BY_SYMBOL: Partial<Record<string, string>> = {
  '==': 'eq',
  '!=': 'ne',
  '<': 'lt',
  '<=': 'le',
  '>': 'gt',
  '>=': 'ge',
  '~': 'matches',
  '!': 'not',
  '&&': 'and',
  '^^': 'xor',
  '||': 'or',
};

const SYMBOL_PATTERN = /^(?:[=!<>]=|&&|\|\||\^\^|[<>~!(){}[\],*])/;
const WORD_PATTERN = /^\$?[\w.:/-]+/;
const IDENTIFIER_PATTERN = /^[a-z_]\w*(?:\.\w+)*$/i;
const LIST_PATTERN = /^\$\w+(?:\.\w+)*$/;
const NUMBER_PATTERN = /^(?:-?\d+|0x[\da-fA-F]+)$/;
const RAW_STRING_PATTERN = /^r(#{0,255})"([^]*?)"\1/;
const QUOTED_STRING_PATTERN = /^"((?:[^"\\]|\\[^])*)"/;
// Inside a character class, a quote needs no escape.
const QUOTED_REGEX_PATTERN = /^"((?:[^"\\[]|\\[^]|\[(?:[^\]\\]|\\[^])*\])*)"/;

/** Rejects a byte escape above 0x7F, which a JavaScript string cannot represent. */
function decodeString(body: string): string {
  return body.replace(/\\(["\\]|x[0-7][\da-fA-F]|[01][0-7]{2})?/g, (_match, escape?: string) => {
    if (escape === undefined) {
      throw new ExpressionSyntaxError('Unsupported escape sequence');
    }
    if (escape.length === 1) {
      return escape;
    }
    return String.fromCharCode(
      escape.startsWith('x') ? parseInt(escape.slice(1), 16) : parseInt(escape, 8),
    );
  });
}

/** Only `\"` outside a character class is a string escape. The others belong to the regex. */
function decodeRegex(body: string): string {
  return body.replace(/\\[^]|\[(?:[^\]\\]|\\[^])*\]/g, match => (match === '\\"' ? '"' : match));
}

function parseUnquotedLiteral(value: string): LiteralNode | null {
  if (NUMBER_PATTERN.test(value)) {
    return { type: 'number', value };
  }
  return (parseIpAddress(value) ?? parseIpRange(value)) ? { type: 'ip', value } : null;
}

/** Parses a number, an IP address, a CIDR block, or a range such as `8000..8080`. */
export function parseUnquotedMember(word: string): SetMember | null {
  const bounds = word.split('..').map(parseUnquotedLiteral);
  const [from = null, to] = bounds;
  if (bounds.length === 1) {
    return from;
  }
  const isRange = bounds.length === 2 && from && from.type === to?.type && !word.includes('/');
  return isRange ? { type: 'range', from, to } : null;
}

function classifyWord(word: string): Token {
  if (IDENTIFIER_PATTERN.test(word)) {
    return { type: KEYWORDS.has(word) ? 'symbol' : 'identifier', value: word };
  }
  if (LIST_PATTERN.test(word)) {
    return { type: 'list', value: word.slice(1) };
  }
  const member = parseUnquotedMember(word);
  if (member === null) {
    throw new ExpressionSyntaxError('Unrecognized token');
  }
  return member;
}

function scanToken(text: string, isRegexOperand: boolean): ScannedToken {
  const rawString = RAW_STRING_PATTERN.exec(text);
  if (rawString) {
    return { token: { type: 'string', value: rawString[2] ?? '' }, length: rawString[0].length };
  }
  const quotedString = (isRegexOperand ? QUOTED_REGEX_PATTERN : QUOTED_STRING_PATTERN).exec(text);
  if (quotedString) {
    const value = (isRegexOperand ? decodeRegex : decodeString)(quotedString[1] ?? '');
    return { token: { type: 'string', value }, length: quotedString[0].length };
  }
  const symbol = SYMBOL_PATTERN.exec(text)?.[0];
  if (symbol !== undefined) {
    return {
      token: { type: 'symbol', value: KEYWORDS_BY_SYMBOL[symbol] ?? symbol },
      length: symbol.length,
    };
  }
  const word = WORD_PATTERN.exec(text)?.[0] ?? '';
  return { token: classifyWord(word), length: word.length };
}

/** Throws an `ExpressionSyntaxError` when `source` has text that is no token. */
export function tokenizeExpression(source: string): Token[] {
  const tokens: Token[] = [];
  let remainingText = source.trim();
  while (remainingText !== '') {
    const previousToken = tokens.at(-1);
    const isRegexOperand = previousToken?.type === 'symbol' && previousToken.value === 'matches';
    const { token, length } = scanToken(remainingText, isRegexOperand);
    tokens.push(token);
    remainingText = remainingText.slice(length).trimStart();
  }
  return tokens;
}
