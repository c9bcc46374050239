import type { ReactElement } from 'react';

import type { Option } from '../../../components';
import {
  FormChips,
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { hasMinimumPlan } from '../../../core/zone/zone';
import { useZone } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { COUNTRY_OPTIONS } from '../../../i18n/countries';
import type { IpAccessRule } from '../../../services/provider/ipAccessRules';
import { defineFormPage } from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import {
  EMPTY_FORM_VALUES,
  ruleFormSchema,
  toFormValues,
  toRuleInput,
  VISITOR_KINDS,
  type RuleFormValues,
} from './formValues';
import { describeMode, describeRule, formatEffect, formatVisitor } from './presentation';

const t = getTranslator('ipAccessRules');
const tCommon = getTranslator('common');

const DUPLICATE_RULE_CODE = 10009;
const OFFERED_MODES = ['managed_challenge', 'block', 'whitelist'];

const visitorStep: FormStep<RuleFormValues> = {
  question: t('form.visitorQuestion'),
  fieldNames: [...VISITOR_KINDS],
  render: ({ control }, { kind }) => (
    <>
      <FormChips
        control={control}
        name="kind"
        label={t('form.kind')}
        options={VISITOR_KINDS.map(value => ({ value, label: t(`form.kinds.${value}`) }))}
      />
      {kind === 'address' && (
        <FormTextField
          control={control}
          name="address"
          variant="code"
          keyboardType="numbers-and-punctuation"
          label={t('form.address')}
          hint={t('form.addressHint')}
        />
      )}
      {kind === 'asn' && (
        <FormTextField
          control={control}
          name="asn"
          variant="code"
          keyboardType="numbers-and-punctuation"
          label={t('form.asn')}
          hint={t('form.asnHint')}
        />
      )}
      {kind === 'country' && (
        <FormSelect
          control={control}
          name="country"
          label={t('form.kinds.country')}
          options={COUNTRY_OPTIONS}
        />
      )}
    </>
  ),
};

function getModeOptions(initialMode: string, isBlockUnavailable: boolean): Option[] {
  return [...new Set([...OFFERED_MODES, initialMode])].map(mode =>
    mode === 'block' && isBlockUnavailable
      ? { ...describeMode(mode), isDisabled: true, description: t('form.countryBlockUnavailable') }
      : describeMode(mode),
  );
}

interface IpAccessRuleFormProps {
  scope: ZoneScope;
  /** The rule to edit. */
  rule?: IpAccessRule;
  /** The starting values of a new rule. */
  prefill?: Partial<RuleFormValues>;
}

function IpAccessRuleForm({ scope, rule, prefill }: IpAccessRuleFormProps): ReactElement {
  const zone = useZone(scope);
  const canBlockCountry = zone === undefined || hasMinimumPlan(zone, 'enterprise');
  const initialValues = rule ? toFormValues(rule) : { ...EMPTY_FORM_VALUES, ...prefill };

  const modeStep: FormStep<RuleFormValues> = {
    question: t('form.modeQuestion'),
    fieldNames: ['mode', 'notes'],
    render: ({ control }, { kind }) => (
      <>
        <FormOptionCards
          control={control}
          name="mode"
          options={getModeOptions(initialValues.mode, kind === 'country' && !canBlockCountry)}
        />
        <FormTextField
          control={control}
          name="notes"
          variant="prose"
          label={t('fields.notes')}
          placeholder={tCommon('optional')}
        />
      </>
    ),
  };

  return (
    <GuidedForm
      title={rule ? t('edit') : t('form.newTitle')}
      scope={scope}
      permission="firewallServices.edit"
      isEdit={rule !== undefined}
      schema={ruleFormSchema}
      initialValues={initialValues}
      // The API cannot change whom an existing rule applies to.
      steps={rule ? [modeStep] : [visitorStep, modeStep]}
      describeValues={values => describeRule(toRuleInput(values))}
      describeEffect={values => ({
        sentence: formatEffect(toRuleInput(values)),
        emphasis: [describeMode(values.mode).label, formatVisitor(toRuleInput(values))],
        warnings: [
          values.mode === 'block' && t('form.lockoutWarning'),
          values.mode === 'whitelist' && t('form.allowWarning'),
        ],
      })}
      createChanges={(values, mergeRemoteValues): FormChange[] => [
        rule
          ? buildUpdateChange(scope, rule, mergeRemoteValues)
          : buildCreateChange(scope, toRuleInput(values)),
      ]}
      locateError={({ code }, { kind }) =>
        code === DUPLICATE_RULE_CODE ? { fieldName: kind, message: t('form.duplicate') } : undefined
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const ipAccessRuleFormPage = defineFormPage('ipAccessRuleForm', IpAccessRuleForm);
