import type { MiddlewareHandler } from 'hono';

import { ACCOUNT_IDS } from '../../fixtureIds';
import type { ProviderEnv } from '../../http/context';
import { ApiError } from '../../http/errors';
import { requirePermission } from '../../middleware/authorization';
import type { PermissionName } from '../../permissionNames';

/** Checks `permission`, then the Zero Trust subscription, which the sandbox account lacks. */
export function requireZeroTrust(permission: PermissionName): MiddlewareHandler<ProviderEnv> {
  return (context, next) =>
    requirePermission(permission)(context, () => {
      if (context.var.account.id === ACCOUNT_IDS.sandbox) {
        throw new ApiError(403, {
          code: 9999,
          message: 'access.api.error.not_enabled: Access is not enabled.',
        });
      }
      return next();
    });
}
