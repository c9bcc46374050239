import { z } from 'zod';

import { removeInvisibleCharacters } from '../../core/text/invisibleCharacters';
import { getTranslator } from '../../i18n';
import { formatNumber } from '../../i18n/format';

const t = getTranslator('forms');

type TextSchema = z.ZodString;

export function createOptionalTextSchema(maxLength: number): TextSchema {
  return z
    .string()
    .trim()
    .max(maxLength, t('tooLong', { max: formatNumber(maxLength) }));
}

export function createRequiredTextSchema(maxLength: number): TextSchema {
  return createOptionalTextSchema(maxLength).min(1, t('required'));
}

/** Accepts the text for which `normalize` returns a value, and outputs that value. */
export function createNormalizedTextSchema(
  normalize: (text: string) => string | null | undefined,
  message: string,
): TextSchema {
  return z
    .string()
    .refine(text => typeof normalize(text) === 'string', message)
    .overwrite(text => normalize(text) ?? text);
}

/** Accepts a whole number as typed, with or without thousands separators, and outputs its digits. */
export function createIntegerTextSchema(min: number, max: number): TextSchema {
  return createNormalizedTextSchema(
    input => {
      const text = removeInvisibleCharacters(input).trim();
      const value = /^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(text)
        ? Number(text.replace(/\D/g, ''))
        : NaN;
      return value >= min && value <= max ? String(value) : null;
    },
    t('integerRange', { min: formatNumber(min), max: formatNumber(max) }),
  );
}
