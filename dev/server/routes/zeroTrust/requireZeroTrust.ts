import type { MiddlewareHandler } from 'hono';

import { ACCOUNT_IDS } from '../../fixtureIds';
import type { ProviderEnv } from '../../http/context';
import { ACCESS_NOT_ENABLED, ApiError } from '../../http/errors';
import { requirePermission } from '../../middleware/authorization';
import type { PermissionName } from '../../permissionNames';

/** Checks `permission`, then the Zero Trust subscription, which the sandbox account lacks. */
export function requireZeroTrust(permission: PermissionName): MiddlewareHandler<ProviderEnv> {
  return (context, next) =>
    requirePermission(permission)(context, () => {
      if (context.var.account.id === ACCOUNT_IDS.sandbox) {
        throw new ApiError(403, ACCESS_NOT_ENABLED);
      }
      return next();
    });
}
