import { normalizeHostname } from '../network/hostname';
import { memoizeByText } from '../text/memoizeByText';
import { isInputTooLarge, normalizeLine, splitLines } from './inputLines';
import { parseAddress, type AddressContext } from './parseAddress';
import { parseTag, splitTags } from './parseTags';
import {
  DIAGNOSTIC_SEVERITIES,
  getTargets,
  type DiagnosticCode,
  type DiagnosticSeverity,
  type ParsedValue,
  type PurgeEntry,
} from './purgeEntry';
import { MAX_PURGE_TARGET_COUNT, type PurgeTargetMode } from './purgeRequest';
import { findTableDelimiter, isHeadingLine, tokenizeLine } from './tokenizeLine';

interface ParserOptions {
  mode: PurgeTargetMode;
  zoneName: string;
  /** The host of bare paths. Defaults to `zoneName`. */
  defaultHostname?: string;
  /** Hostnames outside the zone that are valid targets. */
  allowedHostnames?: readonly string[];
  /** Defaults to `MAX_PURGE_TARGET_COUNT`. */
  maxTargetCount?: number;
}

interface PurgeTargets {
  /** Must not be sent while any diagnostic is an error. */
  targets: string[];
  diagnostics: { lineNumber: number; severity: DiagnosticSeverity; code: DiagnosticCode }[];
}

type ParseValue = (text: string) => ParsedValue;

interface ParsedLine {
  values: (ParsedValue & { text: string })[];
  /** The delimiter that applies to the following lines. */
  tableDelimiter?: string;
}

function parseTagLine(line: string, parseValue: ParseValue): ParsedLine {
  return { values: splitTags(line).map(text => ({ text, ...parseValue(text) })) };
}

function parseAddressLine(
  line: string,
  parseValue: ParseValue,
  tableDelimiter?: string,
): ParsedLine {
  const { addresses, words } = tokenizeLine(line, tableDelimiter);
  const values = addresses.map(text => ({ text, ...parseValue(text) }));
  const text = words.join(' ');
  if (words.length === 0) {
    return { values, tableDelimiter };
  }
  if (values.length > 0) {
    return { values: [...values, { text, code: 'ignoredText' }], tableDelimiter };
  }
  if (isHeadingLine(line)) {
    return {
      values: [{ text: line, code: 'ignoredText' }],
      tableDelimiter: findTableDelimiter(line),
    };
  }
  return {
    values: [words.length === 1 ? { text, ...parseValue(text) } : { text: line, code: 'noTarget' }],
    tableDelimiter,
  };
}

/**
 * Rejects a target that a line of its own would split or trim, such as the quoted `"/a,"`. Either
 * reading can be the intended one, and accepting it would break the idempotence of the parser.
 */
function rejectAmbiguousTarget(value: ParsedValue, mode: PurgeTargetMode): ParsedValue {
  if (value.target === undefined) {
    return value;
  }
  const line = normalizeLine(value.target);
  const lineValues = mode === 'tags' ? splitTags(line) : tokenizeLine(line).addresses;
  if (lineValues[0] === value.target) {
    return value;
  }
  return lineValues.length === 0
    ? { code: 'noTarget' }
    : { code: 'ambiguousPunctuation', suggestion: lineValues.join('\n') };
}

/** Marks repeated targets, and the first target beyond `maxTargetCount`. */
function markExcessEntries(
  entries: readonly PurgeEntry[],
  { mode, maxTargetCount = MAX_PURGE_TARGET_COUNT }: ParserOptions,
): PurgeEntry[] {
  const seenKeys = new Set<string>();
  return entries.map(entry => {
    if (entry.target === undefined) {
      return entry;
    }
    const key = mode === 'tags' ? entry.target.toLowerCase() : entry.target;
    if (seenKeys.has(key)) {
      return { ...entry, code: undefined, isDuplicate: true };
    }
    seenKeys.add(key);
    return seenKeys.size === maxTargetCount + 1 ? { ...entry, code: 'tooManyTargets' } : entry;
  });
}

function toAsciiHostname(hostname: string): string {
  return normalizeHostname(hostname) ?? hostname;
}

function createValueParser({
  mode,
  zoneName,
  defaultHostname = zoneName,
  allowedHostnames = [],
}: ParserOptions): ParseValue {
  if (mode === 'tags') {
    return text => rejectAmbiguousTarget(parseTag(text), mode);
  }
  const context: AddressContext = {
    mode,
    zoneName: toAsciiHostname(zoneName),
    defaultHostname: toAsciiHostname(defaultHostname),
    allowedHostnames: allowedHostnames.map(toAsciiHostname),
    normalizeHostname: memoizeByText(normalizeHostname),
  };
  return text => rejectAmbiguousTarget(parseAddress(text, context), mode);
}

/**
 * Returns a function that parses pasted or typed text into one entry per value, in time linear in
 * its length. It reuses the lines of its previous call, so a keystroke parses only the edited line.
 */
export function createPurgeParser(options: ParserOptions): (inputText: string) => PurgeEntry[] {
  const parseValue = memoizeByText(createValueParser(options));
  const parseLine = options.mode === 'tags' ? parseTagLine : parseAddressLine;
  let previousLines = new Map<string, ParsedLine>();
  return inputText => {
    if (isInputTooLarge(inputText)) {
      return [{ lineNumber: 1, text: '', code: 'inputTooLarge' }];
    }
    const parsedLines = new Map<string, ParsedLine>();
    let tableDelimiter: string | undefined;
    const entries = splitLines(inputText).flatMap((line, index) => {
      const key = `${tableDelimiter ?? ''}\n${line}`;
      const parsedLine =
        previousLines.get(key) ?? parseLine(normalizeLine(line), parseValue, tableDelimiter);
      parsedLines.set(key, parsedLine);
      tableDelimiter = parsedLine.tableDelimiter;
      return parsedLine.values.map(value => ({ lineNumber: index + 1, ...value }));
    });
    previousLines = parsedLines;
    return markExcessEntries(entries, options);
  };
}

export function parsePurgeTargets(input: ParserOptions & { inputText: string }): PurgeTargets {
  const entries = createPurgeParser(input)(input.inputText);
  return {
    targets: getTargets(entries),
    diagnostics: entries.flatMap(({ lineNumber, code }) =>
      code === undefined ? [] : { lineNumber, severity: DIAGNOSTIC_SEVERITIES[code], code },
    ),
  };
}
