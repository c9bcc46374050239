import type { z } from 'zod';

import type { ProviderContext } from './context';
import { ApiError } from './errors';

const DEFAULT_ERROR_CODE = 1001;

/** Returns the parsed `value`, or throws a 400 with one error and `source.pointer` per issue. */
export function parseValue<Output>(
  value: unknown,
  schema: z.ZodType<Output>,
  errorCode = DEFAULT_ERROR_CODE,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues.map(({ message, path }) => ({
    code: errorCode,
    message,
    source: { pointer: `/${path.join('/')}` },
  }));
  throw new ApiError(400, ...errors);
}

export async function parseBody<Output>(
  context: ProviderContext,
  schema: z.ZodType<Output>,
  errorCode?: number,
): Promise<Output> {
  const body = await context.req.json<unknown>().catch(() => {
    throw new ApiError(400, { code: 6007, message: 'Malformed JSON in request body' });
  });
  return parseValue(body, schema, errorCode);
}

export function parseQuery<Output>(
  context: ProviderContext,
  schema: z.ZodType<Output>,
  errorCode?: number,
): Output {
  return parseValue(context.req.query(), schema, errorCode);
}
