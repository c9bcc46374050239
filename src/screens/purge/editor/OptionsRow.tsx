import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, type Control } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { Button, RowGroup, Sheet, Text, ValueRow, VStack } from '../../../components';
import { FormChips, FormSelect, FormSwitchRow, FormTextField } from '../../../containers';
import { getMaxTargetCount } from '../../../core/purge/purgeRequest';
import { getTranslator } from '../../../i18n';
import { COUNTRY_OPTIONS } from '../../../i18n/countries';
import { formatPurgeOptions } from '../presentation';
import { optionsSchema, toOptionsValues, toPurgeOptions, type OptionsValues } from './optionsForm';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

const MAX_ORIGIN_LENGTH = 300;
const DEVICE_TYPE_OPTIONS = optionsSchema.shape.deviceType.options.map(value => ({
  value,
  label: value === '' ? tCommon('notSet') : t(`options.deviceTypes.${value}`),
}));
const VARIANT_COUNTRY_OPTIONS = [{ value: '', label: tCommon('notSet') }, ...COUNTRY_OPTIONS];

function VariantFields({
  control,
  onTextFieldFocus,
}: {
  control: Control<OptionsValues>;
  onTextFieldFocus: () => void;
}): ReactElement {
  return (
    <>
      <VStack gap="xxs">
        <Text role="heading" isStrong>
          {t('options.variantTitle')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('options.variantHint')}
        </Text>
      </VStack>
      <FormChips
        control={control}
        name="deviceType"
        label={t('options.deviceType')}
        hint={t('options.deviceTypeHint', {
          max: getMaxTargetCount({ variant: { deviceType: 'all' } }),
        })}
        options={DEVICE_TYPE_OPTIONS}
      />
      <FormSelect
        control={control}
        name="country"
        label={t('options.country')}
        options={VARIANT_COUNTRY_OPTIONS}
      />
      <FormTextField
        control={control}
        name="language"
        label={t('options.language')}
        placeholder={t('options.languagePlaceholder')}
        onFocus={onTextFieldFocus}
      />
      <FormTextField
        control={control}
        name="origin"
        label={t('options.origin')}
        hint={t('options.originHint')}
        inputMode="url"
        maxLength={MAX_ORIGIN_LENGTH}
        onFocus={onTextFieldFocus}
      />
    </>
  );
}

/** Summarizes the options of a purge, and edits them in a sheet. Closing the sheet applies them. */
export function OptionsRow({ editor }: { editor: PurgeEditor }): ReactElement {
  const { options } = editor.draft;
  const [isOpen, setIsOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFocusedTextField = useRef(false);
  const form = useForm<OptionsValues>({
    resolver: zodResolver(optionsSchema),
    mode: 'onBlur',
    defaultValues: toOptionsValues(options),
  });
  const applyOptions = form.handleSubmit(values => {
    editor.updateDraft({ options: toPurgeOptions(values) });
    setIsOpen(false);
  });

  // The keyboard shortens the sheet, whose last controls are the text fields.
  function revealTextFields(): void {
    if (hasFocusedTextField.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <FormProvider {...form}>
      <ValueRow
        label={t('options.title')}
        value={formatPurgeOptions(options) || t('options.standard')}
        onPress={() => {
          form.reset(toOptionsValues(options));
          hasFocusedTextField.current = false;
          setIsOpen(true);
        }}
      />
      <Sheet
        isVisible={isOpen}
        isScrollable={false}
        title={t('options.title')}
        onClose={() => void applyOptions()}
        footer={<Button label={tCommon('done')} onPress={() => void applyOptions()} />}
      >
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={revealTextFields}
        >
          <VStack>
            <RowGroup>
              <FormSwitchRow
                control={form.control}
                name="isInvalidation"
                title={t('options.invalidation')}
                subtitle={t('options.invalidationHint')}
              />
            </RowGroup>
            {editor.mode === 'files' && (
              <VariantFields
                control={form.control}
                onTextFieldFocus={() => {
                  hasFocusedTextField.current = true;
                }}
              />
            )}
          </VStack>
        </ScrollView>
      </Sheet>
    </FormProvider>
  );
}
