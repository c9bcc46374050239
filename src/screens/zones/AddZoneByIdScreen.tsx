import { zodResolver } from '@hookform/resolvers/zod';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  IconButton,
  ListRow,
  ModalFrame,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components';
import {
  createNormalizedTextSchema,
  DiscardGuard,
  FormTextField,
  RateLimitBanner,
  useCloseOnSuccess,
} from '../../containers';
import { toProviderError } from '../../core/errors/providerError';
import { extractHostname, formatHostname } from '../../core/network/hostname';
import { normalizeToken } from '../../core/token/normalizeToken';
import { useAccountScope, useAppDispatch, useAppSelector, useExclusiveTask } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatError } from '../../i18n/describeError';
import { selectActiveConnection } from '../../store/connections/connectionsSlice';
import { addManualZone, removeManualZone } from '../../store/zones/manualZoneThunks';
import type { ScreenProps } from '../../types/routes';

const t = getTranslator('zones');

// A zone id is copied from the same places as a token, with the same wrapping.
function normalizeZoneId(input: string): string | undefined {
  return /^[0-9a-f]{32}$/.exec(normalizeToken(input).toLowerCase())?.[0];
}

const schema = z.object({
  id: createNormalizedTextSchema(normalizeZoneId, t('addById.invalidZoneId')),
  name: createNormalizedTextSchema(extractHostname, t('addById.invalidDomain')).includes(
    '.',
    t('addById.invalidDomain'),
  ),
});

export function AddZoneByIdScreen({ navigation }: ScreenProps<'AddZoneById'>): ReactElement {
  const dispatch = useAppDispatch();
  const { connectionId, accountId } = useAccountScope();
  const manualZones = useAppSelector(selectActiveConnection)?.manualZones ?? [];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { id: '', name: '' },
    mode: 'onTouched',
  });
  const { isRunning, runTask } = useExclusiveTask();
  const [isSaved, setIsSaved] = useState(false);
  useCloseOnSuccess(isSaved, t('addById.added'));

  async function addZone(values: z.infer<typeof schema>): Promise<void> {
    try {
      const mismatch = await dispatch(addManualZone(connectionId, { ...values, accountId }));
      if (mismatch === null) {
        setIsSaved(true);
      } else {
        form.setError('id', { message: t('addById.otherDomain', mismatch) });
      }
    } catch (caughtError) {
      const error = toProviderError(caughtError);
      form.setError('id', {
        message: error.kind === 'notFound' ? t('addById.unknownZone') : formatError(error),
      });
    }
  }

  const submitForm = (): void => void runTask(form.handleSubmit(addZone));

  return (
    <ModalFrame title={t('addById.title')} onClose={() => navigation.goBack()}>
      <Screen
        footer={<Button label={t('addById.submit')} isLoading={isRunning} onPress={submitForm} />}
      >
        <Text color="textMuted">{t('addById.introduction')}</Text>
        <FormProvider {...form}>
          <FormTextField
            control={form.control}
            name="name"
            keyboardType="url"
            label={t('addById.domain')}
            placeholder={t('addById.domainPlaceholder')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('id')}
          />
          <FormTextField
            control={form.control}
            name="id"
            variant="code"
            label={t('addById.zoneId')}
            hint={t('addById.zoneIdHint')}
            onSubmitEditing={submitForm}
          />
        </FormProvider>
        <RateLimitBanner />
        {manualZones.length > 0 && (
          <Section title={t('addById.addedZones')}>
            <RowGroup>
              {manualZones.map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={formatHostname(name)}
                  subtitle={id}
                  subtitleVariant="mono"
                  control={
                    <IconButton
                      icon={X}
                      label={t('addById.forget', { zoneName: formatHostname(name) })}
                      onPress={() => dispatch(removeManualZone(connectionId, id))}
                    />
                  }
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </Screen>
      <DiscardGuard isActive={form.formState.isDirty && !isSaved} />
    </ModalFrame>
  );
}
