import type { ReactElement } from 'react';

import { FormOptionCards, FormTextField, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import type { AccessApplication } from '../../../services/provider/accessApplications';
import type { AccessPolicy } from '../../../services/provider/accessPolicies';
import { defineFormPage, getPickerHint } from '../../shared';
import { accessPoliciesQuery } from '../accessPolicies/queries';
import { formatAccessDuration, getDurationOptions } from '../durations';
import { buildCreateChange, buildUpdateChange } from './changes';
import { describeApplicationEffect } from './describeEffect';
import {
  createApplicationFormSchema,
  toFormValues,
  type ApplicationFormValues,
} from './formValues';
import { PolicyChecklist } from './PolicyChecklist';
import { sortByEvaluationOrder } from './presentation';

const t = getTranslator('accessApplications');
const tZeroTrust = getTranslator('zeroTrust');
const tCommon = getTranslator('common');

const SESSION_DURATIONS = ['30m', '6h', '24h', '168h', '720h'];

const addressStep: FormStep<ApplicationFormValues> = {
  question: t('form.addressQuestion'),
  fieldNames: ['address', 'name'],
  render: ({ control }) => (
    <>
      <FormTextField
        control={control}
        name="address"
        variant="code"
        keyboardType="url"
        label={t('fields.address')}
        hint={t('form.addressHint')}
      />
      <FormTextField
        control={control}
        name="name"
        variant="prose"
        label={tCommon('name')}
        hint={t('form.nameHint')}
      />
    </>
  ),
};

interface ApplicationFormProps {
  scope: AccountScope;
  /** The self-hosted application to edit. */
  application?: AccessApplication;
  /** The starting address of a new application. */
  address?: string;
}

function ApplicationForm({ scope, application, address = '' }: ApplicationFormProps): ReactElement {
  const reusablePolicies = useProviderQuery(accessPoliciesQuery, scope);
  // An older application can have policies of its own, which the account's list omits.
  const policiesById = new Map(
    [...(application?.policies ?? []), ...(reusablePolicies.data ?? [])].map(policy => [
      policy.id,
      policy,
    ]),
  );
  const initialValues = application
    ? toFormValues(application)
    : { ...toFormValues(undefined), address };
  const currentAddress = application && initialValues.address;

  function getChosenPolicies({ policyIds }: ApplicationFormValues): AccessPolicy[] {
    return sortByEvaluationOrder(policyIds.flatMap(id => policiesById.get(id) ?? []));
  }

  return (
    <GuidedForm
      title={t(application ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="accessApps.edit"
      isEdit={application !== undefined}
      schema={createApplicationFormSchema(currentAddress)}
      initialValues={initialValues}
      steps={[
        addressStep,
        {
          question: t('form.policiesQuestion'),
          hint: getPickerHint(reusablePolicies) ?? t('form.policiesHint'),
          fieldNames: ['policyIds'],
          render: ({ control }) => (
            <PolicyChecklist
              scope={scope}
              control={control}
              policies={[...policiesById.values()]}
            />
          ),
        },
        {
          question: t('form.sessionQuestion'),
          fieldNames: ['sessionDuration'],
          render: ({ control }) => (
            <FormOptionCards
              control={control}
              name="sessionDuration"
              options={getDurationOptions(SESSION_DURATIONS, initialValues.sessionDuration)}
            />
          ),
        },
      ]}
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        { label: t('fields.address'), value: values.address },
        {
          label: t('fields.policies'),
          value: formatList(getChosenPolicies(values).map(({ name }) => name)),
        },
        {
          label: tZeroTrust('sessionDuration'),
          value: formatAccessDuration(values.sessionDuration),
        },
      ]}
      describeEffect={values =>
        describeApplicationEffect(values, getChosenPolicies(values), application)
      }
      createChanges={(values, mergeRemoteValues) => [
        application
          ? buildUpdateChange(scope, application, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      locateError={({ message = '' }) => {
        if (message.includes('application_already_exists')) {
          return { fieldName: 'address', message: t('form.duplicate') };
        }
        return message.includes('does not belong to zone')
          ? { fieldName: 'address', message: t('form.foreignAddress') }
          : undefined;
      }}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const applicationFormPage = defineFormPage('accessApplicationForm', ApplicationForm);
