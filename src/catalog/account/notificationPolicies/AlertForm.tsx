import type { ReactElement } from 'react';

import {
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormChange,
  type FormStep,
} from '../../../containers';
import { splitNormalizedValues } from '../../../core/access/pastedValues';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, type QueryResult } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import {
  createAlertPolicy,
  updateAlertPolicy,
  type AlertPolicy,
  type AlertType,
} from '../../../services/provider/notificationPolicies';
import { defineFormPage, getPickerHint } from '../../shared';
import { FilterFields } from './FilterFields';
import { canCreateAlert, describeFilters, listSelectableFilters } from './filters';
import { createAlertSchema, toAlertInput, toAlertValues, type AlertValues } from './formValues';
import {
  findAlertType,
  formatAlertType,
  formatRecipients,
  listOtherRecipients,
} from './presentation';
import { alertPoliciesQuery, alertTypesQuery } from './queries';
import { useFilterResources } from './useFilterResources';

const t = getTranslator('notificationPolicies');
const tCommon = getTranslator('common');

const FIELD_NAMES_BY_PROPERTY: Partial<Record<string, keyof AlertValues>> = {
  alert_type: 'type',
  mechanisms: 'emails',
  name: 'name',
};

function createTypeStep(types: QueryResult<AlertType[]>): FormStep<AlertValues> {
  const options = (types.data ?? []).map(type => ({
    value: type.type,
    label: formatAlertType(type),
    description: canCreateAlert(type) ? type.description : t('form.unsupportedType'),
    isDisabled: !canCreateAlert(type),
  }));
  return {
    question: t('form.typeQuestion'),
    fieldNames: ['type'],
    render: ({ control }, { type }) => (
      <FormSelect
        control={control}
        name="type"
        label={t('fields.type')}
        hint={getPickerHint(types) ?? findAlertType(types.data, type).description}
        options={options}
      />
    ),
  };
}

function createRecipientStep(otherRecipients: string[]): FormStep<AlertValues> {
  return {
    question: t('form.recipientQuestion'),
    hint:
      otherRecipients.length > 0
        ? t('form.otherRecipientsHint', { recipients: formatList(otherRecipients) })
        : undefined,
    fieldNames: ['emails', 'name'],
    render: ({ control }) => (
      <>
        <FormTextField
          control={control}
          name="emails"
          multiline
          keyboardType="email-address"
          label={t('fields.emails')}
          hint={t('form.emailsHint')}
        />
        <FormTextField
          control={control}
          name="name"
          variant="prose"
          label={tCommon('name')}
          placeholder={tCommon('optional')}
          hint={t('form.nameHint')}
        />
      </>
    ),
  };
}

function AlertForm({ scope, policy }: { scope: AccountScope; policy?: AlertPolicy }): ReactElement {
  const types = useProviderQuery(alertTypesQuery, scope);
  const resources = useFilterResources(
    scope,
    policy ? [findAlertType(types.data, policy.alert_type)] : types.data,
  );
  const getType = (values: AlertValues): AlertType => findAlertType(types.data, values.type);
  const filterStep: FormStep<AlertValues> = {
    question: t('form.filterQuestion'),
    fieldNames: ['filters'],
    isRelevant: values => listSelectableFilters(getType(values)).length > 0,
    render: ({ control }, values) => (
      <FilterFields control={control} type={getType(values)} resources={resources} />
    ),
  };

  return (
    <GuidedForm
      title={t(policy ? 'edit' : 'add')}
      scope={scope}
      permission="notifications.edit"
      isEdit={policy !== undefined}
      schema={createAlertSchema(types.data, policy)}
      initialValues={toAlertValues(policy ?? {})}
      steps={[
        ...(policy ? [] : [createTypeStep(types)]),
        filterStep,
        createRecipientStep(listOtherRecipients(policy ?? {})),
      ]}
      describeValues={values => [
        { label: tCommon('name'), value: values.name },
        { label: t('sections.trigger'), value: formatAlertType(getType(values)) },
        ...describeFilters(values.filters, getType(values), resources),
        { label: t('fields.emails'), value: formatList(splitNormalizedValues(values.emails)) },
      ]}
      describeEffect={values => {
        const texts = {
          recipients: formatRecipients(toAlertInput(values, policy)),
          type: formatAlertType(getType(values)),
        };
        return { sentence: t('form.effect', texts), emphasis: Object.values(texts) };
      }}
      createChanges={(values, mergeRemoteValues): FormChange[] => [
        {
          summary: t(policy ? 'activity.update' : 'activity.create', { name: values.name }),
          invalidates: [alertPoliciesQuery],
          sendRequest: client =>
            policy
              ? updateAlertPolicy(client, scope.accountId, policy.id, remotePolicy =>
                  toAlertInput(mergeRemoteValues(toAlertValues(remotePolicy)), remotePolicy),
                )
              : createAlertPolicy(client, scope.accountId, toAlertInput(values)),
        },
      ]}
      locateError={({ pointer }) => {
        const fieldName = FIELD_NAMES_BY_PROPERTY[pointer?.split('/')[1] ?? ''];
        return fieldName && { fieldName };
      }}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const alertFormPage = defineFormPage('alertForm', AlertForm);
