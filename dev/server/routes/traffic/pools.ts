import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { getTimestamp } from '../../state/timestamps';
import { computePoolHealth, originSchema, pools, type Pool } from './poolFixtures';

const POOLS_PATH = '/accounts/:accountId/load_balancers/pools';
const POOL_PATH = `${POOLS_PATH}/:poolId`;

const updateSchema = z
  .object({
    description: z.string(),
    enabled: z.boolean(),
    minimum_origins: z.int().min(1),
    origins: z.array(originSchema).min(1),
  })
  .partial();

const requireRead = requirePermission('Load Balancing: Monitors and Pools Read');
const requireWrite = requirePermission('Load Balancing: Monitors and Pools Write');

function requirePool(context: ProviderContext): Pool {
  const { state, account } = context.var;
  return requireItem(pools.get(state, account.id), context.req.param('poolId') ?? '');
}

export const poolRoutes = createRouteApp();

poolRoutes.get(POOLS_PATH, requireRead, context =>
  sendPage(context, pools.get(context.var.state, context.var.account.id), { maxPageSize: 1000 }),
);

poolRoutes.get(POOL_PATH, requireRead, context => sendResult(context, requirePool(context)));

poolRoutes.get(`${POOL_PATH}/health`, requireRead, context => {
  const pool = requirePool(context);
  const isChecked = pool.enabled && pool.monitor !== undefined;
  return sendResult(context, {
    pool_id: pool.id,
    pop_health: isChecked ? computePoolHealth(pool) : {},
  });
});

poolRoutes.patch(POOL_PATH, requireWrite, async context => {
  const fields = await parseBody(context, updateSchema);
  return sendResult(
    context,
    Object.assign(requirePool(context), fields, { modified_on: getTimestamp() }),
  );
});
