import { formatHostname } from '../../../core/network/hostname';
import { getSeverity, type DiagnosticCode, type PurgeEntry } from '../../../core/purge/purgeEntry';
import { getTranslator } from '../../../i18n';
import { formatList, formatNumber } from '../../../i18n/format';
import { formatPurgeSubject } from '../presentation';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');

const MAX_LISTED_LINE_COUNT = 4;
const MAX_QUOTED_LENGTH = 80;

/** The entries that have the same problem, and that one fix resolves together. */
export interface DiagnosticGroup {
  key: string;
  code: DiagnosticCode;
  entries: [PurgeEntry, ...PurgeEntry[]];
}

/** Returns the errors before the warnings, each in line order. */
export function groupDiagnostics(entries: readonly PurgeEntry[]): DiagnosticGroup[] {
  const groups = new Map<string, DiagnosticGroup>();
  for (const entry of entries) {
    const { code, hostname, suggestion } = entry;
    if (code === undefined) {
      continue;
    }
    const key = [code, hostname, suggestion].join();
    const group = groups.get(key);
    if (group !== undefined) {
      group.entries.push(entry);
    } else {
      groups.set(key, { key, code, entries: [entry] });
    }
  }
  return (['error', 'warning'] as const).flatMap(severity =>
    [...groups.values()].filter(group => getSeverity(group.entries[0]) === severity),
  );
}

export function getLineNumbers(entries: readonly PurgeEntry[]): number[] {
  return [...new Set(entries.map(({ lineNumber }) => lineNumber))];
}

/** "2, 3 and 7", "1, 2, 3 and 12 more" */
function formatLineNumbers(lineNumbers: readonly number[]): string {
  if (lineNumbers.length <= MAX_LISTED_LINE_COUNT) {
    return formatList(lineNumbers.map(String));
  }
  const listedNumbers = lineNumbers.slice(0, MAX_LISTED_LINE_COUNT - 1).map(String);
  const total = formatNumber(lineNumbers.length - listedNumbers.length);
  return formatList([...listedNumbers, t('editor.moreLines', { total })]);
}

function truncateText(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

export function describeDiagnosticGroup(
  { code, entries }: DiagnosticGroup,
  { zone, request, maxTargetCount }: PurgeEditor,
): { title: string; message: string } {
  const [{ text, target = '', hostname = '', suggestion = '' }] = entries;
  const lineNumbers = getLineNumbers(entries);
  const values = {
    text: truncateText(text),
    target: truncateText(target),
    suggestion: truncateText(formatList(suggestion.split('\n'))),
    hostname: formatHostname(hostname),
    zoneName: zone.displayName,
    total: formatPurgeSubject(request),
    max: maxTargetCount,
  };
  return {
    title: t('editor.lines', {
      count: lineNumbers.length,
      lineNumbers: formatLineNumbers(lineNumbers),
      title: t(`diagnostics.${code}.title`, values),
    }),
    message: t(`diagnostics.${code}.message`, values),
  };
}
