import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ModalFrame, Screen } from '../../components';
import { DiscardGuard, FormTextField, useCloseOnSuccess } from '../../containers';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { connectionRenamed, selectConnection } from '../../store/connections/connectionsSlice';
import type { ScreenProps } from '../../types/routes';
import { connectionLabelSchema } from './tokenForm';

const t = getTranslator('settings');
const tCommon = getTranslator('common');
const tConnect = getTranslator('connect');

const schema = z.object({ label: connectionLabelSchema });

export function RenameConnectionScreen({
  navigation,
  route,
}: ScreenProps<'RenameConnection'>): ReactElement {
  const { connectionId } = route.params;
  const dispatch = useAppDispatch();
  const connection = useAppSelector(state => selectConnection(state, connectionId));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: connection?.label ?? '' },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const saveLabel = form.handleSubmit(({ label }) =>
    dispatch(connectionRenamed({ connectionId, label })),
  );
  useCloseOnSuccess(isSubmitSuccessful, t('connection.renamed'));

  return (
    <ModalFrame title={t('connection.rename')} onClose={() => navigation.goBack()}>
      <Screen footer={<Button label={tCommon('save')} onPress={() => void saveLabel()} />}>
        <FormProvider {...form}>
          <FormTextField
            control={form.control}
            name="label"
            variant="prose"
            autoFocus
            label={tConnect('label')}
            placeholder={tConnect('labelPlaceholder')}
            onSubmitEditing={() => void saveLabel()}
          />
        </FormProvider>
      </Screen>
      <DiscardGuard isActive={isDirty && !isSubmitSuccessful} />
    </ModalFrame>
  );
}
