import { normalizeLine, splitLines } from './inputLines';
import { splitTags } from './parseTags';
import type { PurgeEntry } from './purgeEntry';
import type { PurgeMode } from './purgeRequest';
import { tokenizeLine } from './tokenizeLine';

/** Returns a line that parses as exactly `value`. It is quoted where it would be split or trimmed. */
export function formatInputLine(mode: PurgeMode, value: string): string {
  const line = normalizeLine(value);
  const [firstValue] = mode === 'tags' ? splitTags(line) : tokenizeLine(line).addresses;
  const isWord = mode !== 'tags' && firstValue === undefined;
  return firstValue === value || isWord ? value : `"${value}"`;
}

export function appendLines(inputText: string, lines: readonly string[]): string {
  return [inputText.trimEnd(), ...lines].filter(Boolean).join('\n');
}

/**
 * Replaces each key of `replacements`, which is one of `entries`, with its text. An empty text
 * removes the entry. A changed line is rewritten with one value per line; the others stay as typed.
 */
export function replaceEntries(
  { mode, inputText }: { mode: PurgeMode; inputText: string },
  entries: readonly PurgeEntry[],
  replacements: ReadonlyMap<PurgeEntry, string>,
): string {
  const changedLines = new Map<number, string[]>(
    [...replacements.keys()].map(({ lineNumber }) => [lineNumber, []]),
  );
  for (const entry of entries) {
    changedLines
      .get(entry.lineNumber)
      ?.push(
        replacements.get(entry) ??
          (entry.code === 'ignoredText' ? '' : formatInputLine(mode, entry.text)),
      );
  }
  return splitLines(inputText)
    .flatMap((line, index) => changedLines.get(index + 1)?.filter(Boolean) ?? line)
    .join('\n');
}
