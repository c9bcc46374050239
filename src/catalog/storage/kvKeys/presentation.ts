import type { FieldValue } from '../../../core/change/fieldChanges';
import { parseJsonMembers } from '../../../core/kv/jsonMembers';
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
  const members =
    parseJsonMembers(metadataText || '{}') ?? new Map([[t('fields.metadata'), metadataText]]);
  return Array.from(members, ([label, jsonText]) => ({
    label,
    value: jsonText.startsWith('"') ? (JSON.parse(jsonText) as string) : jsonText,
  }));
}
