import type { ReactElement } from 'react';

import { FormTextField, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { IpList } from '../../../services/provider/ipLists';
import { defineFormPage, locateErrorByPointer } from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import { editListFormSchema, newListFormSchema, type ListFormValues } from './formValues';

const t = getTranslator('ipLists');
const tCommon = getTranslator('common');

function IpListForm({ scope, list }: { scope: AccountScope; list?: IpList }): ReactElement {
  const step: FormStep<ListFormValues> = {
    question: t('form.question'),
    fieldNames: ['name', 'description'],
    render: ({ control }) => (
      <>
        {!list && (
          <FormTextField
            control={control}
            name="name"
            variant="code"
            label={tCommon('name')}
            hint={t('form.nameHint')}
          />
        )}
        <FormTextField
          control={control}
          name="description"
          variant="prose"
          label={t('fields.description')}
          placeholder={tCommon('optional')}
        />
      </>
    ),
  };
  return (
    <GuidedForm
      title={t(list ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="filterLists.edit"
      isEdit={list !== undefined}
      schema={list ? editListFormSchema : newListFormSchema}
      initialValues={{ name: list?.name ?? '', description: list?.description ?? '' }}
      steps={[step]}
      describeValues={({ name, description }) => [
        { label: tCommon('name'), value: name },
        { label: t('fields.description'), value: description },
      ]}
      describeEffect={({ name }) => ({
        sentence: t(list ? 'form.updateEffect' : 'form.createEffect', { name }),
        emphasis: [name],
      })}
      createChanges={(values, mergeRemoteValues) => [
        list ? buildUpdateChange(scope, list, mergeRemoteValues) : buildCreateChange(scope, values),
      ]}
      locateError={error => locateErrorByPointer(error, { '/name': 'name' })}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const ipListFormPage = defineFormPage('ipListForm', IpListForm);
