import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { TextButton } from '../../../components';
import {
  createRequiredTextSchema,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import { useServices, useToast } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { createNameSchema, defineFormPage, locateNameError, MASKED_VALUE } from '../../shared';
import type { WorkerPageProps } from '../shared/workerQueries';
import { buildSecretWrite } from './changes';

const t = getTranslator('workerSecrets');
const tCommon = getTranslator('common');

const MAX_SECRET_LENGTH = 5120;

const replacementSchema = z.object({
  name: z.string(),
  text: createRequiredTextSchema(MAX_SECRET_LENGTH),
});
const creationSchema = replacementSchema.extend({
  name: createNameSchema(/^[A-Za-z_$][\w$]*$/, t('form.invalidName')),
});

type SecretValues = z.infer<typeof replacementSchema>;

function SecretForm({
  scope,
  workerName,
  secretName,
}: WorkerPageProps & { secretName?: string }): ReactElement {
  const { clipboard } = useServices();
  const showToast = useToast();
  const isNew = secretName === undefined;

  // A masked input has one line, so the system's paste would drop the line breaks of a PEM key.
  function pasteValue(form: UseFormReturn<SecretValues>): void {
    clipboard.getText().then(
      text => form.setValue('text', text, { shouldValidate: true }),
      () => showToast(t('form.pasteFailed'), 'failure'),
    );
  }

  const step: FormStep<SecretValues> = {
    question: isNew ? t('form.newQuestion') : t('form.replaceQuestion', { name: secretName }),
    fieldNames: ['name', 'text'],
    render: form => (
      <>
        {isNew && (
          <FormTextField
            control={form.control}
            name="name"
            variant="code"
            autoCapitalize="characters"
            label={tCommon('name')}
            hint={t('form.nameHint')}
          />
        )}
        <FormTextField
          control={form.control}
          name="text"
          variant="secret"
          label={t('fields.value')}
          hint={t('form.valueHint')}
          trailing={<TextButton label={tCommon('paste')} onPress={() => pasteValue(form)} />}
        />
      </>
    ),
  };

  return (
    <GuidedForm
      title={t(isNew ? 'form.newTitle' : 'replace')}
      scope={scope}
      permission="workersScripts.edit"
      schema={isNew ? creationSchema : replacementSchema}
      initialValues={{ name: secretName ?? '', text: '' }}
      steps={[step]}
      describeValues={({ name, text }) => [
        { label: tCommon('name'), value: name },
        {
          label: t('fields.value'),
          value: t('form.maskedValue', { mask: MASKED_VALUE, count: text.length }),
          isSensitive: true,
        },
      ]}
      describeEffect={({ name }) => ({
        sentence: t(isNew ? 'form.createEffect' : 'form.replaceEffect', { name, workerName }),
        emphasis: [name, workerName],
        warnings: [!isNew && t('form.replaceWarning')],
        isDestructive: !isNew,
        typedName: secretName,
      })}
      createChanges={values => [
        buildSecretWrite({ ...scope, workerName }, isNew ? 'create' : 'update', values),
      ]}
      locateError={isNew ? locateNameError : undefined}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const secretFormPage = defineFormPage('workerSecretForm', SecretForm);
