import { z } from 'zod';

import { FAULT_TYPES } from '../faultTypes';
import { createRouteApp, type RouteApp } from '../http/context';
import { ApiError, INVALID_IDENTIFIER } from '../http/errors';
import { parseBody } from '../http/validation';
import { isWriteRequest } from '../writeRequests';
import type { ProviderControls } from '../providerControls';
import { ZONE_STATUSES } from '../state/zoneFixtures';
import { findZone } from '../state/zones';

const faultSchema = z.object({
  type: z.enum(FAULT_TYPES),
  method: z.string().optional(),
  pathPattern: z.string().optional(),
  count: z.int().positive().optional(),
  retryAfterSeconds: z.int().nonnegative().optional(),
});
const latencySchema = z.object({ latencyMs: z.number().nonnegative() });
const zoneStatusSchema = z.object({ status: z.enum(ZONE_STATUSES) });

/** Exposes `controls` over HTTP, for the dev panel. */
export function createControlRoutes(controls: ProviderControls): RouteApp {
  const routes = createRouteApp();

  routes.get('/requests', context => context.json(controls.requests));

  routes.get('/writes', context => context.json(controls.requests.filter(isWriteRequest)));

  routes.post('/faults', async context => {
    controls.injectFault(await parseBody(context, faultSchema));
    return context.body(null, 204);
  });

  routes.delete('/faults', context => {
    controls.clearFaults();
    return context.body(null, 204);
  });

  routes.put('/latency', async context => {
    const { latencyMs } = await parseBody(context, latencySchema);
    controls.setLatency(latencyMs);
    return context.body(null, 204);
  });

  routes.post('/reset', context => {
    controls.reset();
    return context.body(null, 204);
  });

  routes.put('/zones/:zoneId', async context => {
    const { status } = await parseBody(context, zoneStatusSchema);
    const zone = findZone(controls.state, context.req.param('zoneId'));
    if (!zone) {
      throw new ApiError(404, INVALID_IDENTIFIER);
    }
    zone.status = status;
    return context.body(null, 204);
  });

  return routes;
}
