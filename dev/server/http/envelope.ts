import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ProviderContext } from './context';
import type { ApiError, ApiMessage } from './errors';

interface ResultOptions {
  status?: ContentfulStatusCode;
  resultInfo?: object;
  messages?: ApiMessage[];
}

export function sendResult(
  context: ProviderContext,
  result: unknown,
  { status = 200, resultInfo, messages = [] }: ResultOptions = {},
): Response {
  return context.json(
    { success: true, errors: [], messages, result, result_info: resultInfo },
    status,
  );
}

export function sendError(context: ProviderContext, { status, errors }: ApiError): Response {
  return context.json({ success: false, errors, messages: [], result: null }, status);
}
