import { z } from 'zod';

import { createRouteApp, type ProviderContext } from '../../http/context';
import { sendResult } from '../../http/envelope';
import { ApiError, AUTHENTICATION_ERROR, requireItem } from '../../http/errors';
import { parseBody, parseValue } from '../../http/validation';
import { generateId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';
import { hasPermission } from '../../state/tokens';
import { PHASES, type Phase } from './phases';
import { createRule, createRuleset, rulesets, type Rule, type Ruleset } from './rulesetFixtures';
import { ruleSchema, validateRule, validateRuleList } from './ruleValidation';

const RULESETS_PATH = '/zones/:zoneId/rulesets';
const RULES_PATH = `${RULESETS_PATH}/:rulesetId/rules`;
const RULE_PATH = `${RULES_PATH}/:ruleId`;

const RULE_NOT_FOUND = { code: 10002, message: 'could not find the rule' };

const phaseSchema = z.enum(Object.keys(PHASES) as Phase[]);
const rulesetSchema = z.object({
  name: z.string().min(1),
  kind: z.literal('zone'),
  phase: phaseSchema,
  rules: z.array(ruleSchema).default([]),
});
const positionSchema = z.union([
  z.strictObject({ before: z.string() }),
  z.strictObject({ after: z.string() }),
  z.strictObject({ index: z.int().min(1) }),
]);
const positionedBodySchema = z.looseObject({ position: positionSchema.optional() });

function assertPhaseAccess(context: ProviderContext, phase: Phase, level: 'Read' | 'Write'): void {
  if (!hasPermission(context.var.token, `${PHASES[phase].permissionGroup} ${level}`)) {
    throw new ApiError(403, AUTHENTICATION_ERROR);
  }
}

function getZoneRulesets({ var: { state, zone } }: ProviderContext): Ruleset[] {
  return rulesets.get(state, zone.id);
}

function requireWritableRuleset(context: ProviderContext): Ruleset {
  const ruleset = requireItem(getZoneRulesets(context), context.req.param('rulesetId') ?? '');
  assertPhaseAccess(context, ruleset.phase, 'Write');
  return ruleset;
}

function resolveIndex(rules: Rule[], position: z.infer<typeof positionSchema>): number {
  if ('index' in position) {
    return position.index - 1;
  }
  const findIndex = (id: string): number => rules.indexOf(requireItem(rules, id, RULE_NOT_FOUND));
  if ('before' in position) {
    return position.before === '' ? 0 : findIndex(position.before);
  }
  return position.after === '' ? rules.length : findIndex(position.after) + 1;
}

function insertRule(rules: Rule[], rule: Rule, position: z.infer<typeof positionSchema>): Rule[] {
  const index = resolveIndex(rules, position);
  return [...rules.slice(0, index), rule, ...rules.slice(index)];
}

// An empty ruleset has no `rules` property.
function sendRuleset(context: ProviderContext, { rules, ...ruleset }: Ruleset): Response {
  return sendResult(context, rules.length > 0 ? { ...ruleset, rules } : ruleset);
}

/** Stores `rules` as the next version of `ruleset`, unless the request is a dry run. */
function commitRules(context: ProviderContext, ruleset: Ruleset, rules: Rule[]): Response {
  const { state, zone } = context.var;
  validateRuleList(zone, ruleset.phase, rules);
  if (context.req.query('dry_run') === 'true') {
    return sendResult(context, null);
  }
  const version = String(Number(ruleset.version) + 1);
  const updatedRuleset = { ...ruleset, rules, version, last_updated: getTimestamp() };
  const otherRulesets = getZoneRulesets(context).filter(({ id }) => id !== ruleset.id);
  rulesets.set(state, zone.id, [...otherRulesets, updatedRuleset]);
  return sendRuleset(context, updatedRuleset);
}

export const rulesetRoutes = createRouteApp();

rulesetRoutes.get(`${RULESETS_PATH}/phases/:phase/entrypoint`, context => {
  const phase = parseValue(context.req.param('phase'), phaseSchema);
  assertPhaseAccess(context, phase, 'Read');
  const ruleset = getZoneRulesets(context).find(candidate => candidate.phase === phase);
  if (!ruleset) {
    throw new ApiError(404, {
      code: 10003,
      message: `could not find entrypoint ruleset in the ${phase} phase`,
    });
  }
  return sendRuleset(context, ruleset);
});

rulesetRoutes.post(RULESETS_PATH, async context => {
  const { state, zone } = context.var;
  const { phase, rules } = await parseBody(context, rulesetSchema);
  assertPhaseAccess(context, phase, 'Write');
  if (getZoneRulesets(context).some(ruleset => ruleset.phase === phase)) {
    throw new ApiError(400, {
      code: 20217,
      message: `exceeded maximum number of zone rulesets for phase ${phase}`,
    });
  }
  rules.forEach(fields => validateRule(zone, phase, fields));
  return commitRules(
    context,
    createRuleset(generateId(state), phase, []),
    rules.map(fields => createRule(generateId(state), fields)),
  );
});

rulesetRoutes.post(RULES_PATH, async context => {
  const { position = { after: '' }, ...body } = await parseBody(context, positionedBodySchema);
  const ruleset = requireWritableRuleset(context);
  const rule = createRule(generateId(context.var.state), parseValue(body, ruleSchema));
  validateRule(context.var.zone, ruleset.phase, rule);
  return commitRules(context, ruleset, insertRule(ruleset.rules, rule, position));
});

// The body replaces the rule. With `position` alone, it only moves the rule.
rulesetRoutes.patch(RULE_PATH, async context => {
  const { position, ...body } = await parseBody(context, positionedBodySchema);
  const ruleset = requireWritableRuleset(context);
  const storedRule = requireItem(ruleset.rules, context.req.param('ruleId'), RULE_NOT_FOUND);
  let rule = storedRule;
  if (position === undefined || Object.keys(body).length > 0) {
    rule = createRule(storedRule.id, parseValue(body, ruleSchema));
    rule.version = String(Number(storedRule.version) + 1);
    validateRule(context.var.zone, ruleset.phase, rule);
  }
  const otherRules = ruleset.rules.filter(candidate => candidate !== storedRule);
  const currentPosition = { index: ruleset.rules.indexOf(storedRule) + 1 };
  return commitRules(context, ruleset, insertRule(otherRules, rule, position ?? currentPosition));
});

rulesetRoutes.delete(RULE_PATH, context => {
  const ruleset = requireWritableRuleset(context);
  const rule = requireItem(ruleset.rules, context.req.param('ruleId'), RULE_NOT_FOUND);
  return commitRules(
    context,
    ruleset,
    ruleset.rules.filter(candidate => candidate !== rule),
  );
});
