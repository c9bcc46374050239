import {
  ProviderRequestError,
  toProviderError,
  type ProviderErrorKind,
} from '../../../core/errors/providerError';
import type { Clock } from '../../appServices';
import { classifyResponse } from './classifyResponse';
import { getTokenErrorKind, type TokenVerification } from './tokenVerification';
import { sendHttpRequest, type HttpResponse, type ProviderRequest } from './transport';

export const RATE_LIMIT_DELAYS_MS = [2000, 4000, 8000];

const UNKNOWN_OUTCOME_KINDS: ProviderErrorKind[] = [
  'timeout',
  'connectionFailed',
  'serverError',
  'malformedResponse',
];

export interface RateLimitRetry {
  /** Starts at 1. */
  retryNumber: number;
  delayMs: number;
}

export interface ProviderClientOptions {
  baseUrl: string;
  timeoutMs: number;
  clock: Clock;
  /** With `null`, a 401 or 403 keeps the kind `unauthorized`. */
  verifyPath: string | null;
  /** Defaults to `true`. Background work turns it off, so that a 429 ends it. */
  retriesRateLimit?: boolean;
  getToken: () => Promise<string | null>;
  isNetworkAvailable: () => boolean;
  onReachabilityChange?: (isReachable: boolean) => void;
  /** Returns a function to call when the retried request has settled. */
  onRateLimitRetry?: (retry: RateLimitRetry) => () => void;
  onRequestSettled?: (errorKind: ProviderErrorKind | null, isWrite: boolean) => void;
}

async function sendOnce(
  request: ProviderRequest,
  options: ProviderClientOptions,
): Promise<HttpResponse> {
  if (!options.isNetworkAvailable()) {
    throw new ProviderRequestError({ kind: 'offline' });
  }
  const token = await options.getToken();
  if (token === null) {
    throw new ProviderRequestError({ kind: 'tokenMissing' });
  }
  try {
    const response = await sendHttpRequest(request, { ...options, token });
    options.onReachabilityChange?.(true);
    return response;
  } catch (error) {
    options.onReachabilityChange?.(false);
    throw error;
  }
}

/** Retries only a rate-limited request: the provider did not apply it, so a write is safe too. */
async function sendWithBackoff(
  request: ProviderRequest,
  options: ProviderClientOptions,
  retryCount = 0,
): Promise<unknown> {
  const response = await sendOnce(request, options);
  const error = classifyResponse(response, request);
  if (error === null) {
    return response.body;
  }
  const remainingDelaysMs = RATE_LIMIT_DELAYS_MS.slice(retryCount);
  const [delayMs] = remainingDelaysMs;
  const outlastsSchedule =
    response.retryAfterMs > remainingDelaysMs.reduce((sum, ms) => sum + ms, 0);
  const isRetryable = error.kind === 'rateLimited' && options.retriesRateLimit !== false;
  if (!isRetryable || delayMs === undefined || outlastsSchedule) {
    throw new ProviderRequestError(error);
  }
  const endRetry = options.onRateLimitRetry?.({ retryNumber: retryCount + 1, delayMs });
  try {
    await options.clock.sleep(delayMs);
    return await sendWithBackoff(request, options, retryCount + 1);
  } finally {
    endRetry?.();
  }
}

/** The provider answers 401 or 403 for both a bad token and a missing permission. */
async function diagnoseUnauthorized(options: ProviderClientOptions): Promise<ProviderErrorKind> {
  if (options.verifyPath === null) {
    return 'unauthorized';
  }
  const request: ProviderRequest = { method: 'GET', path: options.verifyPath };
  const response = await sendOnce(request, options).catch(toProviderError);
  if ('kind' in response) {
    return 'unauthorized';
  }
  const error = classifyResponse(response, request);
  if (error !== null) {
    return error.kind === 'unauthorized' ? 'tokenInvalid' : 'unauthorized';
  }
  const { result } = response.body as { result: TokenVerification };
  return getTokenErrorKind(result, options.clock.getTime()) ?? 'permissionDenied';
}

/** Resolves the response body, or rejects with a classified `ProviderRequestError`. */
export async function sendRequest(
  request: ProviderRequest,
  options: ProviderClientOptions,
): Promise<unknown> {
  const isWrite = request.method !== 'GET' && request.responseFormat !== 'graphql';
  try {
    const body = await sendWithBackoff(request, options);
    options.onRequestSettled?.(null, isWrite);
    return body;
  } catch (caughtError) {
    const error = toProviderError(caughtError);
    const kind = error.kind === 'unauthorized' ? await diagnoseUnauthorized(options) : error.kind;
    options.onRequestSettled?.(kind, isWrite);
    throw new ProviderRequestError({
      ...error,
      kind,
      isOutcomeUnknown: isWrite && UNKNOWN_OUTCOME_KINDS.includes(kind),
    });
  }
}
