import Building2 from 'lucide-react-native/icons/building-2';
import Earth from 'lucide-react-native/icons/earth';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { z } from 'zod';

import { FormMultiSelect, FormOptionCards, type FormStep } from '../../../containers';
import { createBuilderDraft } from '../../../core/expression/conditionDraft';
import { createConditionRow } from '../../../core/expression/conditionRow';
import type { RuleDefinition } from '../../../core/rules/rule';
import { omitIfEmpty } from '../../../core/rules/ruleParameters';
import { hasMinimumPlan } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import { getMitigationOptions } from '../shared/mitigations';
import type { RuleTemplate } from '../shared/ruleProduct';
import { defineRulesetForm, rulesetFormSchema, type ActionValues } from '../shared/rulesetForm';
import type { RuleZone } from '../shared/ruleZone';
import { formatSkipTarget, getSkipTargets, SKIP_TARGETS, skipsOtherFeatures } from './product';

const t = getTranslator('ruleActions');

const ACTIONS = ['managed_challenge', 'block', 'challenge', 'skip'];

const schema = rulesetFormSchema
  .extend({
    action: z.string(),
    skipTargets: z.array(z.string()),
    hasOtherSkipTargets: z.boolean(),
  })
  .refine(
    ({ action, skipTargets, hasOtherSkipTargets }) =>
      action !== 'skip' || skipTargets.length > 0 || hasOtherSkipTargets,
    {
      path: ['skipTargets'],
      error: t('firewall.missingSkipTarget'),
    },
  );

type Values = z.infer<typeof schema>;

const templates: RuleTemplate<Values>[] = [
  {
    id: 'blockCountries',
    icon: Earth,
    createValues: () => ({
      action: 'block',
      condition: createBuilderDraft(createConditionRow('country')),
    }),
  },
  {
    id: 'protectAdmin',
    icon: LockKeyhole,
    createValues: () => ({
      condition: createBuilderDraft(
        createConditionRow('path', { operator: 'startsWith', text: '/admin', ignoresCase: true }),
      ),
    }),
  },
  {
    id: 'allowOffice',
    icon: Building2,
    createValues: () => ({
      action: 'skip',
      runsFirst: true,
      condition: createBuilderDraft(createConditionRow('ip')),
    }),
  },
];

function readAction(definition: RuleDefinition): ActionValues<Values> {
  const { action } = definition;
  return {
    action,
    skipTargets: action === 'skip' ? getSkipTargets(definition) : ['current'],
    hasOtherSkipTargets: skipsOtherFeatures(definition),
  };
}

function writeAction(
  { action, skipTargets }: Values,
  base: RuleDefinition,
): Partial<RuleDefinition> {
  // The provider rejects the parameters and the logging option of another action.
  const { action_parameters: parameters, logging } = action === base.action ? base : {};
  if (action !== 'skip') {
    return { action, logging, action_parameters: parameters };
  }
  return {
    action,
    logging,
    action_parameters: {
      ...parameters,
      ruleset: skipTargets.find(target => target === 'current'),
      phases: omitIfEmpty(skipTargets.filter(target => target !== 'current')),
    },
  };
}

function createActionStep(zone: RuleZone, initialValues: Values): FormStep<Values> {
  const actions = hasMinimumPlan(zone, 'enterprise') ? [...ACTIONS, 'log'] : ACTIONS;
  const skipOptions = [...new Set([...SKIP_TARGETS, ...initialValues.skipTargets])].map(value => ({
    value,
    label: formatSkipTarget(value, 'label'),
  }));
  return {
    question: t('question'),
    fieldNames: ['action', 'skipTargets'],
    render: ({ control }, { action }) => (
      <>
        <FormOptionCards
          control={control}
          name="action"
          options={getMitigationOptions(actions, initialValues.action)}
        />
        {action === 'skip' && (
          <FormMultiSelect
            control={control}
            name="skipTargets"
            label={t('firewall.skipTargets')}
            options={skipOptions}
          />
        )}
      </>
    ),
  };
}

export const firewallForm = defineRulesetForm<Values>({
  createBlankAction: () => ({ action: 'managed_challenge' }),
  createSchema: () => schema,
  createActionSteps: (zone, initialValues) => [createActionStep(zone, initialValues)],
  readAction,
  writeAction,
  errorFields: { action: 'action', action_parameters: 'action' },
  templates,
});
