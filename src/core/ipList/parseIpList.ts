import { countAddresses, getFirstAddress, parseAddressOrRange } from '../network/cidr';
import { parseIpAddress } from '../network/ipAddress';
import { removeInvisibleCharacters } from '../text/invisibleCharacters';

export const MAX_ENTRY_COUNT = 1000;

const MAX_INPUT_LENGTH = 200_000;
const MAX_COMMENT_LENGTH = 500;
const MIN_PREFIX_LENGTHS = { 4: 8, 6: 12 };

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const COMMENT_MARKER_PATTERN = /^(#|;|\/\/)/;
const HEADER_LINE_PATTERN =
  /^"?(ips?|ip[ _]address(es)?|address(es)?|cidr)"?(:|[,;\t][a-z_ ,;\t"]*)?$/i;
const LIST_MARKER_PATTERN = /^([-*•]|\d+[.)])\s+/;
// Quotes and brackets are delimiters too, so that CSV cells and JSON arrays need no other syntax.
const TOKEN_PATTERN = /#|[^\s#,;"'`“”‘’[\]]+/g;
const ADDRESS_LIKE_PATTERN = /\d\.\d{1,4}\.\d|::|:[\da-f]{1,4}:[\da-f]{1,4}:/i;

export interface IpListEntry {
  ip: string;
  comment?: string;
}

type ErrorCode = 'invalidAddress' | 'rangeTooWide' | 'addressInComment' | 'commentTooLong';
type WarningCode = 'duplicate' | 'hostBitsCleared' | 'lineSkipped';

export interface IpListDiagnostic<Code = ErrorCode | WarningCode> {
  lineNumber: number;
  code: Code;
  /** The part of the line that `code` concerns. */
  text: string;
}

export interface ParsedIpList {
  entries: IpListEntry[];
  errors: IpListDiagnostic<ErrorCode>[];
  warnings: IpListDiagnostic<WarningCode>[];
  isTooLarge: boolean;
}

/** Splits `line` into its leading addresses and the text after them. */
function splitLine(line: string): { tokens: string[]; trailingText: string } {
  const tokens: string[] = [];
  let endIndex = 0;
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    if (!ADDRESS_LIKE_PATTERN.test(match[0])) {
      const cell = line
        .slice(endIndex)
        .replace(/^["'”’]?[\s,;]*([-–—]\s)?/, '')
        .trim();
      return { tokens, trailingText: /^"(.*)"$/.exec(cell)?.[1]?.replace(/""/g, '"') ?? cell };
    }
    tokens.push(match[0]);
    endIndex = match.index + match[0].length;
  }
  return { tokens, trailingText: '' };
}

function parseToken(
  token: string,
): { ip: string; hadHostBits: boolean } | { errorCode: ErrorCode } {
  const range = parseAddressOrRange(token);
  if (range === null) {
    return { errorCode: 'invalidAddress' };
  }
  if (range.prefixLength < MIN_PREFIX_LENGTHS[range.version]) {
    return { errorCode: 'rangeTooWide' };
  }
  const firstAddress = getFirstAddress(range);
  return countAddresses(range) === 1
    ? { ip: firstAddress, hadHostBits: false }
    : {
        ip: range.cidr,
        hadHostBits: parseIpAddress(token.slice(0, token.indexOf('/')))?.address !== firstAddress,
      };
}

function parseLine(
  line: string,
  lineNumber: number,
  result: ParsedIpList,
  seenIps: Set<string>,
): void {
  if (COMMENT_MARKER_PATTERN.test(line) || HEADER_LINE_PATTERN.test(line)) {
    result.warnings.push({ lineNumber, code: 'lineSkipped', text: line });
    return;
  }
  const { tokens, trailingText } = splitLine(line.replace(LIST_MARKER_PATTERN, ''));
  const comment = trailingText.replace(COMMENT_MARKER_PATTERN, '').trim();
  if (tokens.length === 0 && comment !== '') {
    result.errors.push({ lineNumber, code: 'invalidAddress', text: line });
  } else if (!COMMENT_MARKER_PATTERN.test(trailingText) && ADDRESS_LIKE_PATTERN.test(comment)) {
    result.errors.push({ lineNumber, code: 'addressInComment', text: line });
  } else if (comment.length > MAX_COMMENT_LENGTH) {
    result.errors.push({ lineNumber, code: 'commentTooLong', text: comment });
  } else if (/^\/\s*\d/.test(trailingText)) {
    // A prefix length after a space would otherwise become the comment of a single address.
    result.errors.push({ lineNumber, code: 'invalidAddress', text: line });
  }

  for (const token of tokens) {
    const parsed = parseToken(token);
    if ('errorCode' in parsed) {
      result.errors.push({ lineNumber, code: parsed.errorCode, text: token });
    } else if (seenIps.has(parsed.ip)) {
      result.warnings.push({ lineNumber, code: 'duplicate', text: token });
    } else {
      seenIps.add(parsed.ip);
      result.entries.push({ ip: parsed.ip, comment: comment || undefined });
      if (parsed.hadHostBits) {
        result.warnings.push({ lineNumber, code: 'hostBitsCleared', text: parsed.ip });
      }
    }
  }
}

/** Reads addresses and ranges from lines, CSV, a JSON array or a commented block list. */
export function parseIpList(inputText: string): ParsedIpList {
  const result: ParsedIpList = {
    entries: [],
    errors: [],
    warnings: [],
    isTooLarge: inputText.length > MAX_INPUT_LENGTH,
  };
  if (result.isTooLarge) {
    return result;
  }
  const seenIps = new Set<string>();
  removeInvisibleCharacters(inputText)
    .split(LINE_BREAK_PATTERN)
    .forEach((line, index) => parseLine(line.trim(), index + 1, result, seenIps));
  return { ...result, isTooLarge: result.entries.length > MAX_ENTRY_COUNT };
}
