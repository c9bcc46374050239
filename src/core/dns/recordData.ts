import { removeInvisibleCharacters } from '../text/invisibleCharacters';
import type { DnsRecordData, DnsRecordDraft } from './dnsRecord';

const MX_PATTERN = /^(\d+)\s+(\S+)$/;
const SRV_PATTERN = /^(?:(\d+)\s+)?(\d+)\s+(\d+)\s+(\S+)$/;
const CAA_PATTERN = /^(\d+)\s+([a-z0-9]+)\s+(\S.*)$/i;

export function unquoteCaaValue(value: string): string {
  return removeInvisibleCharacters(value)
    .trim()
    .replace(/^["“”](.*)["“”]$/, '$1');
}

/** Parses the zone-file notation of an MX, SRV or CAA value, such as `0 issue "ca.example.net"`. */
export function parseRecordData(type: string, content: string): DnsRecordData | null {
  const text = removeInvisibleCharacters(content).trim();
  if (type === 'MX') {
    const [, priority, target] = MX_PATTERN.exec(text) ?? [];
    return target === undefined ? null : { priority: Number(priority), target };
  }
  if (type === 'SRV') {
    const [, priority, weight, port, target] = SRV_PATTERN.exec(text) ?? [];
    return target === undefined
      ? null
      : {
          priority: priority === undefined ? undefined : Number(priority),
          weight: Number(weight),
          port: Number(port),
          target,
        };
  }
  const [, flags, tag, value] = (type === 'CAA' ? CAA_PATTERN.exec(text) : null) ?? [];
  return value === undefined
    ? null
    : { flags: Number(flags), tag: tag?.toLowerCase(), value: unquoteCaaValue(value) };
}

/** Returns the fields of an SRV or CAA `draft`: its `data`, or else its parsed `content`. */
export function getRecordData(draft: DnsRecordDraft): DnsRecordData | null {
  const data = draft.data ?? parseRecordData(draft.type, draft.content);
  return data && draft.type === 'SRV'
    ? { ...data, priority: data.priority ?? draft.priority }
    : data;
}
