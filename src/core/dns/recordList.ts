import { formatHostname } from '../network/hostname';
import { splitSearchWords } from '../text/search';
import { EDITABLE_DNS_TYPES, isEditableDnsType, type DnsRecord } from './dnsRecord';
import type { DnsAnswer } from './normalizeDnsRecord';
import { unquoteTxtContent } from './txtContent';

/** A record with the text that the list needs, computed once per load instead of per keystroke. */
export interface RecordListEntry {
  record: DnsRecord;
  formattedAnswer: string;
  /** In lowercase. */
  searchText: string;
  sortKey: string;
}

/** Formats the value on one line, in the field order of a zone file. */
export function formatAnswer({ type, content = '', priority, data }: DnsAnswer): string {
  switch (type) {
    case 'CNAME':
    case 'NS':
      return formatHostname(content);
    case 'TXT':
      return unquoteTxtContent(content);
    case 'MX':
      return [priority, formatHostname(content)].join(' ').trim();
    case 'SRV':
      return data ? [data.priority, data.weight, data.port, data.target].join(' ') : content;
    case 'CAA':
      return data ? [data.flags, data.tag, `"${data.value ?? ''}"`].join(' ') : content;
    default:
      return content;
  }
}

function getTypeSortKey(type: string): string {
  return isEditableDnsType(type) ? String(EDITABLE_DNS_TYPES.indexOf(type)) : type;
}

function getNameRank(name: string, zoneName: string): number {
  if (name === zoneName) {
    return 0;
  }
  if (name === `www.${zoneName}`) {
    return 1;
  }
  return name.includes('_') ? 3 : 2;
}

/** Sorts the zone's own name first, then `www`, the other hosts, and the underscore names. */
export function createRecordList(
  records: readonly DnsRecord[],
  zoneName: string,
): RecordListEntry[] {
  const entries = records.map(record => {
    const { name, type, comment = '' } = record;
    const formattedAnswer = formatAnswer(record);
    const displayName = formatHostname(name);
    return {
      record,
      formattedAnswer,
      searchText:
        `${name} ${displayName === name ? '' : displayName} ${formattedAnswer} ${comment}`.toLowerCase(),
      sortKey: `${getNameRank(name, zoneName)}${name} ${getTypeSortKey(type)} ${formattedAnswer}`,
    };
  });
  return entries.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

export function listRecordTypes(entries: readonly RecordListEntry[]): string[] {
  const types = new Set(entries.map(({ record }) => record.type));
  return [...types].sort((left, right) => (getTypeSortKey(left) < getTypeSortKey(right) ? -1 : 1));
}

/** Searches name, content and comment. Quotes and a trailing dot in `searchText` are ignored. */
export function filterRecordList(
  entries: readonly RecordListEntry[],
  searchText: string,
  type?: string,
): readonly RecordListEntry[] {
  const words = splitSearchWords(
    searchText
      .normalize()
      .replace(/["“”]/g, '')
      .replace(/([a-z])\.\s*$/i, '$1'),
  );
  let matches = type === undefined ? entries : entries.filter(({ record }) => record.type === type);
  for (const word of words) {
    matches = matches.filter(entry => entry.searchText.includes(word));
  }
  // The same array spares the list a layout pass when a text such as "." matches every record.
  return matches.length === entries.length ? entries : matches;
}
