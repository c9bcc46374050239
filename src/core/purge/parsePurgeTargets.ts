import { normalizeHostname } from '../network/hostname';
import { isInputTooLarge, normalizeLine, splitLines } from './inputLines';
import { parseAddress, type AddressContext } from './parseAddress';
import { parseTag, splitTags } from './parseTags';
import {
  DIAGNOSTIC_SEVERITIES,
  getTargets,
  type DiagnosticCode,
  type DiagnosticSeverity,
  type PurgeEntry,
} from './purgeEntry';
import { MAX_PURGE_TARGET_COUNT, type PurgeTargetMode } from './purgeRequest';
import { findTableDelimiter, isHeadingLine, tokenizeLine } from './tokenizeLine';

interface PurgeInput {
  mode: PurgeTargetMode;
  inputText: string;
  zoneName: string;
  /** The host of bare paths. Defaults to `zoneName`. */
  defaultHostname?: string;
  /** Hostnames outside the zone that are valid targets. */
  allowedHostnames?: readonly string[];
}

interface PurgeTargets {
  /** Must not be sent while any diagnostic is an error. */
  targets: string[];
  diagnostics: { lineNumber: number; severity: DiagnosticSeverity; code: DiagnosticCode }[];
}

function parseTagLines(lines: readonly string[]): PurgeEntry[] {
  return lines.flatMap((line, index) =>
    splitTags(line).map(text => ({ lineNumber: index + 1, text, ...parseTag(text) })),
  );
}

function parseAddressLines(lines: readonly string[], context: AddressContext): PurgeEntry[] {
  let tableDelimiter: string | undefined;
  return lines.flatMap((line, index): PurgeEntry[] => {
    const lineNumber = index + 1;
    const parseEntry = (text: string): PurgeEntry => ({
      lineNumber,
      text,
      ...parseAddress(text, context),
    });
    const { addresses, words } = tokenizeLine(line, tableDelimiter);
    const entries = addresses.map(parseEntry);
    if (words.length === 0) {
      return entries;
    }
    if (entries.length > 0) {
      return [...entries, { lineNumber, text: words.join(' '), code: 'ignoredText' }];
    }
    if (isHeadingLine(line)) {
      tableDelimiter = findTableDelimiter(line);
      return [{ lineNumber, text: line, code: 'ignoredText' }];
    }
    return words.length === 1
      ? words.map(parseEntry)
      : [{ lineNumber, text: line, code: 'noTarget' }];
  });
}

/** Marks repeated targets, and the first target beyond `MAX_PURGE_TARGET_COUNT`. */
function markExcessEntries(entries: readonly PurgeEntry[], mode: PurgeTargetMode): PurgeEntry[] {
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
    return seenKeys.size === MAX_PURGE_TARGET_COUNT + 1
      ? { ...entry, code: 'tooManyTargets' }
      : entry;
  });
}

function toAsciiHostname(hostname: string): string {
  return normalizeHostname(hostname) ?? hostname;
}

/** Parses pasted or typed text into one entry per value, in time linear in its length. */
export function parsePurgeEntries({
  mode,
  inputText,
  zoneName,
  defaultHostname = zoneName,
  allowedHostnames = [],
}: PurgeInput): PurgeEntry[] {
  if (isInputTooLarge(inputText)) {
    return [{ lineNumber: 1, text: '', code: 'inputTooLarge' }];
  }
  const lines = splitLines(inputText).map(normalizeLine);
  const entries =
    mode === 'tags'
      ? parseTagLines(lines)
      : parseAddressLines(lines, {
          mode,
          zoneName: toAsciiHostname(zoneName),
          defaultHostname: toAsciiHostname(defaultHostname),
          allowedHostnames: allowedHostnames.map(toAsciiHostname),
        });
  return markExcessEntries(entries, mode);
}

export function parsePurgeTargets(input: PurgeInput): PurgeTargets {
  const entries = parsePurgeEntries(input);
  return {
    targets: getTargets(entries),
    diagnostics: entries.flatMap(({ lineNumber, code }) =>
      code === undefined ? [] : { lineNumber, severity: DIAGNOSTIC_SEVERITIES[code], code },
    ),
  };
}
