import type { z } from 'zod';

import type { ProviderContext } from './context';
import { parseBody } from './validation';

/** Validates the body against a create `schema`, but applies no default to an omitted field. */
export async function parsePatchBody<Output extends object>(
  context: ProviderContext,
  schema: z.ZodType<Output>,
): Promise<Partial<Output>> {
  const fields = await parseBody(context, schema);
  const body = await context.req.json<object>();
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => name in body),
  ) as Partial<Output>;
}
