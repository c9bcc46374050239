import { isProxiableDnsType, type DnsRecord } from '../../core/dns/dnsRecord';
import { findRecordConflict } from '../../core/dns/findRecordConflict';
import { normalizeDnsRecord, type NormalizedDnsRecord } from '../../core/dns/normalizeDnsRecord';
import {
  validateDnsRecord,
  type DnsErrorCode,
  type DnsRecordField,
} from '../../core/dns/validateDnsRecord';
import type { Zone } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { expandApexTarget, splitPastedContent, toDraft, type RecordFormValues } from './formValues';

const t = getTranslator('dns');

export interface FieldError {
  message: string;
  /** Further typing may make the text valid, so the message waits until the field is left. */
  isIncomplete: boolean;
}

export interface FormCheck {
  record: NormalizedDnsRecord;
  errors: Partial<Record<DnsRecordField, FieldError>>;
  /** Risks that do not prevent saving. */
  warnings: string[];
}

interface FormContext {
  zone: Pick<Zone, 'name' | 'displayName' | 'plan'>;
  /** The zone's records, without the one being edited. */
  otherRecords: readonly DnsRecord[];
  /** The values of the record being edited. */
  savedValues?: RecordFormValues;
}

const MAX_FREE_PLAN_COMMENT_LENGTH = 100;
const OCTET_PATTERN = '(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const HOSTNAME_PREFIX_PATTERN = /^(?!.*\.\.)[^\s/:@,]{0,63}$/;

/** For each error, matches the texts that can be the start of a valid value. */
const VALID_PREFIX_PATTERNS: Partial<Record<DnsErrorCode, RegExp>> = {
  nameRequired: /^/,
  nameOutsideZone: /^/,
  invalidName: HOSTNAME_PREFIX_PATTERN,
  invalidServiceName: /^_/,
  invalidIpv4: new RegExp(`^(${OCTET_PATTERN}\\.){0,3}${OCTET_PATTERN}?$`),
  invalidIpv6: /^([\da-f]{0,4}:){0,7}[\da-f]{0,4}$/i,
  invalidHostname: HOSTNAME_PREFIX_PATTERN,
  valueRequired: /^/,
  unbalancedQuotes: /^["“]/,
  invalidPriority: /^$/,
  invalidWeight: /^$/,
  invalidPort: /^$/,
  invalidFlags: /^$/,
  invalidReportUrl: /^[^@\s]*@?$/,
  invalidTtl: /^\d{0,2}$/,
};

/** Validates the form against the record rules, the zone's plan and the zone's other records. */
export function checkFormValues(
  formValues: RecordFormValues,
  { zone, otherRecords, savedValues }: FormContext,
): FormCheck {
  const values = expandApexTarget(splitPastedContent(formValues), zone.name);
  const draft = toDraft(values);
  const record = normalizeDnsRecord(draft, zone.name);
  const errors: FormCheck['errors'] = {};
  const warnings: string[] = [];
  // The provider allows more than the form does, such as a TTL of 30 seconds on Enterprise.
  const isUnchanged = (...fields: DnsRecordField[]): boolean =>
    [...fields, 'type' as const, 'tag' as const].every(
      field => values[field] === savedValues?.[field],
    );

  for (const { field, code } of validateDnsRecord(draft, zone.name)) {
    if (!isUnchanged(field)) {
      errors[field] = {
        message: t(`errors.${code}`, { zoneName: zone.displayName }),
        isIncomplete: VALID_PREFIX_PATTERNS[code]?.test(String(values[field]).trim()) ?? false,
      };
    }
  }
  const isCommentOverLimit =
    zone.plan === 'free' && record.comment.length > MAX_FREE_PLAN_COMMENT_LENGTH;
  if (isCommentOverLimit && !isUnchanged('comment')) {
    errors.comment = { message: t('errors.commentOverPlanLimit'), isIncomplete: false };
  }

  const conflict = errors.name ? undefined : findRecordConflict(record, otherRecords, zone.name);
  if (conflict?.kind === 'sharedCnameName') {
    warnings.push(t('warnings.sharedCnameName', { otherType: conflict.otherType }));
  } else if (conflict && !isUnchanged('name', 'content', 'priority', 'weight', 'port', 'flags')) {
    errors[conflict.kind === 'duplicate' ? 'content' : 'name'] = {
      message: t(`errors.${conflict.kind}`, { otherType: conflict.otherType }),
      isIncomplete: values.content === '',
    };
  }

  if (isProxiableDnsType(values.type) && !record.proxied && savedValues?.proxied !== false) {
    warnings.push(t('warnings.proxyOff'));
  }
  if (record.proxied && /(^|\.)_/.test(record.name)) {
    warnings.push(t('warnings.proxiedServiceName'));
  }
  return { record, errors, warnings };
}
