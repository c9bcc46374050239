import { useState, type ReactElement } from 'react';

import { Card, Meter, Text, useAnnouncement, VStack } from '../../../components';
import { GuidedForm, type FormEffect, type FormStep } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { IpList } from '../../../services/provider/ipLists';
import { defineFormPage } from '../../shared';
import { AddressFields } from './AddressFields';
import { buildAddItemsChange } from './changes';
import { addressesFormSchema, toEntries, type AddressesFormValues } from './formValues';
import { countRules, explainUsage, formatAddressCount, formatAddresses } from './presentation';
import { ipListItemsQuery } from './queries';

const t = getTranslator('ipLists');

// The API reports the stage of an operation, not how many items are done.
const STAGE_RATIOS = { pending: 1 / 3, running: 2 / 3 };

type Stage = keyof typeof STAGE_RATIOS;

const addressStep: FormStep<AddressesFormValues> = {
  question: t('addItems.question'),
  hint: t('addItems.hint'),
  fieldNames: ['inputText', 'comment'],
  render: (form, { inputText }) => <AddressFields form={form} inputText={inputText} />,
};

function OperationProgress({ stage }: { stage: Stage }): ReactElement {
  const label = t(`progress.${stage}`);
  useAnnouncement(label);
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <VStack gap="sm">
        <Text isStrong>{label}</Text>
        <Meter ratio={STAGE_RATIOS[stage]} />
        <Text variant="secondary" color="textMuted">
          {t('progress.hint')}
        </Text>
      </VStack>
    </Card>
  );
}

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
