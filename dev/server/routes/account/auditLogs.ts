import { z } from 'zod';

import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { getCursorPage } from '../../http/pagination';
import { parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { zones } from '../../state/zones';

const ACTORS = {
  admin: { type: 'user', context: 'dash', email: 'admin@example.com', ip_address: '192.0.2.14' },
  ops: { type: 'user', context: 'dash', email: 'ops@example.com', ip_address: '192.0.2.31' },
  contractor: {
    type: 'user',
    context: 'api_token',
    email: 'contractor@example.net',
    token_name: 'Migration script',
    ip_address: '198.51.100.77',
  },
  pipeline: {
    type: 'account',
    context: 'api_token',
    token_name: 'Deploy pipeline',
    ip_address: '203.0.113.9',
  },
  system: { type: 'system' },
};

type Fixture = [
  hoursAgo: number,
  actor: keyof typeof ACTORS,
  type: string,
  description: string,
  product: string,
];

const FIXTURES: Fixture[] = [
  [0.4, 'pipeline', 'delete', 'Purge Cached Content', 'cache'],
  [1.7, 'ops', 'create', 'Create DNS Record', 'dns_records'],
  [5.2, 'contractor', 'delete', 'Delete DNS Record', 'dns_records'],
  [26.5, 'admin', 'create', 'Add Member', 'members'],
  [28.1, 'ops', 'update', 'Edit Zone Setting', 'zone_settings'],
  [75.8, 'system', 'create', 'Deploy SSL Certificate', 'certificates'],
  [120.3, 'pipeline', 'update', 'Upload Worker Module', 'workers'],
  [300.6, 'admin', 'update', 'Roll API Token', 'tokens'],
  [1000, 'admin', 'create', 'Create Tunnel', 'tunnels'],
];
const ZONE_PRODUCTS = ['cache', 'dns_records', 'zone_settings', 'certificates'];

/** Keyed by account id, newest first. */
export const auditEvents = defineCollection((accountId, state) => {
  const [zone] = zones.get(state, accountId);
  return (zone ? FIXTURES : []).map(([hoursAgo, actor, type, description, product], index) => ({
    id: deriveId('auditEvent', index),
    account: { id: accountId },
    action: {
      type,
      description,
      result: actor === 'contractor' ? 'failure' : 'success',
      time: getTimestamp({ hours: -hoursAgo }),
    },
    actor: ACTORS[actor],
    resource: { id: deriveId('auditResource', index), product, request: {} },
    raw: { cf_ray_id: deriveId('auditRay', index).slice(0, 16) },
    zone: ZONE_PRODUCTS.includes(product) ? { id: zone?.id, name: zone?.name } : undefined,
  }));
});

const boundSchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]).transform(Date.parse);
const filterSchema = z.object({
  since: boundSchema,
  before: boundSchema,
  direction: z.enum(['asc', 'desc']).default('desc'),
});

export const auditLogRoutes = createRouteApp();

auditLogRoutes.get(
  '/accounts/:accountId/logs/audit',
  requirePermission('Audit Logs Read', 'Account Settings Read'),
  context => {
    const { since, before, direction } = parseQuery(context, filterSchema);
    const events = auditEvents
      .get(context.var.state, context.var.account.id)
      .filter(({ action }) => Date.parse(action.time) >= since && Date.parse(action.time) < before);
    const { items, resultInfo } = getCursorPage(
      context,
      direction === 'asc' ? events.reverse() : events,
      { pageSizeParameter: 'limit', defaultPageSize: 100, maxPageSize: 1000 },
    );
    return sendResult(context, items, {
      resultInfo: { count: String(resultInfo.count), cursor: resultInfo.cursor },
    });
  },
);
