import type { ReactElement } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField, type FormStep } from '../../../containers';
import { getChangedKeys } from '../../../core/change/mergeEdits';
import {
  compileDraft,
  createConditionDraft,
  type ConditionDraft,
} from '../../../core/expression/conditionDraft';
import { MAX_EXPRESSION_LENGTH } from '../../../core/expression/expressionNode';
import { isRuleEnabled, type RuleDefinition } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { addFieldIssue } from '../../shared';
import { ConditionEditor } from '../conditions/ConditionEditor';
import type { FieldPlans } from '../conditions/rowOptions';
import type { RuleFormDefinition, RuleTemplate } from './ruleProduct';
import type { RuleZone } from './ruleZone';

const t = getTranslator('rules');
const tCommon = getTranslator('common');
const tConditions = getTranslator('ruleConditions');
const tForms = getTranslator('forms');
const tProducts = getTranslator('ruleProducts');

// The output is rebuilt from its expression, so that equal expressions are equal form values.
const conditionSchema = z
  .custom<ConditionDraft>()
  .superRefine((draft, context) => {
    const { expression } = compileDraft(draft);
    if (expression === null) {
      addFieldIssue(context, [], tConditions('errors.incomplete'));
    } else if (expression.trim() === '') {
      addFieldIssue(context, [], tForms('required'));
    } else if (expression.length > MAX_EXPRESSION_LENGTH) {
      addFieldIssue(context, [], tForms('tooLong', { max: formatNumber(MAX_EXPRESSION_LENGTH) }));
    }
  })
  .overwrite(draft => createConditionDraft(compileDraft(draft).expression ?? ''));

/** Each product extends it with the fields of its action. */
export const rulesetFormSchema = z.object({
  name: z.string().trim(),
  condition: conditionSchema,
  isEnabled: z.boolean(),
  runsFirst: z.boolean(),
});

type RulesetFormValues = z.infer<typeof rulesetFormSchema>;

export type ActionValues<Values> = Omit<Values, keyof RulesetFormValues>;

interface RulesetFormOptions<Values extends RulesetFormValues> {
  createBlankAction: (zone: RuleZone) => Omit<RuleDefinition, 'expression'>;
  createSchema: (zone: RuleZone) => z.ZodType<Values, Values>;
  /** The steps after the condition. */
  createActionSteps: (zone: RuleZone, initialValues: Values) => FormStep<Values>[];
  readAction: (definition: RuleDefinition, zone: RuleZone) => ActionValues<Values>;
  /** Returns the fields of `base` to replace. It is called only when an action value has changed. */
  writeAction: (values: Values, base: RuleDefinition, zone: RuleZone) => Partial<RuleDefinition>;
  fieldPlans?: FieldPlans;
  errorFields?: Partial<Record<string, FieldPath<Values>>>;
  templates?: RuleTemplate<Values>[];
}

/** Adds `fields` to the end of the last step. */
export function appendFields<Values extends object>(
  steps: FormStep<Values>[],
  fields: ReactElement,
): FormStep<Values>[] {
  return steps.map(step =>
    step === steps.at(-1)
      ? {
          ...step,
          render: (form, values) => (
            <>
              {step.render(form, values)}
              {fields}
            </>
          ),
        }
      : step,
  );
}

function NameField(): ReactElement {
  const { control } = useFormContext<RulesetFormValues>();
  return (
    <FormTextField
      control={control}
      name="name"
      variant="prose"
      label={t('fields.name')}
      placeholder={tCommon('optional')}
    />
  );
}

/** Completes the action part of a form with the condition, the name and the status. */
export function defineRulesetForm<Values extends RulesetFormValues>({
  createBlankAction,
  createSchema,
  createActionSteps,
  readAction,
  writeAction,
  fieldPlans,
  errorFields,
  templates = [],
}: RulesetFormOptions<Values>): RuleFormDefinition<RuleDefinition, Values> {
  // TypeScript cannot resolve `FieldPath` or `Omit` for a type parameter, hence the two assertions.
  const conditionField = 'condition' as FieldPath<Values>;

  function readValues(definition: RuleDefinition, zone: RuleZone): Values {
    return {
      ...readAction(definition, zone),
      name: definition.description ?? '',
      condition: createConditionDraft(definition.expression),
      isEnabled: isRuleEnabled(definition),
      runsFirst: false,
    } as Values;
  }

  return {
    createSchema,
    templates: templates.map(template => ({
      ...template,
      createValues: zone => ({
        name: tProducts(`templates.${template.id}.title`),
        ...template.createValues(zone),
      }),
    })),
    readValues,
    errorFields: { ...errorFields, expression: conditionField },
    createBlankDefinition: zone => ({ ...createBlankAction(zone), expression: '' }),
    createSteps: (scope, zone, initialValues) => [
      {
        question: t('form.conditionQuestion'),
        hint: t('form.conditionHint', { zoneName: zone.displayName }),
        fieldNames: [conditionField],
        render: () => <ConditionEditor scope={scope} fieldPlans={fieldPlans} />,
      },
      ...appendFields(createActionSteps(zone, initialValues), <NameField />),
    ],
    applyValues(base, values, zone) {
      const isActionEdited = getChangedKeys(readValues(base, zone), values).some(
        key => !(key in rulesetFormSchema.shape),
      );
      return {
        ...base,
        ...(isActionEdited ? writeAction(values, base, zone) : undefined),
        description: values.name,
        expression: compileDraft(values.condition).expression ?? base.expression,
        enabled: values.isEnabled,
      };
    },
  };
}
