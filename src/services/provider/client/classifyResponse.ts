import type { ProviderError, ProviderErrorKind } from '../../../core/errors/providerError';
import type { HttpResponse, ProviderRequest } from './transport';

interface ErrorEntry {
  code?: number;
  message?: string;
  source?: { pointer?: string };
  error_chain?: ErrorEntry[];
}

interface ResponseBody {
  success?: boolean;
  errors?: ErrorEntry[] | null;
  result?: unknown;
  data?: unknown;
}

const MAX_MESSAGE_LENGTH = 1000;

// The provider reuses codes and statuses across products, so the message identifies these causes.
const KINDS_BY_MESSAGE: [RegExp, ProviderErrorKind][] = [
  [/too many authentication failures|max auth failures/i, 'lockedOut'],
  [/consider throttling|rate limiter budget depleted/i, 'rateLimited'],
  [/access token from location/i, 'ipRestricted'],
  [/does not support account owned tokens/i, 'userTokenRequired'],
  [/please enable R2|access\.api\.error\.not_enabled/i, 'notEnabled'],
  [/not entitled|not available for your plan|no quota has been allocated/i, 'planRestricted'],
  [/not allowed to edit zone setting|does not have access to the path/i, 'planRestricted'],
  [/invalid zone identifier/i, 'notFound'],
  [/^invalid request headers|^authentication failed \(status/i, 'unauthorized'],
];

const GRAPHQL_KINDS_BY_MESSAGE: [RegExp, ProviderErrorKind][] = [
  ...KINDS_BY_MESSAGE,
  [/unauthorized|not authorized|does not have permission/i, 'unauthorized'],
  [/try again later/i, 'serverError'],
];

const KINDS_BY_STATUS: Partial<Record<number, ProviderErrorKind>> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

function joinMessages(entries: ErrorEntry[]): string {
  const messages = entries
    .flatMap(entry => [entry, ...(entry.error_chain ?? [])])
    .flatMap(entry => entry.message ?? []);
  return [...new Set(messages)].join('; ').slice(0, MAX_MESSAGE_LENGTH);
}

/**
 * Returns `null` for a successful response. A 401 or 403 without a specific cause has the kind
 * `unauthorized`, which the client resolves by verifying the token.
 */
export function classifyResponse(
  { status, body: rawBody }: HttpResponse,
  { responseFormat }: ProviderRequest,
): ProviderError | null {
  const isSuccessStatus = status >= 200 && status < 300;
  if (isSuccessStatus && (responseFormat === 'bytes' || status === 204)) {
    return null;
  }
  const isGraphql = responseFormat === 'graphql';
  const body: ResponseBody = typeof rawBody === 'object' && rawBody !== null ? rawBody : {};
  const entries = Array.isArray(body.errors) ? body.errors : [];
  const reportsFailure = isGraphql ? entries.length > 0 : body.success === false;

  if (isSuccessStatus && !reportsFailure) {
    // DNS record deletion answers with `result` alone.
    const hasPayload = isGraphql ? Boolean(body.data) : body.success === true || 'result' in body;
    return hasPayload ? null : { kind: 'malformedResponse', httpStatus: status };
  }

  const message = joinMessages(entries);
  const patterns = isGraphql ? GRAPHQL_KINDS_BY_MESSAGE : KINDS_BY_MESSAGE;
  const specificKind = patterns.find(([pattern]) => pattern.test(message))?.[1];
  return {
    kind: status >= 500 ? 'serverError' : (specificKind ?? KINDS_BY_STATUS[status] ?? 'rejected'),
    httpStatus: status,
    code: entries[0]?.code,
    message: message || undefined,
    pointer: entries[0]?.source?.pointer,
  };
}
