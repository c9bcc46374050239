import { z } from 'zod';

import { parsePastedValues } from '../../../core/access/pastedValues';
import { getTranslator } from '../../../i18n';
import { formatList, formatNumber } from '../../../i18n/format';

const t = getTranslator('valueLists');

const MAX_TEXT_LENGTH = 50_000;
const MAX_QUOTED_LENGTH = 60;

/** Accepts a pasted list, and outputs one normalized value per line. `expected` names a valid one. */
export function createValueListSchema(
  normalize: (token: string) => string | null,
  expected: string,
): z.ZodString {
  return z
    .string()
    .max(MAX_TEXT_LENGTH, {
      error: t('tooMuchText', { max: formatNumber(MAX_TEXT_LENGTH) }),
      abort: true,
    })
    .superRefine((inputText, context) => {
      const [firstToken, ...otherTokens] = parsePastedValues(inputText, normalize).invalidTokens;
      if (firstToken !== undefined) {
        const problem = { text: firstToken.slice(0, MAX_QUOTED_LENGTH), expected };
        const message =
          otherTokens.length === 0
            ? t('invalidValue', problem)
            : t('invalidValues', { ...problem, count: otherTokens.length });
        context.addIssue({ code: 'custom', message });
      }
    })
    .overwrite(inputText => parsePastedValues(inputText, normalize).values.join('\n'));
}

/** Replaces the end of a list above `maxCount` items with their count. */
export function abbreviateList(items: readonly string[], maxCount = 3): readonly string[] {
  const shownCount = maxCount - 1;
  return items.length > maxCount
    ? [...items.slice(0, shownCount), t('more', { count: items.length - shownCount })]
    : items;
}

/** "a, b or 3 more" */
export function formatShortList(
  items: readonly string[],
  conjunction: 'and' | 'or',
  maxCount?: number,
): string {
  return formatList(abbreviateList(items, maxCount), conjunction);
}
