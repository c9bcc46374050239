import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { HStack, TextButton, VStack, type Option } from '../../../components';
import { FormSelect } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { getPickerHint, useOpenPage } from '../../shared';
import { destinationFormPage } from './DestinationForm';
import type { EmailRuleValues } from './formValues';
import { destinationsQuery } from './queries';

const t = getTranslator('emailRouting');

export function DestinationField({
  scope,
  control,
}: {
  scope: AccountScope;
  control: Control<EmailRuleValues>;
}): ReactElement {
  const openPage = useOpenPage();
  const destinations = useOptionalProviderQuery(destinationsQuery, scope);
  const { field } = useController({ control, name: 'destination' });
  const options: Option[] = (destinations.data ?? []).map(({ email, verified }) => ({
    value: email,
    label: email,
    description: verified ? undefined : t('destinations.pending'),
    isDisabled: !verified,
  }));
  const isUnlisted = field.value !== '' && options.every(({ value }) => value !== field.value);
  return (
    <VStack gap="xs">
      <FormSelect
        control={control}
        name="destination"
        label={t('fields.destination')}
        hint={getPickerHint(destinations) ?? t('form.destinationHint')}
        options={isUnlisted ? [...options, { value: field.value, label: field.value }] : options}
      />
      <HStack gap="card" rowGap="none" canWrap>
        <TextButton
          icon={Plus}
          label={t('destinations.add')}
          onPress={() => openPage(destinationFormPage, { scope })}
        />
        {options.some(({ isDisabled }) => isDisabled) && (
          <TextButton
            icon={RefreshCw}
            label={t('form.checkDestinations')}
            isDisabled={destinations.isFetching}
            onPress={() => void destinations.refetch()}
          />
        )}
      </HStack>
    </VStack>
  );
}
