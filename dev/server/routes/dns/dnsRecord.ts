import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { getTimestamp } from '../../state/timestamps';

export const AUTOMATIC_TTL = 1;
export const PROXIABLE_TYPES = ['A', 'AAAA', 'CNAME'];

export const dnsRecordInputSchema = z.object({
  type: z.string(),
  name: z.string().min(1),
  content: z.string().optional(),
  data: z.record(z.string(), z.string().or(z.number())).optional(),
  priority: z.number().optional(),
  ttl: z.int().optional(),
  proxied: z.boolean().optional(),
  comment: z.string().nullish(),
  tags: z.array(z.string()).optional(),
  settings: z.record(z.string(), z.boolean()).optional(),
});

export type DnsRecordInput = z.infer<typeof dnsRecordInputSchema>;

export interface DnsRecord extends DnsRecordInput {
  id: string;
  content: string;
  ttl: number;
  proxied: boolean;
  proxiable: boolean;
  comment: string | null;
  tags: string[];
  meta: { read_only?: boolean; email_routing?: boolean; origin_worker_id?: string };
  created_on: string;
  modified_on: string;
}

// For these types `content` is read-only, and lists the `data` fields in this order.
const CONTENT_FIELDS_BY_TYPE: Record<string, string[]> = {
  CAA: ['flags', 'tag', 'value'],
  HTTPS: ['priority', 'target', 'value'],
  SRV: ['weight', 'port', 'target'],
  SSHFP: ['algorithm', 'type', 'fingerprint'],
};

function expandName(inputName: string, zoneName: string): string {
  const name = inputName.toLowerCase().replace(/\.$/, '');
  if (name === '@' || name === zoneName) {
    return zoneName;
  }
  return name.endsWith(`.${zoneName}`) ? name : `${name}.${zoneName}`;
}

function getContent({ type, content = '', data }: DnsRecordInput): string {
  const fields = CONTENT_FIELDS_BY_TYPE[type];
  if (!fields || !data) {
    return content;
  }
  return fields
    .map(field => (type === 'CAA' && field === 'value' ? JSON.stringify(data[field]) : data[field]))
    .join(' ');
}

function getPriority({ type, priority, data }: DnsRecordInput): number | undefined {
  if (type === 'SRV') {
    return Number(data?.priority);
  }
  return type === 'MX' ? priority : undefined;
}

function isProxiable({ type, content = '' }: DnsRecordInput): boolean {
  const range = ipaddr.isValid(content) ? ipaddr.parse(content).range() : undefined;
  const isRefusedTarget = range === 'private' || range === 'loopback' || content === '1.1.1.1';
  return PROXIABLE_TYPES.includes(type) && !isRefusedTarget;
}

/** Applies the provider's defaults and derived fields. It neither validates nor stores. */
export function createDnsRecord(
  id: string,
  zoneName: string,
  input: DnsRecordInput,
  createdOn = getTimestamp(),
): DnsRecord {
  return {
    id,
    type: input.type,
    name: expandName(input.name, zoneName),
    content: getContent(input),
    data: input.data,
    priority: getPriority(input),
    ttl: input.proxied ? AUTOMATIC_TTL : (input.ttl ?? AUTOMATIC_TTL),
    proxied: input.proxied ?? false,
    proxiable: isProxiable(input),
    comment: input.comment || null,
    tags: input.tags ?? [],
    settings: input.settings ?? {},
    meta: {},
    created_on: createdOn,
    modified_on: createdOn,
  };
}
