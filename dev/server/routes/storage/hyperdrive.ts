import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { defineAccountList, getAccountItems } from '../../state/accountList';
import { deriveId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';

const CONFIGS_PATH = '/accounts/:accountId/hyperdrive/configs';
const CONFIG_PATH = `${CONFIGS_PATH}/:configId`;

const CONFIG_NOT_FOUND = { code: 2006, message: 'Hyperdrive config not found' };

interface HyperdriveResource {
  id: string;
  name: string;
  origin: object;
  caching: object;
  origin_connection_limit?: number;
  created_on: string;
  restarted_on?: string;
}

const originSchema = z
  .strictObject({
    scheme: z.enum(['postgres', 'postgresql', 'mysql']),
    database: z.string().min(1),
    user: z.string().min(1),
    password: z.string().min(1).max(2048),
    host: z.string().min(1),
    port: z.int().min(1).max(65_535),
  })
  .partial()
  .refine(
    ({ host, port }) => (host === undefined) === (port === undefined),
    'host and port must be sent together',
  );
const patchSchema = z
  .strictObject({
    name: z.string().min(1),
    origin: originSchema,
    caching: z.looseObject({
      disabled: z.boolean().default(false),
      max_age: z.int().min(1).max(3600).optional(),
      stale_while_revalidate: z.int().min(0).optional(),
    }),
    origin_connection_limit: z.int().min(5).max(100, 'The connection limit of this account is 100'),
  })
  .partial();

export const storedHyperdriveConfigs = defineAccountList((accountId): HyperdriveResource[] =>
  [
    {
      name: 'accounting',
      origin: {
        scheme: 'postgres',
        host: 'db.example.com',
        port: 5432,
        database: 'ledger',
        user: 'worker_app',
      },
      caching: { disabled: false, max_age: 120, stale_while_revalidate: 30 },
      origin_connection_limit: 40,
    },
    {
      name: 'inventory',
      origin: {
        scheme: 'mysql',
        service_id: deriveId('vpcService'),
        database: 'stock',
        user: 'stock_reader',
      },
      caching: { disabled: true },
    },
    {
      name: 'reporting',
      origin: {
        scheme: 'postgresql',
        host: 'reports.example.com',
        access_client_id: `${deriveId('accessClient')}.access`,
        database: 'reports',
        user: 'reporting',
      },
      caching: { disabled: false },
    },
  ].map((fields, index) => ({
    id: deriveId('hyperdrive', accountId, index),
    created_on: getTimestamp({ days: -150 + index * 40 }),
    ...fields,
  })),
);

const requireRead = requirePermission('Hyperdrive Read');
const requireWrite = requirePermission('Hyperdrive Write');

function requireConfig(context: ProviderContext): HyperdriveResource {
  return requireItem(
    getAccountItems(context, storedHyperdriveConfigs),
    context.req.param('configId') ?? '',
    CONFIG_NOT_FOUND,
  );
}

export const hyperdriveRoutes = createRouteApp();

hyperdriveRoutes.get(CONFIGS_PATH, requireRead, context =>
  sendPage(context, getAccountItems(context, storedHyperdriveConfigs), {
    maxPageSize: 100,
    hasTotalPages: false,
  }),
);

hyperdriveRoutes.get(CONFIG_PATH, requireRead, context =>
  sendResult(context, requireConfig(context)),
);

hyperdriveRoutes.patch(CONFIG_PATH, requireWrite, async context => {
  const config = requireConfig(context);
  const fields = await parseBody(context, patchSchema);
  const { password, ...readableOrigin } = fields.origin ?? {};
  return sendResult(
    context,
    Object.assign(config, { ...fields, origin: { ...config.origin, ...readableOrigin } }),
  );
});

hyperdriveRoutes.delete(CONFIG_PATH, requireWrite, context => {
  removeListItem(getAccountItems(context, storedHyperdriveConfigs), requireConfig(context));
  return sendResult(context, null);
});

hyperdriveRoutes.post(`${CONFIG_PATH}/restart`, requireWrite, context =>
  sendResult(context, Object.assign(requireConfig(context), { restarted_on: getTimestamp() })),
);
