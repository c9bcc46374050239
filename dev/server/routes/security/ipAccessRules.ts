import { z } from 'zod';

import { createRouteApp } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { sendPage } from '../../http/pagination';
import { parseBody, parseQuery } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import { hasPlan } from '../../state/zones';
import { createIpAccessRule, IP_ACCESS_MODES, ipAccessRules } from './ipAccessRuleFixtures';

const RULES_PATH = '/zones/:zoneId/firewall/access_rules/rules';
const RULE_PATH = `${RULES_PATH}/:ruleId`;

const RULE_NOT_FOUND = { code: 10001, message: 'firewallaccessrules.api.not_found' };
const DUPLICATE_RULE = { code: 10009, message: 'firewallaccessrules.api.duplicate_of_existing' };
const COUNTRY_BLOCK_RESTRICTED = {
  code: 10016,
  message: 'Zone is not entitled to block countries',
};

const modeSchema = z.enum(IP_ACCESS_MODES);
const ipRangeSchema = z.union(
  [z.cidrv4().regex(/\/(16|24)$/), z.cidrv6().regex(/\/(32|48|64)$/)],
  'Only IPv4 /16 and /24, and IPv6 /32, /48 and /64 ranges are supported',
);
const createSchema = z.object({
  mode: modeSchema,
  notes: z.string().default(''),
  configuration: z.discriminatedUnion('target', [
    z.object({ target: z.literal('ip'), value: z.ipv4() }),
    z.object({ target: z.literal('ip6'), value: z.ipv6() }),
    z.object({ target: z.literal('ip_range'), value: ipRangeSchema }),
    z.object({ target: z.literal('asn'), value: z.string().regex(/^AS\d+$/) }),
    z.object({ target: z.literal('country'), value: z.string().regex(/^[A-Z][A-Z\d]$/) }),
  ]),
});
const updateSchema = z.object({ mode: modeSchema, notes: z.string() }).partial();
const filterSchema = z.object({ mode: modeSchema, 'configuration.value': z.string() }).partial();

const requireRead = requirePermission('Firewall Services Read');
const requireWrite = requirePermission('Firewall Services Write');

export const ipAccessRuleRoutes = createRouteApp();

ipAccessRuleRoutes.get(RULES_PATH, requireRead, context => {
  const { state, zone } = context.var;
  const { mode, 'configuration.value': value } = parseQuery(context, filterSchema);
  const matchingRules = ipAccessRules
    .get(state, zone.id)
    .filter(rule => mode === undefined || rule.mode === mode)
    .filter(rule => value === undefined || rule.configuration.value === value);
  return sendPage(context, matchingRules, { hasTotalPages: false });
});

ipAccessRuleRoutes.post(RULES_PATH, requireWrite, async context => {
  const { state, zone } = context.var;
  const fields = await parseBody(context, createSchema);
  const { target, value } = fields.configuration;
  if (target === 'country' && fields.mode === 'block' && !hasPlan(zone, 'enterprise')) {
    throw new ApiError(403, COUNTRY_BLOCK_RESTRICTED);
  }
  const rules = ipAccessRules.get(state, zone.id);
  if (rules.some(({ configuration }) => configuration.value === value)) {
    throw new ApiError(400, DUPLICATE_RULE);
  }
  const rule = createIpAccessRule(generateId(state), fields);
  rules.unshift(rule);
  return sendResult(context, rule);
});

ipAccessRuleRoutes.patch(RULE_PATH, requireWrite, async context => {
  const { state, zone } = context.var;
  const fields = await parseBody(context, updateSchema);
  const rules = ipAccessRules.get(state, zone.id);
  const rule = requireItem(rules, context.req.param('ruleId'), RULE_NOT_FOUND);
  Object.assign(rule, fields, { modified_on: getTimestamp() });
  return sendResult(context, rule);
});

ipAccessRuleRoutes.delete(RULE_PATH, requireWrite, context => {
  const { state, zone } = context.var;
  const rules = ipAccessRules.get(state, zone.id);
  const rule = requireItem(rules, context.req.param('ruleId'), RULE_NOT_FOUND);
  removeListItem(rules, rule);
  return sendResult(context, { id: rule.id });
});
