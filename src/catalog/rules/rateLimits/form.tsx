import KeyRound from 'lucide-react-native/icons/key-round';
import { z } from 'zod';

import type { Option } from '../../../components';
import {
  createIntegerTextSchema,
  FormChips,
  FormOptionCards,
  FormTextField,
  type FormStep,
} from '../../../containers';
import { createBuilderDraft } from '../../../core/expression/conditionDraft';
import { createConditionRow } from '../../../core/expression/conditionRow';
import { FIELD_IDS } from '../../../core/expression/predicate';
import type { RuleDefinition } from '../../../core/rules/rule';
import { hasMinimumPlan, type ZonePlan } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import { createNumberOptions } from '../../shared';
import type { FieldPlans } from '../conditions/rowOptions';
import { getMitigationOptions } from '../shared/mitigations';
import type { RuleTemplate } from '../shared/ruleProduct';
import { defineRulesetForm, rulesetFormSchema, type ActionValues } from '../shared/rulesetForm';
import { restrictOption, type RuleZone } from '../shared/ruleZone';
import { DEFAULT_CHARACTERISTICS } from './product';

const t = getTranslator('ruleActions');

const ACTIONS = ['block', 'managed_challenge'];
const MIN_DURATION_SECONDS = 10;
const MAX_REQUEST_COUNT = 2 ** 31 - 1;
const DURATIONS_BY_PLAN: Record<ZonePlan, { periods: number[]; timeouts: number[] }> = {
  free: { periods: [10], timeouts: [10] },
  pro: { periods: [10, 60], timeouts: [10, 60, 120, 300, 600, 3600] },
  business: { periods: [10, 60, 120, 300, 600], timeouts: [10, 60, 120, 300, 600, 3600, 86_400] },
  enterprise: {
    periods: [10, 60, 120, 300, 600, 3600],
    timeouts: [0, 10, 60, 120, 300, 600, 3600, 86_400],
  },
};
const FIELD_PLANS: FieldPlans = {
  ...Object.fromEntries(FIELD_IDS.map(field => [field, 'enterprise'])),
  path: 'free',
  verifiedBot: 'free',
  hostname: 'pro',
  fullUrl: 'pro',
  pathAndQuery: 'pro',
  query: 'pro',
  method: 'business',
  ip: 'business',
  userAgent: 'business',
};

const schema = rulesetFormSchema.extend({
  action: z.string(),
  /** `null` for a rule that counts a complexity score instead of requests. */
  requestCount: createIntegerTextSchema(1, MAX_REQUEST_COUNT).nullable(),
  periodSeconds: z.number(),
  timeoutSeconds: z.number(),
});

type Values = z.infer<typeof schema>;

const loginTemplate: RuleTemplate<Values> = {
  id: 'limitLogins',
  icon: KeyRound,
  createValues: zone => ({
    requestCount: hasMinimumPlan(zone, 'pro') ? '10' : '5',
    condition: createBuilderDraft(
      createConditionRow('path', { text: '/login' }),
      ...(hasMinimumPlan(zone, 'business') ? [createConditionRow('method', { text: 'POST' })] : []),
    ),
  }),
};

/** Below Enterprise, a challenge must have a `mitigation_timeout` of 0. */
function hasTimeout(action: string, zone: RuleZone): boolean {
  return !action.endsWith('challenge') || hasMinimumPlan(zone, 'enterprise');
}

function readAction({ action, ratelimit }: RuleDefinition, zone: RuleZone): ActionValues<Values> {
  return {
    action,
    requestCount: ratelimit?.requests_per_period ? String(ratelimit.requests_per_period) : null,
    periodSeconds: ratelimit?.period ?? MIN_DURATION_SECONDS,
    timeoutSeconds: hasTimeout(action, zone)
      ? (ratelimit?.mitigation_timeout ?? 0)
      : MIN_DURATION_SECONDS,
  };
}

function writeAction(
  { action, requestCount, periodSeconds, timeoutSeconds }: Values,
  base: RuleDefinition,
  zone: RuleZone,
): Partial<RuleDefinition> {
  return {
    action,
    // The provider rejects the parameters of another action.
    action_parameters: action === base.action ? base.action_parameters : undefined,
    ratelimit: {
      ...base.ratelimit,
      period: periodSeconds,
      requests_per_period: requestCount === null ? undefined : Number(requestCount),
      mitigation_timeout: hasTimeout(action, zone) ? timeoutSeconds : 0,
    },
  };
}

function getDurationOptions(durations: number[], initialSeconds: number): Option<number>[] {
  return createNumberOptions(durations, initialSeconds, seconds =>
    seconds === 0 ? t('rateLimit.whileOverLimit') : formatDuration(seconds),
  );
}

function createActionSteps(zone: RuleZone, initialValues: Values): FormStep<Values>[] {
  const { periods, timeouts } = DURATIONS_BY_PLAN[zone.plan ?? 'enterprise'];
  const isEnterprise = hasMinimumPlan(zone, 'enterprise');
  const planHint = isEnterprise ? undefined : t('rateLimit.planHint');
  const actionOptions = getMitigationOptions(
    isEnterprise ? [...ACTIONS, 'log'] : ACTIONS,
    initialValues.action,
  ).map(option =>
    ['block', initialValues.action].includes(option.value)
      ? option
      : restrictOption(option, zone, 'pro'),
  );
  return [
    {
      question: t('rateLimit.question'),
      hint: t('rateLimit.hint'),
      fieldNames: ['requestCount', 'periodSeconds'],
      render: ({ control }, { requestCount }) => (
        <>
          {requestCount !== null && (
            <FormTextField
              control={control}
              name="requestCount"
              keyboardType="number-pad"
              label={t('rateLimit.requestCount')}
            />
          )}
          <FormChips
            control={control}
            name="periodSeconds"
            label={t('rateLimit.period')}
            hint={planHint}
            options={getDurationOptions(periods, initialValues.periodSeconds)}
          />
        </>
      ),
    },
    {
      question: t('rateLimit.actionQuestion'),
      fieldNames: ['action', 'timeoutSeconds'],
      render: ({ control }, { action }) => (
        <>
          <FormOptionCards control={control} name="action" options={actionOptions} />
          {hasTimeout(action, zone) && (
            <FormChips
              control={control}
              name="timeoutSeconds"
              label={t('rateLimit.duration')}
              hint={planHint}
              options={getDurationOptions(timeouts, initialValues.timeoutSeconds)}
            />
          )}
        </>
      ),
    },
  ];
}

export const rateLimitForm = defineRulesetForm<Values>({
  createBlankAction(zone) {
    const seconds = hasMinimumPlan(zone, 'pro') ? 60 : MIN_DURATION_SECONDS;
    return {
      action: 'block',
      ratelimit: {
        characteristics: DEFAULT_CHARACTERISTICS,
        period: seconds,
        requests_per_period: 100,
        mitigation_timeout: seconds,
      },
    };
  },
  createSchema: () => schema,
  createActionSteps,
  readAction,
  writeAction,
  fieldPlans: FIELD_PLANS,
  errorFields: {
    action: 'action',
    period: 'periodSeconds',
    requests_per_period: 'requestCount',
    mitigation_timeout: 'action',
  },
  templates: [loginTemplate],
});
