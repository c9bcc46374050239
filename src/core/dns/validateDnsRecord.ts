import { normalizeHostname } from '../network/hostname';
import { parseIpAddress } from '../network/ipAddress';
import {
  AUTOMATIC_TTL,
  isProxiableDnsType,
  type DnsRecordData,
  type DnsRecordDraft,
} from './dnsRecord';
import { getRecordData, unquoteCaaValue } from './recordData';
import { parseRecordName, type RecordNameErrorCode } from './recordName';
import { getTxtValue } from './txtContent';

export type DnsRecordField =
  Exclude<keyof DnsRecordDraft, 'data'> | 'weight' | 'port' | 'flags' | 'tag';

export type DnsErrorCode =
  | RecordNameErrorCode
  | 'unsupportedType'
  | 'invalidIpv4'
  | 'invalidIpv6'
  | 'invalidHostname'
  | 'hostnameIsAddress'
  | 'hostnameIsUrl'
  | 'cnameLoop'
  | 'valueRequired'
  | 'txtTooLong'
  | 'unbalancedQuotes'
  | 'invalidSrv'
  | 'invalidCaa'
  | 'invalidPriority'
  | 'invalidWeight'
  | 'invalidPort'
  | 'invalidServiceName'
  | 'invalidFlags'
  | 'invalidTag'
  | 'invalidReportUrl'
  | 'invalidTtl'
  | 'notProxiable'
  | 'invalidComment';

interface DnsValidationError {
  field: DnsRecordField;
  code: DnsErrorCode;
}

/** The error of each field, if it has one. */
type FieldErrorCodes = Partial<Record<DnsRecordField, DnsErrorCode>>;

const MAX_UINT8 = 255;
const MAX_UINT16 = 65_535;
const MIN_TTL = 60;
const MAX_TTL = 86_400;
const MAX_TXT_LENGTH = 2048;
const MAX_COMMENT_LENGTH = 500;

function isIntegerInRange(value: number | undefined, min: number, max: number): boolean {
  return value !== undefined && Number.isInteger(value) && value >= min && value <= max;
}

function checkUint16(value: number | undefined, code: DnsErrorCode): DnsErrorCode | undefined {
  return isIntegerInRange(value, 0, MAX_UINT16) ? undefined : code;
}

function checkHostname(text: string): DnsErrorCode | undefined {
  if (normalizeHostname(text) !== null) {
    return undefined;
  }
  if (parseIpAddress(text) !== null) {
    return 'hostnameIsAddress';
  }
  return text.includes('/') ? 'hostnameIsUrl' : 'invalidHostname';
}

/** A single dot declares that the name does not offer the service (RFC 2782, RFC 7505). */
function checkServiceTarget(text = ''): DnsErrorCode | undefined {
  return text.trim() === '.' ? undefined : checkHostname(text);
}

function checkTxtContent(content: string): DnsErrorCode | undefined {
  const value = getTxtValue(content);
  if (value === null) {
    return 'unbalancedQuotes';
  }
  if (value === '') {
    return 'valueRequired';
  }
  return value.length > MAX_TXT_LENGTH ? 'txtTooLong' : undefined;
}

function checkCaaValue(tag: string, value: string): DnsErrorCode | undefined {
  if (value === '') {
    return 'valueRequired';
  }
  if (tag === 'iodef') {
    return /^(mailto:\S+@|https?:\/\/)\S+$/i.test(value) ? undefined : 'invalidReportUrl';
  }
  // Parameters follow a semicolon. Without an issuer before it, no authority may issue.
  const [issuer = ''] = value.split(';');
  return tag.startsWith('issue') && issuer !== '' ? checkHostname(issuer) : undefined;
}

function checkSrvData(data: DnsRecordData, name: string): FieldErrorCodes {
  return {
    name: /^(_[^.]+|\*)\._[^.]+\./.test(name) ? undefined : 'invalidServiceName',
    priority: checkUint16(data.priority, 'invalidPriority'),
    weight: checkUint16(data.weight, 'invalidWeight'),
    port: checkUint16(data.port, 'invalidPort'),
    content: checkServiceTarget(data.target),
  };
}

function checkCaaData({ flags, tag = '', value = '' }: DnsRecordData): FieldErrorCodes {
  return {
    flags: isIntegerInRange(flags, 0, MAX_UINT8) ? undefined : 'invalidFlags',
    tag: /^[a-z0-9]{1,15}$/i.test(tag) ? undefined : 'invalidTag',
    content: checkCaaValue(tag, unquoteCaaValue(value)),
  };
}

function checkTypeRules(draft: DnsRecordDraft, name: string): FieldErrorCodes {
  const { content } = draft;
  const data = getRecordData(draft);
  switch (draft.type) {
    case 'A':
      return { content: parseIpAddress(content)?.version === 4 ? undefined : 'invalidIpv4' };
    case 'AAAA':
      return { content: parseIpAddress(content)?.version === 6 ? undefined : 'invalidIpv6' };
    case 'CNAME':
      return {
        content: normalizeHostname(content) === name ? 'cnameLoop' : checkHostname(content),
      };
    case 'NS':
      return { content: checkHostname(content) };
    case 'TXT':
      return { content: checkTxtContent(content) };
    case 'MX':
      return {
        content: checkServiceTarget(content),
        priority: checkUint16(draft.priority, 'invalidPriority'),
      };
    case 'SRV':
      return data ? checkSrvData(data, name) : { content: 'invalidSrv' };
    case 'CAA':
      return data ? checkCaaData(data) : { content: 'invalidCaa' };
    default:
      return { type: 'unsupportedType' };
  }
}

/** Returns at most one error per field. The TTL of a proxied record is ignored: it is sent as 1. */
export function validateDnsRecord(draft: DnsRecordDraft, zoneName: string): DnsValidationError[] {
  const { type, ttl, proxied } = draft;
  const { name, errorCode: nameErrorCode } = parseRecordName(draft.name, zoneName);
  const comment = draft.comment?.trim() ?? '';
  const isTtlValid = proxied || ttl === AUTOMATIC_TTL || isIntegerInRange(ttl, MIN_TTL, MAX_TTL);
  const isCommentValid = comment.length <= MAX_COMMENT_LENGTH && !/[\r\n]/.test(comment);
  const typeErrorCodes = checkTypeRules(draft, name);
  const errorCodes: FieldErrorCodes = {
    ...typeErrorCodes,
    name: nameErrorCode ?? typeErrorCodes.name,
    ttl: isTtlValid ? undefined : 'invalidTtl',
    proxied: proxied && !isProxiableDnsType(type) ? 'notProxiable' : undefined,
    comment: isCommentValid ? undefined : 'invalidComment',
  };
  return (Object.keys(errorCodes) as DnsRecordField[]).flatMap(field => {
    const code = errorCodes[field];
    return code === undefined ? [] : { field, code };
  });
}
