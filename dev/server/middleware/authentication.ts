import { createMiddleware } from 'hono/factory';

import { getApiPath, type ProviderContext, type ProviderEnv } from '../http/context';
import { ApiError, AUTHENTICATION_ERROR } from '../http/errors';
import { isPast } from '../state/timestamps';
import { getTokenStatus, tokens, type Token } from '../state/tokens';

const TOKEN_PATTERN = /^[\w-]{40,}$/;
const GLOBAL_API_KEY_PATTERN = /^(cfk_.*|[0-9a-f]{37,45})$/;
const REPORTED_CLIENT_ADDRESS = '203.0.113.24';

function getBearerSecret(context: ProviderContext): string {
  return context.req.header('Authorization')?.match(/^Bearer (.*)$/)?.[1] ?? '';
}

function isUsable(token: Token): boolean {
  const hasStarted = token.notBefore === undefined || isPast(token.notBefore);
  return hasStarted && getTokenStatus(token) === 'active';
}

export function findRequestToken(context: ProviderContext): Token | undefined {
  const secret = getBearerSecret(context);
  return tokens.get(context.var.state).find(token => token.secret === secret);
}

export function isVerificationPath(path: string): boolean {
  return /^\/(user|accounts\/[^/]+)\/tokens\/verify$/.test(path);
}

/** The provider reports an invalid token differently per endpoint. */
export function createInvalidTokenError(path: string): ApiError {
  if (isVerificationPath(path)) {
    return new ApiError(401, { code: 1000, message: 'Invalid API Token' });
  }
  if (/^\/(zones|accounts)(\/[^/]+)?$/.test(path)) {
    return new ApiError(403, { code: 9109, message: 'Invalid access token' });
  }
  return new ApiError(401, AUTHENTICATION_ERROR);
}

/** Sets `token`. Verification skips the status, the validity period and the IP filter. */
export const authenticateToken = createMiddleware<ProviderEnv>(async (context, next) => {
  const secret = getBearerSecret(context);
  if (!TOKEN_PATTERN.test(secret) || GLOBAL_API_KEY_PATTERN.test(secret)) {
    throw new ApiError(400, {
      code: 6003,
      message: 'Invalid request headers',
      error_chain: [{ code: 6111, message: 'Invalid format for Authorization header' }],
    });
  }
  const path = getApiPath(context);
  const isVerification = isVerificationPath(path);
  const token = findRequestToken(context);
  if (!token || (!isVerification && !isUsable(token))) {
    throw createInvalidTokenError(path);
  }
  if (!isVerification && token.allowedIpRanges) {
    const message = `Cannot use the access token from location: ${REPORTED_CLIENT_ADDRESS}`;
    throw new ApiError(403, { code: 9109, message });
  }
  context.set('token', token);
  await next();
});
