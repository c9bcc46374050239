import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { Banner, Chip, Field, HStack, VStack } from '../../components';
import { FormSelect } from '../../containers';
import { EDITABLE_DNS_TYPES, type EditableDnsType } from '../../core/dns/dnsRecord';
import { formatHostname, isHostnameInZone } from '../../core/network/hostname';
import type { Zone } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { spacing } from '../../theme';
import { useScaledPaneWidth } from '../zoneDetail/useScaledPaneWidth';
import type { FormCheck } from './checkFormValues';
import { splitPastedContent, type RecordFormValues } from './formValues';
import { CAA_TAG_OPTIONS } from './presentation';
import { ProxyAndTtlFields } from './ProxyAndTtlFields';
import { RecordTextField } from './RecordTextField';

const t = getTranslator('dns');
const tCommon = getTranslator('common');

// Below it, four equal columns are too narrow for CNAME.
const MIN_PANE_WIDTH_FOR_TYPE_GRID = 370;

const KEYBOARD_TYPES: Partial<Record<EditableDnsType, KeyboardTypeOptions>> = {
  // The decimal pad of iOS has a comma in place of the dot in many regions.
  A: Platform.select({ android: 'numeric', default: 'numbers-and-punctuation' }),
  AAAA: 'ascii-capable',
  TXT: 'default',
  CAA: 'ascii-capable',
};

interface RecordFieldsProps {
  zone: Zone;
  values: RecordFormValues;
  check: FormCheck;
}

function TypeField({ selectedType }: { selectedType: EditableDnsType }): ReactElement {
  const { setValue } = useFormContext<RecordFormValues>();
  const isGrid = useScaledPaneWidth() >= MIN_PANE_WIDTH_FOR_TYPE_GRID;
  return (
    <Field label={t('fields.type')} hint={t(`types.${selectedType}.purpose`)}>
      <View role="radiogroup" aria-label={t('fields.type')} style={styles.typeGrid}>
        {EDITABLE_DNS_TYPES.map(type => (
          <View key={type} style={[styles.typeCell, isGrid && styles.quarterWidth]}>
            <Chip
              label={type}
              isSelected={type === selectedType}
              onPress={() => setValue('type', type)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

function NameField({ zone, values, check }: RecordFieldsProps): ReactElement {
  const typedName = formatHostname(values.name.trim().toLowerCase().replace(/\.$/, ''));
  const isRelative = typedName !== '@' && !isHostnameInZone(typedName, zone.displayName);
  const instruction =
    values.type === 'SRV'
      ? t('form.serviceNameHint')
      : t('form.nameHint', { zoneName: zone.displayName });
  const preview = t('form.fullName', { name: formatHostname(check.record.name) });
  return (
    <RecordTextField
      name="name"
      label={t('fields.name')}
      hint={check.errors.name ? instruction : preview}
      error={check.errors.name}
      suffix={isRelative ? `.${zone.displayName}` : undefined}
      keyboardType="email-address"
    />
  );
}

function AnswerFields({ values: { type }, check: { errors } }: RecordFieldsProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<RecordFormValues>();

  function distributePastedContent(): void {
    const splitValues = splitPastedContent(getValues());
    for (const name of ['content', 'priority', 'weight', 'port', 'flags', 'tag'] as const) {
      setValue(name, splitValues[name]);
    }
  }

  function renderNumberField(
    name: 'priority' | 'weight' | 'port' | 'flags',
    hint?: string,
  ): ReactElement {
    return (
      <RecordTextField
        name={name}
        label={t(`fields.${name}`)}
        hint={hint}
        error={errors[name]}
        keyboardType="number-pad"
      />
    );
  }

  return (
    <>
      {type === 'CAA' && (
        <FormSelect
          control={control}
          name="tag"
          label={t('fields.tag')}
          options={CAA_TAG_OPTIONS}
        />
      )}
      <RecordTextField
        name="content"
        label={t(`types.${type}.content`)}
        placeholder={t(`types.${type}.example`)}
        error={errors.content}
        variant="code"
        multiline={type === 'TXT'}
        keyboardType={KEYBOARD_TYPES[type] ?? 'url'}
        onBlur={distributePastedContent}
      />
      {type === 'MX' && renderNumberField('priority', t('form.priorityHint'))}
      {type === 'CAA' && renderNumberField('flags', t('form.flagsHint'))}
      {type === 'SRV' && (
        <HStack align="flex-start">
          <VStack isFlexible>{renderNumberField('priority')}</VStack>
          <VStack isFlexible>{renderNumberField('weight')}</VStack>
          <VStack isFlexible>{renderNumberField('port')}</VStack>
        </HStack>
      )}
    </>
  );
}

export function RecordFields(props: RecordFieldsProps): ReactElement {
  const { values, check } = props;
  return (
    <VStack gap="card">
      <TypeField selectedType={values.type} />
      <NameField {...props} />
      <AnswerFields {...props} />
      <ProxyAndTtlFields values={values} check={check} />
      {check.warnings.map(warning => (
        <Banner key={warning} isAlert tone="warning" message={warning} />
      ))}
      <RecordTextField
        name="comment"
        label={t('fields.comment')}
        placeholder={tCommon('optional')}
        error={check.errors.comment}
        variant="prose"
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  typeGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs + spacing.xxs,
    marginVertical: -spacing.xs,
  },
  typeCell: { flexGrow: 1 },
  quarterWidth: { flexBasis: '22%' },
});
