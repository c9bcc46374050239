import type { z } from 'zod';

import { createNormalizedTextSchema } from '../../containers';
import { removeInvisibleCharacters } from '../../core/text/invisibleCharacters';

/** For a name that the provider limits to letters, digits, `-` and `_`. Spaces become hyphens. */
export function createIdentifierNameSchema(message: string): z.ZodString {
  return createNormalizedTextSchema(text => {
    const name = removeInvisibleCharacters(text).trim().replace(/\s+/g, '-');
    return /^[\w-]+$/.test(name) ? name : null;
  }, message);
}
