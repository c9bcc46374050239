import type { ReactElement } from 'react';

import { Card, RowGroup, Section } from '../../../components';
import {
  FormOptionCards,
  FormSwitchRow,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import { getChangedKeys } from '../../../core/change/mergeEdits';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import { defineFormPage } from '../../shared';
import { serviceTokensQuery } from '../serviceTokens/queries';
import { buildCreateChange, buildUpdateChange } from './changes';
import { policyFormSchema, toFormValues, toPolicyInput, type PolicyFormValues } from './formValues';
import {
  DECISIONS,
  describeDecision,
  describePolicy,
  describePolicyEdits,
  describePolicyEffect,
} from './presentation';
import { RuleGroupFields } from './RuleGroupFields';

const t = getTranslator('accessPolicies');
const tCommon = getTranslator('common');

const LIMIT_GROUP_NAMES = ['require', 'exclude'] as const;

function PolicyForm({
  scope,
  policy,
}: {
  scope: AccountScope;
  policy?: AccessPolicy;
}): ReactElement {
  const serviceTokens = useOptionalProviderQuery(serviceTokensQuery, scope);
  const initialValues = toFormValues(policy ?? { name: '', decision: 'allow' });
  const applicationCount = policy?.app_count ?? 0;

  const steps: FormStep<PolicyFormValues>[] = [
    {
      question: t('form.decisionQuestion'),
      fieldNames: ['name', 'access.decision'],
      render: ({ control }) => (
        <>
          <FormTextField
            control={control}
            name="name"
            variant="prose"
            label={tCommon('name')}
            hint={t('form.nameHint')}
          />
          <FormOptionCards
            control={control}
            name="access.decision"
            options={[...new Set([...DECISIONS, initialValues.access.decision])].map(
              describeDecision,
            )}
          />
        </>
      ),
    },
    {
      question: t('form.includeQuestion'),
      hint: t('form.includeHint'),
      fieldNames: ['access.include'],
      render: ({ control }, values) => (
        <>
          <RuleGroupFields
            control={control}
            values={values}
            groupName="include"
            serviceTokens={serviceTokens}
          />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="access.include.isEveryone"
              title={t('form.everyone')}
              subtitle={t('form.everyoneHint')}
            />
          </RowGroup>
        </>
      ),
    },
    {
      question: t('form.limitsQuestion'),
      hint: t('form.limitsHint'),
      fieldNames: ['access.require', 'access.exclude'],
      render: ({ control }, values) =>
        LIMIT_GROUP_NAMES.map(groupName => (
          <Section key={groupName} title={t(`fields.${groupName}`)}>
            <Card>
              <RuleGroupFields
                control={control}
                values={values}
                groupName={groupName}
                serviceTokens={serviceTokens}
              />
            </Card>
          </Section>
        )),
    },
  ];

  return (
    <GuidedForm
      title={t(policy ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="accessPolicies.edit"
      isEdit={policy !== undefined}
      schema={policyFormSchema}
      initialValues={initialValues}
      steps={steps}
      describeValues={values =>
        policy
          ? describePolicyEdits(policy, toPolicyInput(values), serviceTokens.data ?? [])
          : describePolicy(toPolicyInput(values), serviceTokens.data ?? [])
      }
      describeEffect={values => ({
        ...describePolicyEffect(toPolicyInput(values), serviceTokens.data ?? []),
        warnings: [
          values.access.decision === 'bypass' && t('form.bypassWarning'),
          values.access.include.isEveryone &&
            values.access.decision !== 'deny' &&
            t('form.everyoneWarning'),
          applicationCount > 0 &&
            getChangedKeys(initialValues, values).includes('access') &&
            t('form.lockoutWarning', { count: applicationCount }),
        ],
      })}
      createChanges={(values, mergeRemoteValues): FormChange[] => [
        policy
          ? buildUpdateChange(scope, policy, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const policyFormPage = defineFormPage('accessPolicyForm', PolicyForm);
