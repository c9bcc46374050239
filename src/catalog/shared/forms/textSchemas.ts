import type { z } from 'zod';

import { createNormalizedTextSchema } from '../../../containers';
import { normalizeEmailAddress } from '../../../core/network/emailAddress';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';

/** Accepts a name that matches `pattern` once the spaces and invisible characters of a paste are removed. */
export function createNameSchema(pattern: RegExp, message: string): z.ZodString {
  return createNormalizedTextSchema(
    text => pattern.exec(removeInvisibleCharacters(text).trim())?.[0],
    message,
  );
}

/** For a name that the provider limits to letters, digits, `-` and `_`. Spaces become hyphens. */
export function createIdentifierNameSchema(message: string): z.ZodString {
  return createNormalizedTextSchema(text => {
    const name = removeInvisibleCharacters(text).trim().replace(/\s+/g, '-');
    return /^[\w-]+$/.test(name) ? name : null;
  }, message);
}

export function createEmailAddressSchema(message: string): z.ZodString {
  return createNormalizedTextSchema(normalizeEmailAddress, message);
}
