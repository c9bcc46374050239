import type { MiddlewareHandler } from 'hono';

import type { ProviderEnv } from '../http/context';
import { ApiError } from '../http/errors';
import type { PlanId } from '../state/zoneFixtures';
import { hasPlan } from '../state/zones';

/** Answers 403 for a zone below `minimumPlanId`. */
export function requirePlan(minimumPlanId: PlanId): MiddlewareHandler<ProviderEnv> {
  return async (context, next) => {
    if (!hasPlan(context.var.zone, minimumPlanId)) {
      throw new ApiError(403, { code: 1034, message: 'Zone not entitled to this functionality' });
    }
    await next();
  };
}
