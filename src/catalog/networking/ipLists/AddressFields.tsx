import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Banner, HStack, TextButton, VStack } from '../../../components';
import { FormTextField } from '../../../containers';
import { parseIpList } from '../../../core/ipList/parseIpList';
import { useServices } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { AddressesFormValues } from './formValues';
import { formatAddressCount, formatDiagnostics } from './presentation';

const t = getTranslator('ipLists');
const tCommon = getTranslator('common');

interface AddressFieldsProps {
  form: UseFormReturn<AddressesFormValues>;
  inputText: string;
}

export function AddressFields({ form, inputText }: AddressFieldsProps): ReactElement {
  const { clipboard } = useServices();
  const deferredText = useDeferredValue(inputText);
  const { entries, warnings } = useMemo(() => parseIpList(deferredText), [deferredText]);

  async function pasteAddresses(): Promise<void> {
    const parts = [inputText.trimEnd(), await clipboard.getText()];
    form.setValue('inputText', parts.filter(Boolean).join('\n'), { shouldValidate: true });
  }

  return (
    <>
      <VStack gap="none">
        <FormTextField
          control={form.control}
          name="inputText"
          variant="code"
          multiline
          keyboardType="numbers-and-punctuation"
          label={t('addItems.label')}
          placeholder={t('addItems.placeholder')}
          hint={
            entries.length > 0
              ? t('addItems.ready', { addresses: formatAddressCount(entries.length) })
              : undefined
          }
        />
        <HStack>
          <TextButton
            icon={ClipboardPaste}
            label={tCommon('paste')}
            onPress={() => void pasteAddresses()}
          />
        </HStack>
      </VStack>
      {warnings.length > 0 && (
        <Banner tone="neutral" message={formatDiagnostics(warnings, 'moreNotes')} />
      )}
      <FormTextField
        control={form.control}
        name="comment"
        variant="prose"
        label={t('fields.comment')}
        placeholder={tCommon('optional')}
        hint={t('addItems.commentHint')}
      />
    </>
  );
}
