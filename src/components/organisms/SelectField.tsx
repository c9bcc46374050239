import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTranslator } from '../../i18n';
import { spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { Field, useFieldStyles, type FieldProps } from '../molecules/Field';
import type { Option, OptionValue } from '../molecules/option';
import { MultiPickerSheet, PickerSheet } from './PickerSheet';

const t = getTranslator('common');

export interface SelectProps<Value extends OptionValue> extends FieldProps {
  label: string;
  /** The label still titles the picker and names the control for screen readers. */
  isLabelHidden?: boolean;
  placeholder?: string;
  options: readonly Option<Value>[];
}

function SelectTrigger<Value extends OptionValue>({
  label,
  isLabelHidden,
  hint,
  error,
  placeholder = t('choose'),
  options,
  values,
  onPress,
}: SelectProps<Value> & { values: readonly Value[]; onPress: () => void }): ReactElement {
  const fieldStyles = useFieldStyles();
  const text = values
    .map(value => options.find(option => option.value === value)?.label ?? value)
    .join(', ');
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
      >
        <Text color={text ? 'text' : 'textSubtle'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon icon={ChevronDown} size="medium" />
      </Touchable>
    </Field>
  );
}

export function SelectField<Value extends OptionValue>({
  value,
  onChange,
  ...selectProps
}: SelectProps<Value> & {
  value: Value | undefined;
  onChange: (value: Value) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectTrigger
        {...selectProps}
        values={value === undefined ? [] : [value]}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={selectProps.label}
        options={selectProps.options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

export function MultiSelectField<Value extends OptionValue>({
  values,
  onChange,
  ...selectProps
}: SelectProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectTrigger {...selectProps} values={values} onPress={() => setIsOpen(true)} />
      <MultiPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={selectProps.label}
        options={selectProps.options}
        values={values}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.sm } });
