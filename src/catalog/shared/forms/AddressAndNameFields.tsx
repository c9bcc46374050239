import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../../containers';
import { getTranslator } from '../../../i18n';

const t = getTranslator('common');

interface AddressAndNameFieldsProps {
  addressLabel: string;
  addressHint: string;
  nameHint: string;
  descriptionLabel: string;
}

/** Edits the `address`, `name` and optional `description` of the enclosing `GuidedForm`. */
export function AddressAndNameFields({
  addressLabel,
  addressHint,
  nameHint,
  descriptionLabel,
}: AddressAndNameFieldsProps): ReactElement {
  const { control } = useFormContext<Record<'address' | 'name' | 'description', string>>();
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        variant="code"
        keyboardType="url"
        label={addressLabel}
        hint={addressHint}
      />
      <FormTextField control={control} name="name" label={t('name')} hint={nameHint} />
      <FormTextField
        control={control}
        name="description"
        variant="prose"
        label={descriptionLabel}
        placeholder={t('optional')}
      />
    </>
  );
}
