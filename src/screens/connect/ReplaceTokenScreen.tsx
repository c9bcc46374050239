import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ConfirmDialog,
  EmphasizedText,
  ModalFrame,
  Screen,
  useHasOpenSheet,
} from '../../components';
import { DiscardGuard, RateLimitBanner, useCloseOnSuccess } from '../../containers';
import { useAppDispatch, useAppSelector, useExclusiveTask } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatList } from '../../i18n/format';
import { selectConnection } from '../../store/connections/connectionsSlice';
import { findUnreachableAccounts, replaceToken } from '../../store/connections/connectionThunks';
import { inspectToken, type UsableToken } from '../../store/connections/inspectToken';
import type { ScreenProps } from '../../types/routes';
import { TokenField } from './TokenField';
import { describeUnusableToken, tokenSchema } from './tokenForm';
import { TokenHelp } from './TokenHelp';

const t = getTranslator('connect');

const schema = z.object({ token: tokenSchema });

export function ReplaceTokenScreen({
  navigation,
  route,
}: ScreenProps<'ReplaceToken'>): ReactElement {
  const { connectionId } = route.params;
  const dispatch = useAppDispatch();
  const label = useAppSelector(state => selectConnection(state, connectionId)?.label ?? '');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { token: '' },
    mode: 'onTouched',
  });
  const { isRunning, runTask } = useExclusiveTask();
  const [unconfirmedToken, setUnconfirmedToken] = useState<UsableToken | null>(null);
  const [accountNames, setAccountNames] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const hasOpenSheet = useHasOpenSheet();
  useCloseOnSuccess(isSaved && !hasOpenSheet, t('replace.saved'));

  async function saveToken(usableToken: UsableToken): Promise<void> {
    setUnconfirmedToken(null);
    try {
      await dispatch(replaceToken(connectionId, usableToken));
      setIsSaved(true);
    } catch {
      form.setError('token', { message: t('failure.notStored') });
    }
  }

  async function checkToken({ token }: z.infer<typeof schema>): Promise<void> {
    const inspection = await dispatch(inspectToken(token, connectionId));
    if (inspection.status !== 'usable') {
      form.setError('token', { message: describeUnusableToken(inspection) });
      return;
    }
    const unreachableAccounts = await dispatch(
      findUnreachableAccounts(connectionId, inspection.inventory),
    );
    if (unreachableAccounts.length === 0) {
      await saveToken(inspection);
      return;
    }
    setAccountNames(
      formatList(
        unreachableAccounts.map(account => account.name),
        'or',
      ),
    );
    setUnconfirmedToken(inspection);
  }

  const submitForm = (): void => void runTask(form.handleSubmit(checkToken));

  return (
    <ModalFrame title={t('replace.title')} onClose={() => navigation.goBack()}>
      <Screen
        footer={<Button label={t('replace.submit')} isLoading={isRunning} onPress={submitForm} />}
      >
        <EmphasizedText
          color="textMuted"
          text={t('replace.introduction', { label })}
          emphasis={[label]}
        />
        <FormProvider {...form}>
          <TokenField onSubmit={submitForm} />
        </FormProvider>
        <RateLimitBanner />
        <TokenHelp />
      </Screen>
      <ConfirmDialog
        isVisible={unconfirmedToken !== null}
        title={t('replace.otherAccountsTitle')}
        message={t('replace.otherAccountsMessage', { accountNames, label })}
        emphasis={[accountNames]}
        confirmLabel={t('replace.otherAccountsConfirm')}
        onClose={() => setUnconfirmedToken(null)}
        onConfirm={() => unconfirmedToken && void runTask(() => saveToken(unconfirmedToken))}
      />
      <DiscardGuard isActive={form.formState.isDirty && !isSaved} />
    </ModalFrame>
  );
}
