import type { ReactElement } from 'react';

import { Field, RowGroup } from '../../../components';
import {
  FormOptionCards,
  FormSwitchRow,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import { splitNormalizedValues } from '../../../core/access/pastedValues';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { formatHostname, isHostnameInZone } from '../../../core/network/hostname';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import type { GatewayRule } from '../../../services/provider/gatewayRules';
import { defineFormPage } from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import { ConditionRows } from './ConditionRows';
import {
  EMPTY_FORM_VALUES,
  ruleFormSchema,
  toFormValues,
  toRuleInput,
  type RuleFormValues,
} from './formValues';
import { CONDITION_KEYS, describeAction, describeRuleEffect } from './presentation';

const t = getTranslator('gatewayRules');
const tCommon = getTranslator('common');

const PROVIDER_API_HOSTNAME = 'api.cloudflare.com';
// Any other action has `rule_settings` that depend on it, so the form does not change it.
const OFFERED_ACTIONS = ['block', 'allow'];

const domainsStep: FormStep<RuleFormValues> = {
  question: t('form.domainsQuestion'),
  fieldNames: ['domains'],
  isRelevant: ({ domains }) => domains !== null,
  render: ({ control }) => (
    <FormTextField
      control={control}
      name="domains"
      variant="code"
      multiline
      label={t('fields.domains')}
      hint={t('form.domainsHint')}
    />
  ),
};

function describeValues({
  name,
  domains,
  action,
  description,
  isEnabled,
}: RuleFormValues): FieldValue[] {
  return [
    { label: tCommon('name'), value: name },
    {
      label: t('fields.domains'),
      value: splitNormalizedValues(domains ?? '')
        .map(formatHostname)
        .join(', '),
    },
    { label: t('fields.action'), value: describeAction(action).label },
    { label: t('fields.description'), value: description },
    { label: tCommon('status'), value: formatOnOff(isEnabled) },
  ];
}

function listWarnings(
  { domains, action, isEnabled }: RuleFormValues,
  isNew: boolean,
): (string | false)[] {
  if (!isEnabled) {
    return [t('sentence.off')];
  }
  const blocksProvider = splitNormalizedValues(domains ?? '').some(domain =>
    isHostnameInZone(PROVIDER_API_HOSTNAME, domain),
  );
  return [
    action === 'block' && t(blocksProvider ? 'form.selfBlockWarning' : 'form.lockoutWarning'),
    action === 'allow' && isNew && t('form.orderWarning'),
  ];
}

function GatewayRuleForm({
  scope,
  rule,
}: {
  scope: AccountScope;
  rule?: GatewayRule;
}): ReactElement {
  const actionStep: FormStep<RuleFormValues> = {
    question: t('form.actionQuestion'),
    fieldNames: ['action', 'name', 'description'],
    render({ control }, { action, domains }) {
      const keptKeys = CONDITION_KEYS.filter(
        key => rule?.[key] && (key !== 'traffic' || domains === null),
      );
      return (
        <>
          <FormOptionCards
            control={control}
            name="action"
            options={(OFFERED_ACTIONS.includes(action) ? OFFERED_ACTIONS : [action]).map(
              describeAction,
            )}
          />
          <FormTextField control={control} name="name" variant="prose" label={tCommon('name')} />
          <FormTextField
            control={control}
            name="description"
            variant="prose"
            label={t('fields.description')}
            placeholder={tCommon('optional')}
          />
          <RowGroup>
            <FormSwitchRow control={control} name="isEnabled" title={t('form.isEnabled')} />
          </RowGroup>
          {rule && keptKeys.length > 0 && (
            <Field label={t('form.keptConditions')} hint={t('form.keptConditionsHint')}>
              <ConditionRows rule={rule} conditionKeys={keptKeys} />
            </Field>
          )}
        </>
      );
    },
  };

  return (
    <GuidedForm
      title={t(rule ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="zeroTrust.edit"
      isEdit={rule !== undefined}
      schema={ruleFormSchema}
      initialValues={rule ? toFormValues(rule) : EMPTY_FORM_VALUES}
      independentFieldNames={['name', 'description']}
      steps={[domainsStep, actionStep]}
      describeValues={describeValues}
      describeEffect={values => ({
        ...describeRuleEffect({ ...rule, ...toRuleInput(values, rule) }),
        warnings: listWarnings(values, rule === undefined),
      })}
      createChanges={(values, mergeRemoteValues) => [
        rule ? buildUpdateChange(scope, rule, mergeRemoteValues) : buildCreateChange(scope, values),
      ]}
      locateError={({ message = '' }) =>
        /rule with this name/i.test(message) ? { fieldName: 'name' } : undefined
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const gatewayRuleFormPage = defineFormPage('gatewayRuleForm', GatewayRuleForm);
