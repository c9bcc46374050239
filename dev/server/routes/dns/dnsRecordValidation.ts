import { z } from 'zod';

import { ApiError } from '../../http/errors';
import { hasPlan, type Zone } from '../../state/zones';
import { AUTOMATIC_TTL, PROXIABLE_TYPES, type DnsRecord } from './dnsRecord';

const HOSTNAME_PATTERN = /^([\w-]{1,63}\.)*[\w-]{1,63}\.?$/;
const RECORD_NAME_PATTERN = /^([\w*-]{1,63}\.)*[\w-]{1,63}$/;
const MAX_NAME_LENGTH = 253;
const MAX_TXT_BYTES = 4096;

const uint16Schema = z.int().min(0).max(65_535);
const hostnameSchema = z.string().max(MAX_NAME_LENGTH).regex(HOSTNAME_PATTERN);
// A single dot declares that the domain does not offer the service.
const serviceTargetSchema = hostnameSchema.or(z.literal('.'));

function isValidTxtContent(content: string): boolean {
  const quoteCount = content.replace(/\\./g, '').split('"').length - 1;
  return content !== '' && quoteCount % 2 === 0 && Buffer.byteLength(content) <= MAX_TXT_BYTES;
}

// Other record types can be listed and deleted, but not written.
const CONTENT_RULES: Record<string, { schema: z.ZodType; code: number; message: string }> = {
  A: {
    schema: z.object({ content: z.ipv4() }),
    code: 9005,
    message: 'Content for A record must be a valid IPv4 address.',
  },
  AAAA: {
    schema: z.object({ content: z.ipv6() }),
    code: 9006,
    message: 'Content for AAAA record must be a valid IPv6 address.',
  },
  CNAME: {
    schema: z.object({ content: hostnameSchema }),
    code: 9007,
    message: 'Content for CNAME record is invalid.',
  },
  NS: {
    schema: z.object({ content: hostnameSchema }),
    code: 9008,
    message: 'Content for NS record must be a hostname.',
  },
  MX: {
    schema: z.object({ content: serviceTargetSchema, priority: uint16Schema }),
    code: 9009,
    message: 'MX record needs a hostname and a priority between 0 and 65535.',
  },
  TXT: {
    schema: z.object({ content: z.string().refine(isValidTxtContent) }),
    code: 9015,
    message: 'Content for TXT record is invalid.',
  },
  SRV: {
    schema: z.object({
      name: z.string().regex(/^_[^.]+\._[^.]+\./),
      data: z.strictObject({
        priority: uint16Schema,
        weight: uint16Schema,
        port: uint16Schema,
        target: serviceTargetSchema,
      }),
    }),
    code: 9101,
    message: 'SRV record needs a _service._proto name, and priority, weight, port and target data.',
  },
  CAA: {
    schema: z.object({
      data: z.strictObject({
        flags: z.int().min(0).max(255),
        tag: z.string().min(1),
        value: z.string(),
      }),
    }),
    code: 9101,
    message: 'CAA record needs flags, tag and value data.',
  },
};

function rejectRecord(code: number, message: string): never {
  throw new ApiError(400, { code, message });
}

function validateContent(record: DnsRecord): void {
  if (record.name.length > MAX_NAME_LENGTH || !RECORD_NAME_PATTERN.test(record.name)) {
    rejectRecord(9000, 'DNS name is invalid.');
  }
  const rule = CONTENT_RULES[record.type];
  if (!rule) {
    rejectRecord(9020, 'DNS record type is invalid.');
  }
  if (!rule.schema.safeParse(record).success) {
    rejectRecord(rule.code, rule.message);
  }
  if (record.type === 'CNAME' && record.content.toLowerCase() === record.name) {
    rejectRecord(9039, 'CNAME content cannot reference itself.');
  }
}

function validateProxyStatus({ type, content, proxied, proxiable }: DnsRecord): void {
  if (proxied && !PROXIABLE_TYPES.includes(type)) {
    rejectRecord(9004, 'This record type cannot be proxied.');
  }
  if (proxied && !proxiable) {
    rejectRecord(9003, `Target ${content} is not allowed for a proxied record.`);
  }
}

function validatePlanLimits({ ttl, comment, tags }: DnsRecord, zone: Zone): void {
  const minTtl = hasPlan(zone, 'enterprise') ? 30 : 60;
  if (ttl !== AUTOMATIC_TTL && (ttl < minTtl || ttl > 86_400)) {
    rejectRecord(9021, `TTL must be between ${minTtl} and 86400 seconds, or 1 for Automatic.`);
  }
  const maxCommentLength = hasPlan(zone, 'pro') ? 500 : 100;
  if (comment !== null && (comment.length > maxCommentLength || /[\r\n]/.test(comment))) {
    rejectRecord(9313, `Comment must be one line of at most ${maxCommentLength} characters.`);
  }
  if (tags.length > 0 && !hasPlan(zone, 'pro')) {
    rejectRecord(9300, `DNS record has ${tags.length} tags, exceeding the quota of 0.`);
  }
}

function validateNoConflict(record: DnsRecord, zoneRecords: DnsRecord[]): void {
  const siblings = zoneRecords.filter(({ id, name }) => name === record.name && id !== record.id);
  const siblingTypes = siblings.map(({ type }) => type);
  if (siblings.some(({ type, content }) => type === record.type && content === record.content)) {
    rejectRecord(81058, 'An identical record already exists.');
  }
  if (record.type === 'CNAME' && siblingTypes.some(type => PROXIABLE_TYPES.includes(type))) {
    rejectRecord(81053, 'An A, AAAA, or CNAME record with that host already exists.');
  }
  if (PROXIABLE_TYPES.includes(record.type) && siblingTypes.includes('CNAME')) {
    rejectRecord(81054, 'A CNAME record with that host already exists.');
  }
  if (record.type !== 'NS' && siblingTypes.includes('NS')) {
    rejectRecord(81056, 'NS records with that host already exist.');
  }
}

export function validateDnsRecord(record: DnsRecord, zone: Zone, zoneRecords: DnsRecord[]): void {
  validateContent(record);
  validateProxyStatus(record);
  validatePlanLimits(record, zone);
  validateNoConflict(record, zoneRecords);
}

export function validateNotManaged({ meta }: DnsRecord): void {
  if (meta.email_routing) {
    rejectRecord(1046, 'This record is managed by Email Routing.');
  }
  if (meta.read_only) {
    rejectRecord(1043, 'Unable to edit this record as this has been configured as read only.');
  }
}
