import isEqual from 'fast-deep-equal';

import { normalizeHostname } from '../network/hostname';
import { parseIpAddress } from '../network/ipAddress';
import {
  AUTOMATIC_TTL,
  isProxiableDnsType,
  type DnsRecord,
  type DnsRecordDraft,
  type DnsRecordInput,
} from './dnsRecord';
import { getRecordData, unquoteCaaValue } from './recordData';
import { parseRecordName } from './recordName';
import { quoteTxtContent } from './txtContent';

/** A type with its value. They merge as one field, because a value is valid for one type only. */
export type DnsAnswer = Pick<DnsRecordInput, 'type' | 'content' | 'priority' | 'data'>;

/** The editable fields of a record in canonical form, so that equivalent records are equal. */
export interface NormalizedDnsRecord {
  name: string;
  answer: DnsAnswer;
  ttl: number;
  proxied: boolean;
  comment: string;
}

function normalizeTarget(target = ''): string {
  return normalizeHostname(target) ?? target.trim();
}

export function normalizeAnswer(draft: DnsRecordDraft): DnsAnswer {
  const { type, content } = draft;
  switch (type) {
    case 'A':
    case 'AAAA':
      return { type, content: parseIpAddress(content)?.address ?? content };
    case 'CNAME':
    case 'NS':
      return { type, content: normalizeTarget(content) };
    case 'MX':
      return { type, content: normalizeTarget(content), priority: draft.priority };
    case 'TXT':
      return { type, content: quoteTxtContent(content) ?? content };
    case 'SRV': {
      const { priority, weight, port, target } = getRecordData(draft) ?? {};
      return { type, data: { priority, weight, port, target: normalizeTarget(target) } };
    }
    case 'CAA': {
      const { flags, tag, value = '' } = getRecordData(draft) ?? {};
      return { type, data: { flags, tag, value: unquoteCaaValue(value) } };
    }
    default:
      return { type, content };
  }
}

/** An invalid field keeps its text, so that an unusual existing record stays editable. */
export function normalizeDnsRecord(draft: DnsRecordDraft, zoneName: string): NormalizedDnsRecord {
  const proxied = draft.proxied && isProxiableDnsType(draft.type);
  return {
    name: parseRecordName(draft.name, zoneName).name,
    answer: normalizeAnswer(draft),
    ttl: proxied ? AUTOMATIC_TTL : draft.ttl,
    proxied,
    comment: draft.comment?.trim() ?? '',
  };
}

export function toCreateInput(record: NormalizedDnsRecord): DnsRecordInput {
  const { name, answer, comment } = record;
  // A merge can combine a remotely enabled proxy with an edited type or TTL.
  const proxied = isProxiableDnsType(answer.type) ? record.proxied : undefined;
  const ttl = proxied ? AUTOMATIC_TTL : record.ttl;
  return { ...answer, name, ttl, proxied, comment: comment || undefined };
}

/** Holds the changed fields, beside the three that the provider's SDK marks as required. */
export function toPatchInput(
  before: NormalizedDnsRecord,
  after: NormalizedDnsRecord,
): DnsRecordInput {
  const { type, name, ttl, proxied } = toCreateInput(after);
  return {
    ...(isEqual(before.answer, after.answer) ? undefined : after.answer),
    type,
    name,
    ttl,
    proxied: before.proxied === after.proxied ? undefined : proxied,
    comment: before.comment === after.comment ? undefined : after.comment,
  };
}

/** Returns the record that replaces `current` in a type change, with its tags and settings. */
export function toReplacementInput(current: DnsRecord, after: NormalizedDnsRecord): DnsRecordInput {
  // Only a CNAME has `flatten_cname`, and one of the two records is of another type.
  const { flatten_cname, ...settings } = current.settings ?? {};
  const hasSettings = isProxiableDnsType(after.answer.type) && Object.keys(settings).length > 0;
  return {
    ...toCreateInput(after),
    tags: current.tags,
    settings: hasSettings ? settings : undefined,
    private_routing: ['A', 'AAAA'].includes(after.answer.type)
      ? current.private_routing
      : undefined,
  };
}

/** Returns the request body that restores `record` exactly. */
export function toRestoreInput(record: DnsRecord): DnsRecordInput {
  const { type, name, ttl, content, data, priority, comment = '', tags, settings } = record;
  const proxied = isProxiableDnsType(type) ? record.proxied : undefined;
  const value = data ? { data } : { content, priority };
  return {
    ...value,
    type,
    name,
    ttl,
    proxied,
    comment,
    tags,
    settings,
    private_routing: record.private_routing,
  };
}
