import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { parseBody } from '../../http/validation';
import { canAccessZone, hasPermission } from '../../state/tokens';
import { findZone, type Zone } from '../../state/zones';
import { GraphqlError, type DatasetRequest } from './dataset';
import { datasets } from './datasets';
import { parseSelection, selectFields, type Selection } from './selection';

const MAX_ZONE_COUNT = 10;
const MAX_ROW_COUNT = 10_000;
const ANALYTICS_PERMISSION = 'com.cloudflare.api.account.zone.analytics.read';

const bodySchema = z.object({
  query: z.string(),
  variables: z
    .looseObject({ zoneTag: z.string(), zoneTags: z.array(z.string()), limit: z.int().positive() })
    .partial()
    .default({}),
});

function requireZone(context: ProviderContext, zoneId: string): Zone {
  const { state, token } = context.var;
  const zone = findZone(state, zoneId);
  if (!zone || !canAccessZone(token, zone)) {
    throw new GraphqlError(`zones ['${zoneId}'] are not authorized`, 'authz');
  }
  if (!hasPermission(token, 'Analytics Read')) {
    const message = `Actor does not have permission '${ANALYTICS_PERMISSION}' for zone ${zoneId}`;
    throw new GraphqlError(message, 'authz');
  }
  return zone;
}

function resolveDatasets(request: DatasetRequest, selection: Selection): unknown {
  const results = datasets
    .filter(({ name }) => name in selection)
    .map(({ name, resolve }) => [name, resolve(request)] as const);
  return selectFields({ zoneTag: request.zone.id, ...Object.fromEntries(results) }, selection);
}

function resolveZones(
  context: ProviderContext,
  { query, variables }: z.infer<typeof bodySchema>,
): unknown[] {
  const selection = parseSelection(query).viewer?.zones;
  if (!selection) {
    throw new GraphqlError('query must select viewer.zones');
  }
  const zoneIds = variables.zoneTag === undefined ? variables.zoneTags : [variables.zoneTag];
  if (!zoneIds) {
    throw new GraphqlError('variable "zoneTag" or "zoneTags" is required');
  }
  if (zoneIds.length > MAX_ZONE_COUNT) {
    throw new GraphqlError(`too many zones requested, the limit is ${MAX_ZONE_COUNT}`);
  }
  const { state } = context.var;
  const limit = variables.limit ?? Number(/\blimit:\s*(\d+)/.exec(query)?.[1] ?? MAX_ROW_COUNT);
  return zoneIds
    .map(zoneId => requireZone(context, zoneId))
    .map(zone => resolveDatasets({ state, zone, variables, limit }, selection));
}

export const graphqlRoutes = createRouteApp();

graphqlRoutes.post('/graphql', async context => {
  const body = await parseBody(context, bodySchema);
  try {
    return context.json({ data: { viewer: { zones: resolveZones(context, body) } }, errors: null });
  } catch (error) {
    if (!(error instanceof GraphqlError)) {
      throw error;
    }
    const { message, code } = error;
    return context.json({
      data: null,
      errors: [{ message, path: ['viewer', 'zones'], extensions: { code } }],
    });
  }
});
