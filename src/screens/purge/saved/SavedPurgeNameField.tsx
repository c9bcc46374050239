import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { TextFieldProps } from '../../../components';
import { createRequiredTextSchema, FormTextField } from '../../../containers';
import type { Zone } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import type { SavedPurge } from '../../../store/purge/savedPurgesSlice';
import { useSavedPurges } from './useSavedPurges';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

const MAX_NAME_LENGTH = 40;

type NameForm = UseFormReturn<{ name: string }>;

/** A name must be unique within `zone`. `editedPurge` may keep its own. */
export function useSavedPurgeNameForm(zone: Zone, editedPurge?: SavedPurge): NameForm {
  const otherNames = useSavedPurges([zone])
    .filter(({ savedPurge }) => savedPurge.id !== editedPurge?.id)
    .map(({ savedPurge }) => savedPurge.name.toLowerCase());
  const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH).refine(
    name => !otherNames.includes(name.toLowerCase()),
    t('saved.duplicateName'),
  );
  return useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: editedPurge?.name ?? '' },
  });
}

export function SavedPurgeNameField({
  form,
  ...fieldProps
}: { form: NameForm } & Pick<TextFieldProps, 'hint' | 'onSubmitEditing'>): ReactElement {
  return (
    <FormProvider {...form}>
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="name"
        variant="prose"
        label={tCommon('name')}
        placeholder={t('saved.namePlaceholder')}
      />
    </FormProvider>
  );
}
