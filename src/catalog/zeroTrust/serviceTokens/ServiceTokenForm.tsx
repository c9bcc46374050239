import type { ReactElement } from 'react';

import { FormChips, FormTextField, GuidedForm } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import { defineFormPage } from '../../shared';
import { formatAccessDuration, getDurationOptions } from '../durations';
import { buildCreateChange, buildUpdateChange } from './changes';
import { toFormValues, tokenFormSchema } from './formValues';
import { IssuedCredentials } from './IssuedCredentials';
import { DEFAULT_DURATION } from './presentation';

const t = getTranslator('serviceTokens');
const tCommon = getTranslator('common');

const DURATIONS = ['2160h', DEFAULT_DURATION, '17520h', '43800h', 'forever'];

function ServiceTokenForm({
  scope,
  token,
}: {
  scope: AccountScope;
  token?: ServiceToken;
}): ReactElement {
  const initialValues = toFormValues(token);
  return (
    <GuidedForm
      title={t(token ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="accessServiceTokens.edit"
      isEdit={token !== undefined}
      schema={tokenFormSchema}
      initialValues={initialValues}
      steps={[
        {
          question: t('form.question'),
          fieldNames: ['name', 'duration'],
          render: ({ control }) => (
            <>
              <FormTextField
                control={control}
                name="name"
                label={tCommon('name')}
                hint={t('form.nameHint')}
              />
              <FormChips
                control={control}
                name="duration"
                label={t('fields.duration')}
                options={getDurationOptions(DURATIONS, initialValues.duration)}
              />
            </>
          ),
        },
      ]}
      describeValues={({ name, duration }) => [
        { label: tCommon('name'), value: name },
        { label: t('fields.duration'), value: formatAccessDuration(duration) },
      ]}
      describeEffect={({ name, duration }) => ({
        sentence: t(token ? 'form.updateEffect' : 'form.createEffect', { name }),
        emphasis: [name],
        warnings: [duration === 'forever' && t('form.foreverWarning')],
      })}
      createChanges={(values, mergeRemoteValues) => [
        token
          ? buildUpdateChange(scope, token, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      submitLabel={t(token ? 'form.submit' : 'add')}
      successMessage={t(token ? 'form.saved' : 'form.created')}
      renderResult={token ? undefined : issuedToken => <IssuedCredentials token={issuedToken} />}
    />
  );
}

export const serviceTokenFormPage = defineFormPage('serviceTokenForm', ServiceTokenForm);
