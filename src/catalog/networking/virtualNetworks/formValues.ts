import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../../../containers';
import type { VirtualNetwork } from '../../../services/provider/privateNetworks';

export const networkFormSchema = z.object({
  name: createRequiredTextSchema(256),
  comment: createOptionalTextSchema(256),
});

export type NetworkFormValues = z.infer<typeof networkFormSchema>;

export function toFormValues(network: VirtualNetwork | undefined): NetworkFormValues {
  return { name: network?.name ?? '', comment: network?.comment ?? '' };
}
