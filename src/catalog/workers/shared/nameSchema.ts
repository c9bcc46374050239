import type { z } from 'zod';

import { createNormalizedTextSchema } from '../../../containers';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';

/** Accepts a name that matches `pattern` once the spaces and invisible characters of a paste are removed. */
export function createNameSchema(pattern: RegExp, message: string): z.ZodString {
  return createNormalizedTextSchema(
    text => pattern.exec(removeInvisibleCharacters(text).trim())?.[0],
    message,
  );
}
