import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { deriveId, generateId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { removeListItem } from '../../state/removeListItem';
import { getZone } from '../../state/zones';
import { storedWorkers } from './workerFixtures';

const ROUTES_PATH = '/zones/:zoneId/workers/routes';
const ROUTE_PATH = `${ROUTES_PATH}/:routeId`;

const DUPLICATE_PATTERN = { code: 10020, message: 'A route with the same pattern already exists.' };
const PATTERN_OUTSIDE_ZONE = { code: 10022, message: 'Route pattern must include the zone name.' };
const SCRIPT_NOT_FOUND = {
  code: 10019,
  message: 'Cannot configure a route for a script which does not exist.',
};

const routeSchema = z.looseObject({
  pattern: z.string().regex(/^(https?:\/\/)?\*?[^*?\s]+\*?$/, 'Invalid route pattern'),
  script: z.string().optional(),
});

type RouteFields = z.infer<typeof routeSchema>;

/** Keyed by zone id. */
export const zoneWorkerRoutes = defineCollection(
  (zoneId, state): (RouteFields & { id: string })[] => {
    const { name, status } = getZone(state, zoneId);
    const fixtures = [
      { pattern: `${name}/api/*`, script: 'booking-api' },
      { pattern: `${name}/api/health` },
      { pattern: `assets.${name}/images/*`, script: 'image-resizer' },
      { pattern: `blog.${name}/*`, script: 'legacy-redirects' },
    ];
    return status === 'active'
      ? fixtures.map((fields, index) => ({ id: deriveId('workerRoute', zoneId, index), ...fields }))
      : [];
  },
);

const requireRead = requirePermission('Workers Routes Read');
const requireWrite = requirePermission('Workers Routes Write');

function getRoutes(context: ProviderContext): (RouteFields & { id: string })[] {
  return zoneWorkerRoutes.get(context.var.state, context.var.zone.id);
}

async function parseRoute(context: ProviderContext): Promise<RouteFields> {
  const { state, zone } = context.var;
  const fields = await parseBody(context, routeSchema);
  if (!fields.pattern.includes(zone.name)) {
    throw new ApiError(400, PATTERN_OUTSIDE_ZONE);
  }
  if (
    getRoutes(context).some(
      ({ id, pattern }) => pattern === fields.pattern && id !== context.req.param('routeId'),
    )
  ) {
    throw new ApiError(409, DUPLICATE_PATTERN);
  }
  if (
    fields.script !== undefined &&
    !storedWorkers.get(state, zone.account.id).some(({ worker }) => worker.name === fields.script)
  ) {
    throw new ApiError(400, SCRIPT_NOT_FOUND);
  }
  return fields;
}

export const zoneWorkerRouteRoutes = createRouteApp();

zoneWorkerRouteRoutes.get(ROUTES_PATH, requireRead, context =>
  sendResult(context, getRoutes(context)),
);

zoneWorkerRouteRoutes.get(ROUTE_PATH, requireRead, context =>
  sendResult(context, requireItem(getRoutes(context), context.req.param('routeId'))),
);

zoneWorkerRouteRoutes.post(ROUTES_PATH, requireWrite, async context => {
  const route = { ...(await parseRoute(context)), id: generateId(context.var.state) };
  getRoutes(context).push(route);
  return sendResult(context, route);
});

zoneWorkerRouteRoutes.put(ROUTE_PATH, requireWrite, async context => {
  const fields = await parseRoute(context);
  const routes = getRoutes(context);
  const previousRoute = requireItem(routes, context.req.param('routeId'));
  const route = { ...fields, id: previousRoute.id };
  routes[routes.indexOf(previousRoute)] = route;
  return sendResult(context, route);
});

zoneWorkerRouteRoutes.delete(ROUTE_PATH, requireWrite, context => {
  const route = requireItem(getRoutes(context), context.req.param('routeId'));
  removeListItem(getRoutes(context), route);
  return sendResult(context, { id: route.id });
});
