import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { createDnsRecord } from '../dns/dnsRecord';
import { dnsRecords } from '../dns/dnsRecordFixtures';
import {
  catchAllRules,
  emailDestinations,
  emailRoutingSettings,
  emailRules,
  emailRuleSchema,
  type StoredEmailRule,
} from './emailRoutingFixtures';

const ROUTING_PATH = '/zones/:zoneId/email/routing';
const RULES_PATH = `${ROUTING_PATH}/rules`;
const RULE_PATH = `${RULES_PATH}/:ruleId`;
const DESTINATIONS_PATH = '/accounts/:accountId/email/routing/addresses';
const PAGE_LIMITS = { minPageSize: 5, maxPageSize: 50 };
const MAIL_SERVER = 'route1.mx.provider.example';

function listRules({ var: { state, zone } }: ProviderContext): StoredEmailRule[] {
  return emailRules.get(state, zone.id);
}

function getCatchAll({ var: { state, zone } }: ProviderContext): StoredEmailRule {
  return catchAllRules.get(state, zone.id);
}

function requireRule(context: ProviderContext): StoredEmailRule {
  return requireItem(listRules(context), context.req.param('ruleId') ?? '');
}

async function parseRule(context: ProviderContext, id: string): Promise<StoredEmailRule> {
  const fields = await parseBody(context, emailRuleSchema);
  const [action] = fields.actions;
  const isVerified = emailDestinations
    .get(context.var.state, context.var.zone.account.id)
    .some(({ email, verified }) => verified !== null && email === action?.value?.[0]);
  if (action?.type === 'forward' && !isVerified) {
    throw new ApiError(400, {
      code: 2054,
      message: 'Destination address is not verified',
      source: { pointer: '/actions/0/value' },
    });
  }
  return { ...fields, id };
}

const requireRead = requirePermission('Email Routing Rules Read');
const requireWrite = requirePermission('Email Routing Rules Write');

export const emailRoutingRoutes = createRouteApp();

emailRoutingRoutes.get(ROUTING_PATH, requirePermission('Zone Settings Read'), context =>
  sendResult(context, emailRoutingSettings.get(context.var.state, context.var.zone.id)),
);

emailRoutingRoutes.post(
  `${ROUTING_PATH}/dns`,
  requirePermission('Zone Settings Write'),
  context => {
    const { state, zone } = context.var;
    const lockedRecords = [
      { type: 'MX', name: zone.name, content: MAIL_SERVER, priority: 10 },
      { type: 'TXT', name: zone.name, content: `"v=spf1 include:${MAIL_SERVER} ~all"` },
    ].map(input => ({
      ...createDnsRecord(generateId(state), zone.name, input),
      meta: { read_only: true, email_routing: true },
    }));
    dnsRecords.set(state, zone.id, [
      ...dnsRecords.get(state, zone.id).filter(({ meta }) => !meta.email_routing),
      ...lockedRecords,
    ]);
    return sendResult(
      context,
      Object.assign(emailRoutingSettings.get(state, zone.id), { enabled: true, status: 'ready' }),
    );
  },
);

emailRoutingRoutes.get(RULES_PATH, requireRead, context =>
  sendPage(context, [...listRules(context), getCatchAll(context)], PAGE_LIMITS),
);

emailRoutingRoutes.post(RULES_PATH, requireWrite, async context => {
  const rule = await parseRule(context, generateId(context.var.state));
  listRules(context).push(rule);
  return sendResult(context, rule);
});

emailRoutingRoutes.get(`${RULES_PATH}/catch_all`, requireRead, context =>
  sendResult(context, getCatchAll(context)),
);

emailRoutingRoutes.put(`${RULES_PATH}/catch_all`, requireWrite, async context => {
  const rule = await parseRule(context, getCatchAll(context).id);
  catchAllRules.set(context.var.state, context.var.zone.id, rule);
  return sendResult(context, rule);
});

emailRoutingRoutes.get(RULE_PATH, requireRead, context =>
  sendResult(context, requireRule(context)),
);

emailRoutingRoutes.put(RULE_PATH, requireWrite, async context => {
  const rule = await parseRule(context, requireRule(context).id);
  const rules = listRules(context);
  rules[rules.indexOf(requireRule(context))] = rule;
  return sendResult(context, rule);
});

emailRoutingRoutes.delete(RULE_PATH, requireWrite, context => {
  const rules = listRules(context);
  return sendResult(context, rules.splice(rules.indexOf(requireRule(context)), 1)[0]);
});

emailRoutingRoutes.get(
  DESTINATIONS_PATH,
  requirePermission('Email Routing Addresses Read'),
  context => {
    const isVerified = context.req.query('verified') !== 'false';
    return sendPage(
      context,
      emailDestinations.list(context).filter(({ verified }) => (verified !== null) === isVerified),
      PAGE_LIMITS,
    );
  },
);

emailRoutingRoutes.post(
  DESTINATIONS_PATH,
  requirePermission('Email Routing Addresses Write'),
  async context => {
    const { email } = await parseBody(context, z.object({ email: z.email().max(90) }));
    const destinations = emailDestinations.list(context);
    if (destinations.some(existing => existing.email === email)) {
      throw new ApiError(400, { code: 2025, message: 'Destination address already exists' });
    }
    const destination = {
      id: generateId(context.var.state),
      email,
      created: getTimestamp(),
      verified: null,
    };
    destinations.push(destination);
    return sendResult(context, destination);
  },
);
