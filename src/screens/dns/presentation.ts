import type { Option } from '../../components';
import type { FormEffect } from '../../containers';
import type { FieldValue } from '../../core/change/fieldChanges';
import {
  AUTOMATIC_TTL,
  isEditableDnsType,
  isProxiableDnsType,
  type DnsRecord,
} from '../../core/dns/dnsRecord';
import type { NormalizedDnsRecord } from '../../core/dns/normalizeDnsRecord';
import { formatAnswer } from '../../core/dns/recordList';
import { formatHostname } from '../../core/network/hostname';
import { getTranslator } from '../../i18n';
import { formatDuration } from '../../i18n/format';

const t = getTranslator('dns');

export const CAA_TAG_OPTIONS: Option[] = (['issue', 'issuewild', 'iodef'] as const).map(value => ({
  value,
  label: t(`caaTags.${value}.label`),
  description: t(`caaTags.${value}.description`),
}));

export function formatTtl(ttl: number): string {
  return ttl === AUTOMATIC_TTL ? t('ttl.auto') : formatDuration(ttl);
}

/** "TTL 5 min" */
export function formatShortTtl(ttl: number): string {
  if (ttl === AUTOMATIC_TTL) {
    return t('ttl.short.auto');
  }
  if (ttl % 3600 === 0) {
    return t('ttl.short.hours', { value: ttl / 3600 });
  }
  return ttl % 60 === 0
    ? t('ttl.short.minutes', { value: ttl / 60 })
    : t('ttl.short.seconds', { value: ttl });
}

/** Returns `undefined` for a type that cannot be proxied. */
export function formatProxyStatus(type: string, isProxied: boolean): string | undefined {
  return isProxiableDnsType(type) ? t(isProxied ? 'proxied' : 'dnsOnly') : undefined;
}

/** Returns `undefined` for a record that the app can change. */
export function getReadOnlyReason({ type, managedBy }: DnsRecord): string | undefined {
  if (managedBy !== undefined) {
    return t(`detail.managedBy.${managedBy}`);
  }
  return isEditableDnsType(type) ? undefined : t('detail.unsupportedType', { type });
}

export function describeRecord(record: NormalizedDnsRecord): FieldValue[] {
  const { name, answer, ttl, proxied, comment } = record;
  return [
    { label: t('fields.type'), value: answer.type },
    { label: t('fields.name'), value: formatHostname(name) },
    { label: t('fields.content'), value: formatAnswer(answer) },
    { label: t('fields.proxyStatus'), value: formatProxyStatus(answer.type, proxied) ?? '' },
    { label: t('fields.ttl'), value: formatTtl(ttl) },
    { label: t('fields.comment'), value: comment },
  ];
}

export function describeEdit(before: NormalizedDnsRecord, after: NormalizedDnsRecord): FormEffect {
  const name = formatHostname(before.name);
  const previousType = before.answer.type;
  const { type } = after.answer;
  const isTypeChange = previousType !== type;
  return {
    sentence: isTypeChange
      ? t('review.replace', { name, type, previousType })
      : t('review.update', { name, type }),
    emphasis: [name, type, previousType],
    warnings: [
      isTypeChange && t('warnings.typeChange'),
      before.proxied && !after.proxied && isProxiableDnsType(type) && t('warnings.proxyOff'),
    ],
  };
}
