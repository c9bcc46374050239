import { type z } from 'zod';

import { createNormalizedTextSchema } from '../../containers';
import { normalizeEmailAddress } from '../../core/network/emailAddress';

export function createEmailAddressSchema(message: string): z.ZodString {
  return createNormalizedTextSchema(normalizeEmailAddress, message);
}
