import { z } from 'zod';

import { createNormalizedTextSchema } from '../../../containers';
import { normalizeLanguage, normalizeOrigin } from '../../../core/purge/cacheKeyVariant';
import { DEVICE_TYPES, type PurgeOptions } from '../../../core/purge/purgeRequest';
import { getTranslator } from '../../../i18n';

const t = getTranslator('purge');

function createOptionalSchema(
  normalize: (text: string) => string | null,
  message: string,
): z.ZodString {
  return createNormalizedTextSchema(text => (text.trim() === '' ? '' : normalize(text)), message);
}

/** An empty string is an unset field. */
export const optionsSchema = z.object({
  isInvalidation: z.boolean(),
  deviceType: z.enum(['', 'all', ...DEVICE_TYPES]),
  country: z.string(),
  language: createOptionalSchema(normalizeLanguage, t('options.invalidLanguage')),
  origin: createOptionalSchema(normalizeOrigin, t('options.invalidOrigin')),
});

export type OptionsValues = z.infer<typeof optionsSchema>;

export function toOptionsValues({ isInvalidation = false, variant }: PurgeOptions): OptionsValues {
  return { isInvalidation, deviceType: '', country: '', language: '', origin: '', ...variant };
}

/** Omits the unset fields, so that equal options compare equal after being stored as JSON. */
export function toPurgeOptions({ isInvalidation, ...variantValues }: OptionsValues): PurgeOptions {
  const variantFields = Object.entries(variantValues).filter(([, value]) => value !== '');
  return {
    ...(isInvalidation && { isInvalidation }),
    ...(variantFields.length > 0 && { variant: Object.fromEntries(variantFields) }),
  };
}
