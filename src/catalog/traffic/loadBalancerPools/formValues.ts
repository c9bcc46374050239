import { z } from 'zod';

import { createIntegerTextSchema, createOptionalTextSchema } from '../../../containers';
import type { Pool, PoolUpdate } from '../../../services/provider/loadBalancerPools';
import { getMinimumOriginCount, getOriginKey, getOrigins, getWeight } from './poolHealth';
import { formatOriginName } from './presentation';

export const poolFormSchema = z.object({
  origins: z.array(
    z.object({ key: z.string(), name: z.string(), weight: createIntegerTextSchema(0, 100) }),
  ),
  minimumOriginCount: z.number(),
  description: createOptionalTextSchema(500),
});

export type PoolFormValues = z.infer<typeof poolFormSchema>;

export function toFormValues(pool: Pool): PoolFormValues {
  return {
    origins: getOrigins(pool).map(origin => ({
      key: getOriginKey(origin),
      name: formatOriginName(origin),
      weight: String(getWeight(origin)),
    })),
    minimumOriginCount: getMinimumOriginCount(pool),
    description: pool.description ?? '',
  };
}

/** Applies the weights to the origins of `remotePool`, so that no origin or field of one is lost. */
export function toPoolUpdate(values: PoolFormValues, remotePool: Pool): PoolUpdate {
  return {
    description: values.description,
    minimum_origins: values.minimumOriginCount,
    origins: getOrigins(remotePool).map(origin => {
      const formOrigin = values.origins.find(({ key }) => key === getOriginKey(origin));
      return formOrigin ? { ...origin, weight: Number(formOrigin.weight) / 100 } : origin;
    }),
  };
}
