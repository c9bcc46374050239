import type { MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { ProviderContext, ProviderEnv } from '../http/context';
import {
  ApiError,
  AUTHENTICATION_ERROR,
  INVALID_IDENTIFIER,
  UNAUTHORIZED_RESOURCE,
} from '../http/errors';
import type { PermissionName } from '../permissionNames';
import { getAccount } from '../state/accounts';
import { canAccessAccount, canAccessZone, hasPermission } from '../state/tokens';
import { findZone } from '../state/zones';

function parseIdParameter(context: ProviderContext, name: string): string {
  const id = context.req.param(name) ?? '';
  if (!/^[0-9a-f]{32}$/.test(id)) {
    throw new ApiError(404, INVALID_IDENTIFIER);
  }
  return id;
}

/** Sets `zone` from `:zoneId`. An unknown zone and one outside the token's scope look the same. */
export const resolveZone = createMiddleware<ProviderEnv>(async (context, next) => {
  const { state, token } = context.var;
  const zone = findZone(state, parseIdParameter(context, 'zoneId'));
  if (!zone || !canAccessZone(token, zone)) {
    throw new ApiError(403, UNAUTHORIZED_RESOURCE);
  }
  context.set('zone', zone);
  await next();
});

/** Sets `account` from `:accountId`. */
export const resolveAccount = createMiddleware<ProviderEnv>(async (context, next) => {
  const { state, token } = context.var;
  const accountId = parseIdParameter(context, 'accountId');
  if (!canAccessAccount(token, accountId)) {
    throw new ApiError(403, AUTHENTICATION_ERROR);
  }
  context.set('account', getAccount(state, accountId));
  await next();
});

/** Answers 403 unless the token has at least one of `acceptedPermissions`. */
export function requirePermission(
  ...acceptedPermissions: PermissionName[]
): MiddlewareHandler<ProviderEnv> {
  return async (context, next) => {
    if (!acceptedPermissions.some(name => hasPermission(context.var.token, name))) {
      throw new ApiError(403, AUTHENTICATION_ERROR);
    }
    await next();
  };
}
