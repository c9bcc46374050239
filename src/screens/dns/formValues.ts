import {
  AUTOMATIC_TTL,
  isEditableDnsType,
  isProxiableDnsType,
  type DnsRecordData,
  type DnsRecordDraft,
  type EditableDnsType,
} from '../../core/dns/dnsRecord';
import type { NormalizedDnsRecord } from '../../core/dns/normalizeDnsRecord';
import { parseRecordData } from '../../core/dns/recordData';
import { formatRelativeName } from '../../core/dns/recordName';
import { unquoteTxtContent } from '../../core/dns/txtContent';
import { formatHostname, isHostnameInZone } from '../../core/network/hostname';
import { removeInvisibleCharacters } from '../../core/text/invisibleCharacters';

export const TTL_PRESETS = [AUTOMATIC_TTL, 60, 300, 1800, 3600, 14_400, 86_400];

/** The form's inputs, as typed. */
export interface RecordFormValues {
  type: EditableDnsType;
  name: string;
  /** Also the target of an SRV record, and the value of a CAA record. */
  content: string;
  priority: string;
  weight: string;
  port: string;
  flags: string;
  tag: string;
  proxied: boolean;
  ttl: string;
  isTtlCustom: boolean;
  comment: string;
}

export const NEW_RECORD_VALUES: RecordFormValues = {
  type: 'A',
  name: '',
  content: '',
  priority: '10',
  weight: '0',
  port: '',
  flags: '0',
  tag: 'issue',
  proxied: true,
  ttl: String(AUTOMATIC_TTL),
  isTtlCustom: false,
  comment: '',
};

function applyRecordData(values: RecordFormValues, data: DnsRecordData): RecordFormValues {
  return {
    ...values,
    content: data.target ?? data.value ?? values.content,
    priority: String(data.priority ?? values.priority),
    weight: String(data.weight ?? values.weight),
    port: String(data.port ?? values.port),
    flags: String(data.flags ?? values.flags),
    tag: data.tag ?? values.tag,
  };
}

/** Moves the parts of a pasted value, such as `10 mail.example.com`, into their own fields. */
export function splitPastedContent(values: RecordFormValues): RecordFormValues {
  const data = parseRecordData(values.type, values.content);
  return data === null ? values : applyRecordData(values, data);
}

/** Setup instructions write `@` for a target that is the zone's own name. */
export function expandApexTarget(values: RecordFormValues, zoneName: string): RecordFormValues {
  const isApexTarget =
    ['CNAME', 'MX', 'SRV'].includes(values.type) &&
    removeInvisibleCharacters(values.content).trim() === '@';
  return isApexTarget ? { ...values, content: zoneName } : values;
}

function toNameText(name: string, zoneName: string): string {
  if (name === zoneName) {
    return '@';
  }
  // The relative part of www.example.com.example.com would be read as a complete name.
  const relativeName = formatRelativeName(name, zoneName);
  return isHostnameInZone(relativeName, formatHostname(zoneName))
    ? formatHostname(name)
    : relativeName;
}

export function toFormValues(record: NormalizedDnsRecord, zoneName: string): RecordFormValues {
  const { type, content = '', priority, data } = record.answer;
  const values = {
    ...NEW_RECORD_VALUES,
    type: isEditableDnsType(type) ? type : NEW_RECORD_VALUES.type,
    name: toNameText(record.name, zoneName),
    content: type === 'TXT' ? unquoteTxtContent(content) : content,
    proxied: record.proxied,
    ttl: String(record.ttl),
    isTtlCustom: !TTL_PRESETS.includes(record.ttl),
    comment: record.comment,
  };
  return applyRecordData(values, data ?? { priority });
}

/** Returns `NaN` unless `input` is a whole number, with or without thousands separators. */
function parseInteger(input: string): number {
  const digits = removeInvisibleCharacters(input)
    .trim()
    .replace(/(\d)[,\s](\d{3})$/, '$1$2');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function toDraft(values: RecordFormValues): DnsRecordDraft {
  const { type, name, content, comment } = values;
  const priority = parseInteger(values.priority);
  const dataByType: Partial<Record<EditableDnsType, DnsRecordData>> = {
    SRV: {
      priority,
      weight: parseInteger(values.weight),
      port: parseInteger(values.port),
      target: content,
    },
    CAA: { flags: parseInteger(values.flags), tag: values.tag, value: content },
  };
  return {
    type,
    name,
    content,
    data: dataByType[type],
    priority,
    proxied: values.proxied && isProxiableDnsType(type),
    ttl: parseInteger(values.ttl),
    comment,
  };
}
