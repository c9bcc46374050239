import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { generateUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { createTimestamps } from './accessFixtures';
import { gatewayRules, type GatewayRule } from './gatewayRuleFixtures';
import { requireZeroTrust } from './requireZeroTrust';

const RULES_PATH = '/accounts/:accountId/gateway/rules';
const RULE_PATH = `${RULES_PATH}/:ruleId`;

const patchSchema = z
  .strictObject({
    name: z.string().min(1),
    description: z.string(),
    enabled: z.boolean(),
    precedence: z.int(),
  })
  .partial();
const ruleSchema = z.looseObject({
  name: z.string().min(1),
  action: z.string().min(1),
  enabled: z.boolean().default(false),
  filters: z.array(z.enum(['http', 'dns', 'l4', 'egress', 'dns_resolver'])).default(['dns']),
  traffic: z.string().default(''),
  precedence: z.int().optional(),
});

const requireRead = requireZeroTrust('Zero Trust Read');
const requireWrite = requireZeroTrust('Zero Trust Write');

function requireEditableRule(context: ProviderContext): GatewayRule {
  const rule = gatewayRules.require(context);
  if (rule.read_only) {
    throw new ApiError(400, { code: 2060, message: 'A shared rule cannot be modified' });
  }
  return rule;
}

/** A rule without `precedence` goes last. Two rules cannot share one. */
function resolvePrecedence(
  context: ProviderContext,
  precedence: number | undefined,
  ruleId?: string,
): number {
  const usedPrecedences = gatewayRules
    .list(context)
    .filter(({ id }) => id !== ruleId)
    .map(rule => rule.precedence);
  if (precedence !== undefined && usedPrecedences.includes(precedence)) {
    throw new ApiError(409, { code: 2011, message: 'A rule with this precedence already exists' });
  }
  return precedence ?? Math.max(0, ...usedPrecedences) + 1000;
}

export const gatewayRuleRoutes = createRouteApp();

gatewayRuleRoutes.get(RULES_PATH, requireRead, context =>
  sendResult(context, gatewayRules.list(context)),
);

gatewayRuleRoutes.get(RULE_PATH, requireRead, context =>
  sendResult(context, gatewayRules.require(context)),
);

gatewayRuleRoutes.post(RULES_PATH, requireWrite, async context => {
  const fields = await parseBody(context, ruleSchema);
  const precedence = resolvePrecedence(context, fields.precedence);
  const rule = { ...fields, ...createTimestamps(generateUuid(context.var.state)), precedence };
  gatewayRules.list(context).push(rule);
  return sendResult(context, rule);
});

gatewayRuleRoutes.put(RULE_PATH, requireWrite, async context => {
  const fields = await parseBody(context, ruleSchema);
  const { id, created_at } = requireEditableRule(context);
  const precedence = resolvePrecedence(context, fields.precedence, id);
  return sendResult(
    context,
    gatewayRules.replace(context, { ...fields, ...createTimestamps(id), created_at, precedence }),
  );
});

gatewayRuleRoutes.patch(RULE_PATH, requireWrite, async context => {
  const fields = await parseBody(context, patchSchema);
  const rule = requireEditableRule(context);
  const precedence = resolvePrecedence(context, fields.precedence ?? rule.precedence, rule.id);
  return sendResult(
    context,
    Object.assign(rule, fields, { precedence, updated_at: getTimestamp() }),
  );
});

gatewayRuleRoutes.delete(RULE_PATH, requireWrite, context => {
  requireEditableRule(context);
  gatewayRules.remove(context);
  return sendResult(context, {});
});
