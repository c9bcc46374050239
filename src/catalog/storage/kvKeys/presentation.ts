import type { FieldValue } from '../../../core/change/fieldChanges';
import { getTranslator } from '../../../i18n';
import { formatNumber, formatRelativeTime } from '../../../i18n/format';
import type { KvKey } from '../../../services/provider/kvKeys';

const t = getTranslator('kvKeys');

export function formatKeyCount(count: number): string {
  return t('summary', { count, keyCount: formatNumber(count) });
}

export function formatKeyExpiration({ expiration }: KvKey): string | undefined {
  return expiration === undefined
    ? undefined
    : t('expires', { time: formatRelativeTime(expiration * 1000) });
}

/** Returns one field per property of an object, and a single field for any other JSON value. */
export function describeMetadata(metadataText: string): FieldValue[] {
  const metadata: unknown = JSON.parse(metadataText || '{}');
  const isObject = typeof metadata === 'object' && metadata !== null && !Array.isArray(metadata);
  const entries: [string, unknown][] = isObject
    ? Object.entries(metadata)
    : [[t('fields.metadata'), metadata]];
  return entries.map(([label, value]) => ({
    label,
    value: typeof value === 'string' ? value : JSON.stringify(value),
  }));
}
