import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, requireItem } from '../../http/errors';
import { parseBody } from '../../http/validation';
import { requirePermission } from '../../middleware/authorization';
import { generateId } from '../../state/ids';
import { removeListItem } from '../../state/removeListItem';
import { getTimestamp } from '../../state/timestamps';
import { pageRules, type PageRule } from './pageRuleFixtures';

const RULES_PATH = '/zones/:zoneId/pagerules';
const RULE_PATH = `${RULES_PATH}/:ruleId`;
const VALIDATION_ERROR_CODE = 1004;

const ruleSchema = z.strictObject({
  targets: z
    .array(
      z.object({
        target: z.literal('url'),
        constraint: z.object({ operator: z.literal('matches'), value: z.string().regex(/^\S+$/) }),
      }),
    )
    .length(1),
  actions: z
    .array(z.object({ id: z.string(), value: z.unknown().optional() }))
    .min(1)
    .refine(
      actions => actions.length === 1 || actions.every(({ id }) => id !== 'forwarding_url'),
      'forwarding_url cannot be combined with other settings',
    ),
  priority: z.int().min(1).optional(),
  status: z.enum(['active', 'disabled']).optional(),
});

const requireRead = requirePermission('Page Rules Read');
const requireWrite = requirePermission('Page Rules Write');

function getRules({ var: { state, zone } }: ProviderContext): PageRule[] {
  return pageRules.get(state, zone.id);
}

function requireRule(context: ProviderContext): PageRule {
  return requireItem(getRules(context), context.req.param('ruleId') ?? '');
}

// Priorities have no gaps, so a rule's priority follows from its index.
function addPriority(context: ProviderContext, rule: PageRule): object {
  return { ...rule, priority: getRules(context).indexOf(rule) + 1 };
}

function validateTargets(context: ProviderContext, { id, targets }: PageRule): void {
  const urlPattern = targets[0]?.constraint.value ?? '';
  const isDuplicate = getRules(context).some(
    rule => rule.id !== id && rule.targets[0]?.constraint.value === urlPattern,
  );
  if (isDuplicate || !urlPattern.includes(context.var.zone.name)) {
    throw new ApiError(400, {
      code: VALIDATION_ERROR_CODE,
      message: isDuplicate
        ? 'Your zone already has an existing page rule with that URL'
        : 'Your URL should reference the domain of the zone',
      source: { pointer: '/targets' },
    });
  }
}

export const pageRuleRoutes = createRouteApp();

pageRuleRoutes.use(`${RULES_PATH}/*`, async (context, next) => {
  if (context.var.token.owner === 'account') {
    throw new ApiError(400, {
      code: 1011,
      message: 'Page Rules endpoint does not support account owned tokens.',
    });
  }
  await next();
});

pageRuleRoutes.get(RULES_PATH, requireRead, context =>
  sendResult(
    context,
    getRules(context)
      .map(rule => addPriority(context, rule))
      .reverse(),
  ),
);

pageRuleRoutes.post(RULES_PATH, requireWrite, async context => {
  const {
    priority = 1,
    status = 'disabled',
    ...fields
  } = await parseBody(context, ruleSchema, VALIDATION_ERROR_CODE);
  const rules = getRules(context);
  if (rules.length >= context.var.zone.meta.page_rule_quota) {
    throw new ApiError(400, { code: 1008, message: 'Page Rule limit has been met' });
  }
  const timestamp = getTimestamp();
  const rule = {
    id: generateId(context.var.state),
    ...fields,
    status,
    created_on: timestamp,
    modified_on: timestamp,
  };
  validateTargets(context, rule);
  rules.splice(priority - 1, 0, rule);
  return sendResult(context, addPriority(context, rule));
});

pageRuleRoutes.patch(RULE_PATH, requireWrite, async context => {
  const { priority, ...fields } = await parseBody(
    context,
    ruleSchema.partial(),
    VALIDATION_ERROR_CODE,
  );
  const rules = getRules(context);
  const rule = requireRule(context);
  validateTargets(context, { ...rule, ...fields });
  Object.assign(rule, fields, { modified_on: getTimestamp() });
  if (priority !== undefined) {
    removeListItem(rules, rule);
    rules.splice(priority - 1, 0, rule);
  }
  return sendResult(context, addPriority(context, rule));
});

pageRuleRoutes.delete(RULE_PATH, requireWrite, context => {
  const rules = getRules(context);
  const rule = requireRule(context);
  removeListItem(rules, rule);
  return sendResult(context, { id: rule.id });
});
