import { useState, type ReactElement } from 'react';

import { GuidedForm, type FormEffect, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { IpList } from '../../../services/provider/ipLists';
import { defineFormPage } from '../../shared';
import { AddressFields } from './AddressFields';
import { buildAddItemsChange } from './changes';
import { addressesFormSchema, toEntries, type AddressesFormValues } from './formValues';
import { OperationProgress, type Stage } from './OperationProgress';
import { countRules, explainUsage, formatAddressCount, formatAddresses } from './presentation';
import { ipListItemsQuery } from './queries';

const t = getTranslator('ipLists');

const addressStep: FormStep<AddressesFormValues> = {
  question: t('addItems.question'),
  hint: t('addItems.hint'),
  fieldNames: ['inputText', 'comment'],
  render: (form, { inputText }) => <AddressFields form={form} inputText={inputText} />,
};

function AddAddressesForm({ scope, list }: { scope: AccountScope; list: IpList }): ReactElement {
  const { clock } = useServices();
  const [stage, setStage] = useState<Stage | null>(null);
  const { data: listedItems = [] } = useProviderQuery(ipListItemsQuery, {
    ...scope,
    listId: list.id,
  });

  function describeEffect(values: AddressesFormValues): FormEffect {
    const addedIps = new Set(toEntries(values, []).map(({ ip }) => ip));
    const listedCount = listedItems.filter(({ ip }) => addedIps.has(ip)).length;
    const addresses = formatAddressCount(addedIps.size);
    return {
      sentence: t('addItems.effect', { addresses, name: list.name }),
      emphasis: [addresses, list.name],
      warnings: [
        countRules(list) > 0 && explainUsage(list),
        listedCount > 0 && t('addItems.alreadyListed', { count: listedCount }),
      ],
    };
  }

  return (
    <GuidedForm
      title={t('addItems.title')}
      scope={scope}
      permission="filterLists.edit"
      schema={addressesFormSchema}
      initialValues={{ inputText: '', comment: '' }}
      steps={[addressStep]}
      describeValues={values => [
        { label: t('fields.addresses'), value: formatAddresses(toEntries(values, [])) },
        { label: t('fields.comment'), value: values.comment },
      ]}
      describeEffect={describeEffect}
      renderReviewDetails={() => stage !== null && <OperationProgress stage={stage} />}
      createChanges={values => [
        buildAddItemsChange(scope, list, toEntries(values, listedItems), {
          clock,
          onStatusChange: setStage,
        }),
      ]}
      submitLabel={t('addItems.submit')}
      successMessage={t('addItems.done')}
    />
  );
}

export const addAddressesFormPage = defineFormPage('ipListAddressesForm', AddAddressesForm);
