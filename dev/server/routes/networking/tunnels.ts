import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { deriveId, generateUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { isLive, sendFilteredPage } from './softDeletion';
import { tunnels, type SoftDeletable, type Tunnel } from './tunnelFixtures';

const TUNNELS_PATH = '/accounts/:accountId/cfd_tunnel';
const TUNNEL_PATH = `${TUNNELS_PATH}/:tunnelId`;

const nameSchema = z.object({ name: z.string().min(1) });
const createSchema = nameSchema.extend({
  config_src: z.enum(['local', 'cloudflare']).default('local'),
});
const ingressSchema = z
  .array(
    z.looseObject({
      hostname: z.string().optional(),
      path: z.string().optional(),
      service: z.string().min(1),
    }),
  )
  .min(1)
  .refine(
    rules =>
      rules.findIndex(rule => (rule.hostname || '*') === '*' && !rule.path) === rules.length - 1,
    'The last ingress rule, and no other, must match all URLs',
  );
const configurationSchema = z.object({ config: z.looseObject({ ingress: ingressSchema }) });

const requireRead = requirePermission('Cloudflare Tunnel Read');
const requireWrite = requirePermission('Cloudflare Tunnel Write');

function serializeTunnel({
  connectors,
  configuration,
  ...tunnel
}: Tunnel): SoftDeletable & Record<string, unknown> {
  return { ...tunnel, tun_type: 'cfd_tunnel', connections: [] };
}

function assertNameIsFree(
  context: ProviderContext,
  name: string | undefined,
  tunnelId?: string,
): void {
  if (
    tunnels
      .list(context)
      .some(tunnel => isLive(tunnel) && tunnel.name === name && tunnel.id !== tunnelId)
  ) {
    throw new ApiError(409, { code: 1013, message: 'You already have a tunnel with this name' });
  }
}

function sendConfiguration(context: ProviderContext): Response {
  const { id, config_src: source, configuration } = tunnels.require(context);
  return sendResult(context, { tunnel_id: id, source, ...configuration });
}

export const cloudflaredTunnelRoutes = createRouteApp();

cloudflaredTunnelRoutes.get(TUNNELS_PATH, requireRead, context =>
  sendFilteredPage(context, tunnels.list(context).map(serializeTunnel)),
);

cloudflaredTunnelRoutes.get(TUNNEL_PATH, requireRead, context =>
  sendResult(context, serializeTunnel(tunnels.require(context))),
);

cloudflaredTunnelRoutes.post(TUNNELS_PATH, requireWrite, async context => {
  const fields = await parseBody(context, createSchema);
  assertNameIsFree(context, fields.name);
  const tunnel: Tunnel = {
    id: generateUuid(context.var.state),
    ...fields,
    status: 'inactive',
    created_at: getTimestamp(),
    connectors: [],
    configuration: { version: 0 },
  };
  tunnels.list(context).push(tunnel);
  return sendResult(context, serializeTunnel(tunnel));
});

cloudflaredTunnelRoutes.patch(TUNNEL_PATH, requireWrite, async context => {
  const fields = await parseBody(context, nameSchema.partial());
  const tunnel = tunnels.require(context);
  assertNameIsFree(context, fields.name, tunnel.id);
  return sendResult(context, serializeTunnel(Object.assign(tunnel, fields)));
});

cloudflaredTunnelRoutes.delete(TUNNEL_PATH, requireWrite, context => {
  const tunnel = tunnels.require(context);
  if (tunnel.connectors.length > 0) {
    throw new ApiError(400, {
      code: 1022,
      message: 'Cannot delete tunnel because it has active connections',
    });
  }
  tunnel.deleted_at = getTimestamp();
  return sendResult(context, serializeTunnel(tunnel));
});

cloudflaredTunnelRoutes.get(`${TUNNEL_PATH}/connections`, requireRead, context =>
  sendResult(context, tunnels.require(context).connectors),
);

cloudflaredTunnelRoutes.delete(`${TUNNEL_PATH}/connections`, requireWrite, context => {
  const tunnel = tunnels.require(context);
  const clientId = context.req.query('client_id');
  tunnel.connectors = tunnel.connectors.filter(
    ({ id }) => clientId !== undefined && id !== clientId,
  );
  if (tunnel.connectors.length === 0 && tunnel.status !== 'inactive') {
    Object.assign(tunnel, {
      status: 'down',
      conns_active_at: undefined,
      conns_inactive_at: getTimestamp(),
    });
  }
  return sendResult(context, null);
});

cloudflaredTunnelRoutes.get(`${TUNNEL_PATH}/token`, requireWrite, context => {
  const { id } = tunnels.require(context);
  const credentials = { a: context.var.account.id, t: id, s: deriveId('tunnelSecret', id) };
  return sendResult(context, Buffer.from(JSON.stringify(credentials)).toString('base64'));
});

cloudflaredTunnelRoutes.get(`${TUNNEL_PATH}/configurations`, requireRead, sendConfiguration);

cloudflaredTunnelRoutes.put(`${TUNNEL_PATH}/configurations`, requireWrite, async context => {
  const { config } = await parseBody(context, configurationSchema);
  const tunnel = tunnels.require(context);
  tunnel.configuration = { version: tunnel.configuration.version + 1, config };
  return sendConfiguration(context);
});
