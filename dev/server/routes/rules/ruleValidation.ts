import { z } from 'zod';

import { ApiError } from '../../http/errors';
import { hasPlan, type Zone } from '../../state/zones';
import { PHASES, type Phase } from './phases';

const STRING_PATTERN = /\br(#*)"[^]*?"\1|"(?:[^"\\]|\\[^])*"/g;
const FIELD_PATTERN = /\b[a-z][a-z_]*(?:\.\w+)+/g;
const KNOWN_FIELD_PATTERN =
  /^(cf\.|ip\.(src|geoip)\b|(raw\.)?http\.(host|cookie|referer|user_agent|x_forwarded_for|request|response)\b)/;
const MAX_PERIODS = { free: 10, pro: 60, business: 600, enterprise: 65_535 };
const MAX_MITIGATION_TIMEOUTS = { free: 10, pro: 3600, business: 86_400, enterprise: 86_400 };
const ACTIONS_WITH_PARAMETERS = ['skip', 'set_cache_settings', 'redirect', 'rewrite', 'route'];

// Strict, so that a read-only field in a request is an error.
export const ruleSchema = z.strictObject({
  action: z.string(),
  expression: z.string().min(1).max(4096),
  description: z.string().optional(),
  enabled: z.boolean().optional(),
  ref: z.string().min(1).optional(),
  action_parameters: z.record(z.string(), z.unknown()).optional(),
  logging: z.object({ enabled: z.boolean() }).optional(),
  exposed_credential_check: z.record(z.string(), z.string()).optional(),
  ratelimit: z
    .looseObject({
      characteristics: z.array(z.string()),
      period: z.int(),
      requests_per_period: z.int().min(1).optional(),
      mitigation_timeout: z.int().optional(),
    })
    .optional(),
});

export type RuleFields = z.infer<typeof ruleSchema>;

function createFieldError(pointer: string, code: number, message: string): ApiError {
  return new ApiError(400, { code, message, source: { pointer } });
}

// Like the provider's message, it quotes the expression.
function createParsingError(expression: string, cause: string): ApiError {
  return createFieldError(
    '/expression',
    20127,
    `Filter parsing error in '${expression}': ${cause}`,
  );
}

/** Checks quotes, brackets, field names and plan limits. It is not the provider's full grammar. */
function validateExpression(zone: Zone, expression: string): void {
  const code = expression.replace(STRING_PATTERN, ' 0 ');
  const countOccurrences = (character: string): number => code.split(character).length - 1;
  const isIncomplete =
    code.includes('"') ||
    countOccurrences('(') !== countOccurrences(')') ||
    countOccurrences('{') !== countOccurrences('}') ||
    /\b(and|or|not|eq|ne|in|contains)\s*(\)|$)/.test(code);
  if (isIncomplete) {
    throw createParsingError(expression, 'unexpected end of input');
  }
  if (code.match(FIELD_PATTERN)?.some(name => !KNOWN_FIELD_PATTERN.test(name))) {
    throw createParsingError(expression, 'unknown identifier');
  }
  if (/\bmatches\b|~/.test(code) && !hasPlan(zone, 'business')) {
    throw createFieldError(
      '/expression',
      20120,
      'not entitled: the use of operator Matches is not allowed, a Business plan is required',
    );
  }
}

function validateRateLimit(zone: Zone, { action, ratelimit }: RuleFields): void {
  if (!ratelimit?.characteristics.includes('cf.colo.id')) {
    throw createFieldError(
      '/ratelimit/characteristics',
      20155,
      'characteristics field is missing cf.colo.id',
    );
  }
  const { period, mitigation_timeout: timeout = 0 } = ratelimit;
  if (period > MAX_PERIODS[zone.plan.legacy_id]) {
    throw createFieldError('/ratelimit/period', 20120, `not entitled to use the period ${period}`);
  }
  const mustThrottle = action.endsWith('challenge') && !hasPlan(zone, 'enterprise');
  if (timeout > (mustThrottle ? 0 : MAX_MITIGATION_TIMEOUTS[zone.plan.legacy_id])) {
    throw createFieldError(
      '/ratelimit/mitigation_timeout',
      20120,
      `not entitled to use the mitigation timeout ${timeout}`,
    );
  }
}

function validateAction(zone: Zone, phase: Phase, rule: RuleFields): void {
  const { action, action_parameters: parameters = {} } = rule;
  if (!PHASES[phase].actions.some(allowedAction => allowedAction === action)) {
    throw createFieldError('/action', 20014, `action ${action} is not allowed in phase ${phase}`);
  }
  const hasParameters = Object.keys(parameters).length > 0;
  if (action !== 'block' && hasParameters !== ACTIONS_WITH_PARAMETERS.includes(action)) {
    throw createFieldError('/action_parameters', 20015, `invalid parameters for action ${action}`);
  }
  if (rule.logging && action !== 'skip') {
    throw createFieldError('/logging', 20018, 'logging is only allowed with the skip action');
  }
  const overridesHost =
    action === 'route' && /"(host_header|sni|host)":/.test(JSON.stringify(parameters));
  if ((action === 'log' || overridesHost) && !hasPlan(zone, 'enterprise')) {
    throw createFieldError('/action', 20120, `not entitled to use this ${action} action`);
  }
}

export function validateRule(zone: Zone, phase: Phase, rule: RuleFields): void {
  validateExpression(zone, rule.expression);
  validateAction(zone, phase, rule);
  if (phase === 'http_ratelimit') {
    validateRateLimit(zone, rule);
  }
}

export function validateRuleList(zone: Zone, phase: Phase, rules: readonly RuleFields[]): void {
  const quota = PHASES[phase].quotas[zone.plan.legacy_id];
  if (rules.length > quota) {
    throw new ApiError(400, {
      code: 50001,
      message: `exceeded the maximum number of rules in the phase ${phase}: ${rules.length} out of ${quota}`,
    });
  }
  if (new Set(rules.map(({ ref }) => ref)).size < rules.length) {
    throw createFieldError('/ref', 20023, 'rules have duplicate reference values');
  }
}
