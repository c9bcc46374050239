import type { Status } from '../../../components';
import type { IpListDiagnostic } from '../../../core/ipList/parseIpList';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { IpList } from '../../../services/provider/ipLists';

const t = getTranslator('ipLists');

const MAX_LISTED_ADDRESS_COUNT = 8;
const MAX_LISTED_DIAGNOSTIC_COUNT = 4;
const MAX_QUOTED_LENGTH = 50;

export function countRules(list: IpList): number {
  return list.num_referencing_filters ?? 0;
}

export function describeUsage(list: IpList): Status {
  return countRules(list) > 0
    ? { label: t('statuses.used'), tone: 'success' }
    : { label: t('statuses.unused'), tone: 'neutral' };
}

export function explainUsage(list: IpList): string {
  return countRules(list) > 0 ? t('used', { count: countRules(list) }) : t('unused');
}

export function formatAddressCount(count: number): string {
  return t('addressCount', { count, formattedCount: formatNumber(count) });
}

export function formatAddresses(entries: readonly { ip: string }[]): string {
  const addresses = entries
    .slice(0, MAX_LISTED_ADDRESS_COUNT)
    .map(({ ip }) => ip)
    .join(', ');
  const hiddenCount = entries.length - MAX_LISTED_ADDRESS_COUNT;
  return hiddenCount > 0
    ? t('moreAddresses', { addresses, formattedCount: formatNumber(hiddenCount) })
    : addresses;
}

/** One line for each of the first diagnostics, then the count of the others. */
export function formatDiagnostics(
  diagnostics: readonly IpListDiagnostic[],
  overflowKey: 'moreProblems' | 'moreNotes',
): string {
  const lines: string[] = diagnostics
    .slice(0, MAX_LISTED_DIAGNOSTIC_COUNT)
    .map(({ code, lineNumber, text }) =>
      t(`diagnostics.${code}`, {
        lineNumber,
        text: text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
      }),
    );
  if (diagnostics.length > lines.length) {
    lines.push(t(`addItems.${overflowKey}`, { count: diagnostics.length - lines.length }));
  }
  return lines.join('\n');
}
