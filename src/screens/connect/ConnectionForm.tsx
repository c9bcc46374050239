import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, Screen, Text } from '../../components';
import { DiscardGuard, FormTextField, RateLimitBanner } from '../../containers';
import { useAppDispatch, useExclusiveTask } from '../../hooks';
import { getTranslator } from '../../i18n';
import { addConnection } from '../../store/connections/connectionThunks';
import { inspectToken } from '../../store/connections/inspectToken';
import { TokenField } from './TokenField';
import { connectionLabelSchema, describeUnusableToken, tokenSchema } from './tokenForm';
import { TokenHelp } from './TokenHelp';

const t = getTranslator('connect');
const tCommon = getTranslator('common');

const schema = z.object({ label: connectionLabelSchema, token: tokenSchema });

/** Adds a connection. Success makes it the active one, which replaces this screen with the Dashboard. */
export function ConnectionForm({
  isOnboarding = false,
  children,
}: PropsWithChildren<{ isOnboarding?: boolean }>): ReactElement {
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: '', token: '' },
    mode: 'onTouched',
  });

  async function connect({ label, token }: z.infer<typeof schema>): Promise<void> {
    const inspection = await dispatch(inspectToken(token));
    if (inspection.status !== 'usable') {
      form.setError('token', { message: describeUnusableToken(inspection) });
      return;
    }
    await dispatch(addConnection(label, inspection)).catch(() =>
      form.setError('token', { message: t('failure.notStored') }),
    );
  }

  const submitForm = (): void => void runTask(form.handleSubmit(connect));

  return (
    <FormProvider {...form}>
      <Screen
        hasTopInset={isOnboarding}
        footer={<Button label={t('connect')} isLoading={isRunning} onPress={submitForm} />}
      >
        {children}
        <Text color="textMuted">{t('introduction')}</Text>
        <FormTextField
          control={form.control}
          name="label"
          variant="prose"
          label={t('label')}
          placeholder={t('labelPlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('token')}
        />
        <TokenField onSubmit={submitForm} />
        <RateLimitBanner />
        <TokenHelp />
        <Text variant="caption" color="textSubtle" align="center" style={styles.notice}>
          {tCommon('independenceNotice')}
        </Text>
      </Screen>
      <DiscardGuard isActive={!isOnboarding && form.formState.isDirty} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 'auto' } });
