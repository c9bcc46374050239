import { z } from 'zod';

import { createRequiredTextSchema } from '../../../containers';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { DEFAULT_DURATION } from './presentation';

export const tokenFormSchema = z.object({
  name: createRequiredTextSchema(255),
  duration: z.string(),
});

export type TokenFormValues = z.infer<typeof tokenFormSchema>;

export function toFormValues(token: ServiceToken | undefined): TokenFormValues {
  return { name: token?.name ?? '', duration: token?.duration || DEFAULT_DURATION };
}
