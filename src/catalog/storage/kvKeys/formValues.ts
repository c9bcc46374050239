import { z } from 'zod';

import { createIntegerTextSchema } from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { isJsonText, MAX_EDITABLE_BYTE_COUNT, measureUtf8Length } from '../../../core/kv/kvValue';
import { normalizeLineEndings } from '../../../core/kv/lineEndings';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';
import { formatBytes, formatDateTime, formatDuration } from '../../../i18n/format';
import type { KvEntry, KvExpiry } from '../../../services/provider/kvKeys';
import { addFieldIssue } from '../../shared';

const t = getTranslator('kvKeys');

const tForms = getTranslator('forms');

const MAX_KEY_BYTE_COUNT = 512;
const MAX_METADATA_BYTE_COUNT = 1024;

export const TTL_UNITS = ['minutes', 'hours', 'days'] as const;

const UNIT_SECONDS = { minutes: 60, hours: 3600, days: 86_400 };

// The provider stores an expiration as a 32-bit integer, which ten years from now still fits.
const ttlAmountSchema = createIntegerTextSchema(1, 3650);

function limitByteCount(schema: z.ZodString, maxByteCount: number): z.ZodString {
  return schema.refine(
    text => measureUtf8Length(text) <= maxByteCount,
    t('form.tooLarge', { size: formatBytes(maxByteCount) }),
  );
}

const newKeyNameSchema = limitByteCount(
  z
    .string()
    .overwrite(text => removeInvisibleCharacters(text).trim())
    .min(1, tForms('required'))
    .regex(/^\S*$/, t('form.nameHasSpaces'))
    .refine(name => name !== '.' && name !== '..', t('form.nameIsDots')),
  MAX_KEY_BYTE_COUNT,
);

export interface KeyFormValues {
  name: string;
  /** With LF line endings. `restoreLineEndings` reverses that before a write. */
  text: string;
  metadataText: string;
  expiryMode: 'keep' | 'never' | 'after';
  /** The current expiration in Unix seconds, which `keep` sends again. */
  expiration?: number;
  ttlAmount: string;
  ttlUnit: (typeof TTL_UNITS)[number];
}

export function createKeySchema(isNew: boolean): z.ZodType<KeyFormValues, KeyFormValues> {
  return z
    .object({
      name: isNew ? newKeyNameSchema : z.string(),
      text: limitByteCount(z.string(), MAX_EDITABLE_BYTE_COUNT),
      metadataText: limitByteCount(z.string().trim(), MAX_METADATA_BYTE_COUNT).refine(
        text => text === '' || isJsonText(text),
        t('form.invalidMetadata'),
      ),
      expiryMode: z.enum(['keep', 'never', 'after']),
      expiration: z.number().optional(),
      ttlAmount: z.string(),
      ttlUnit: z.enum(TTL_UNITS),
    })
    .superRefine(({ expiryMode, ttlAmount }, context) => {
      const issue = ttlAmountSchema.safeParse(ttlAmount).error?.issues[0];
      if (expiryMode === 'after' && issue) {
        addFieldIssue(context, ['ttlAmount'], issue.message);
      }
    });
}

export const EMPTY_KEY_VALUES: KeyFormValues = {
  name: '',
  text: '',
  metadataText: '',
  expiryMode: 'never',
  ttlAmount: '1',
  ttlUnit: 'days',
};

export function toFormValues({ name, value, metadataText, expiration }: KvEntry): KeyFormValues {
  return {
    ...EMPTY_KEY_VALUES,
    name,
    text: normalizeLineEndings(value.text),
    metadataText,
    expiryMode: expiration === undefined ? 'never' : 'keep',
    expiration,
  };
}

export function toKvExpiry({
  expiryMode,
  expiration,
  ttlAmount,
  ttlUnit,
}: KeyFormValues): KvExpiry {
  if (expiryMode === 'after') {
    return {
      expiration_ttl: Number(ttlAmountSchema.safeParse(ttlAmount).data) * UNIT_SECONDS[ttlUnit],
    };
  }
  return expiryMode === 'keep' ? { expiration } : {};
}

function formatExpiry({ expiration, expiration_ttl }: KvExpiry): string {
  if (expiration_ttl !== undefined) {
    return t('form.afterSaving', { duration: formatDuration(expiration_ttl) });
  }
  return expiration === undefined ? t('form.expiryModes.never') : formatDateTime(expiration * 1000);
}

export function describeKeyValues(values: KeyFormValues): FieldValue[] {
  return [
    { label: t('fields.key'), value: values.name },
    { label: t('fields.expiry'), value: formatExpiry(toKvExpiry(values)) },
    { label: t('fields.metadata'), value: values.metadataText, isSensitive: true },
    { label: t('fields.value'), value: values.text, isSensitive: true },
  ];
}
