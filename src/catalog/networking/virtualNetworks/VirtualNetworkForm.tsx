import type { ReactElement } from 'react';

import { FormTextField, GuidedForm, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { VirtualNetwork } from '../../../services/provider/privateNetworks';
import { defineFormPage } from '../../shared';
import { buildCreateChange, buildUpdateChange } from './changes';
import { networkFormSchema, toFormValues, type NetworkFormValues } from './formValues';

const t = getTranslator('virtualNetworks');
const tCommon = getTranslator('common');

const nameStep: FormStep<NetworkFormValues> = {
  question: t('form.question'),
  fieldNames: ['name', 'comment'],
  render: ({ control }) => (
    <>
      <FormTextField
        control={control}
        name="name"
        label={tCommon('name')}
        hint={t('form.nameHint')}
      />
      <FormTextField
        control={control}
        name="comment"
        variant="prose"
        label={t('comment')}
        placeholder={tCommon('optional')}
      />
    </>
  ),
};

function VirtualNetworkForm({
  scope,
  network,
}: {
  scope: AccountScope;
  network?: VirtualNetwork;
}): ReactElement {
  return (
    <GuidedForm
      title={t(network ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="networks.edit"
      isEdit={network !== undefined}
      schema={networkFormSchema}
      initialValues={toFormValues(network)}
      steps={[nameStep]}
      describeValues={({ name, comment }) => [
        { label: tCommon('name'), value: name },
        { label: t('comment'), value: comment },
      ]}
      describeEffect={({ name }) => ({
        sentence: t(network ? 'form.updateEffect' : 'form.createEffect', { name }),
        emphasis: [name],
      })}
      createChanges={(values, mergeRemoteValues) => [
        network
          ? buildUpdateChange(scope, network, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      locateError={({ httpStatus }) =>
        httpStatus === 409 ? { fieldName: 'name', message: t('form.duplicate') } : undefined
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const virtualNetworkFormPage = defineFormPage('virtualNetworkForm', VirtualNetworkForm);
