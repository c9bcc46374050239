import type { ReactElement } from 'react';

import { FormTextField, GuidedForm, type FormStep } from '../../../containers';
import { getTranslator } from '../../../i18n';
import { defineFormPage } from '../../shared';
import { buildHyperdriveUpdate, type HyperdrivePageProps } from './changes';
import {
  createHyperdriveOriginSchema,
  describeOriginValues,
  toOriginPatch,
  toOriginValues,
  type HyperdriveOriginValues,
} from './originValues';
import { getOriginNetwork } from './presentation';

const t = getTranslator('hyperdrive');

const addressStep: FormStep<HyperdriveOriginValues> = {
  question: t('form.addressQuestion'),
  fieldNames: ['host', 'port'],
  render: ({ control }) => (
    <>
      <FormTextField
        control={control}
        name="host"
        variant="code"
        keyboardType="url"
        label={t('fields.host')}
      />
      <FormTextField
        control={control}
        name="port"
        variant="code"
        keyboardType="number-pad"
        label={t('fields.port')}
      />
    </>
  ),
};

const loginStep: FormStep<HyperdriveOriginValues> = {
  question: t('form.loginQuestion'),
  fieldNames: ['database', 'user', 'password'],
  render: ({ control }) => (
    <>
      <FormTextField
        control={control}
        name="database"
        variant="code"
        label={t('fields.database')}
      />
      <FormTextField control={control} name="user" variant="code" label={t('fields.user')} />
      <FormTextField
        control={control}
        name="password"
        variant="secret"
        label={t('form.newPassword')}
        hint={t('form.passwordHint')}
      />
    </>
  ),
};

function HyperdriveOriginForm(props: HyperdrivePageProps): ReactElement {
  const { name } = props.config;
  // A VPC origin has no host, and a new host behind Access would need the Access client secret.
  const hasAddress = getOriginNetwork(props.config) === 'internet';
  return (
    <GuidedForm
      title={t('form.originTitle')}
      scope={props.scope}
      permission="hyperdrive.edit"
      isEdit
      schema={createHyperdriveOriginSchema(hasAddress)}
      initialValues={toOriginValues(props.config)}
      steps={hasAddress ? [addressStep, loginStep] : [loginStep]}
      describeValues={describeOriginValues}
      describeEffect={({ database, user }) => ({
        sentence: t('effects.origin', { name, database, user }),
        emphasis: [name, database, user],
        warnings: [t('form.originWarning')],
      })}
      createChanges={(_values, mergeRemoteValues) => [
        buildHyperdriveUpdate(props, config =>
          toOriginPatch(config, mergeRemoteValues(toOriginValues(config))),
        ),
      ]}
      locateError={({ kind, message = '' }) =>
        kind === 'rejected' && /password|credentials/i.test(message)
          ? { fieldName: 'password' }
          : undefined
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const hyperdriveOriginFormPage = defineFormPage(
  'hyperdriveOriginForm',
  HyperdriveOriginForm,
);
