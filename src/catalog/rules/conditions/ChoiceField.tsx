import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Field,
  HStack,
  Icon,
  MultiPickerSheet,
  Text,
  Touchable,
  useFieldStyles,
  type Option,
} from '../../../components';
import { spacing } from '../../../theme';

interface ChoiceFieldProps {
  /** Also titles the picker, and is the placeholder. */
  label: string;
  error?: string;
  options: readonly Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

/** Shows the chosen options as badges, and opens a picker for them. */
export function ChoiceField({
  label,
  error,
  options,
  values,
  onChange,
}: ChoiceFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  // The order is fixed when the picker opens, so that no row moves under the user's finger.
  const [pickerOptions, setPickerOptions] = useState(options);
  const chosenOptions = [...new Set(values)].map(
    value => options.find(option => option.value === value) ?? { value, label: value },
  );

  function openPicker(): void {
    setPickerOptions([...chosenOptions, ...options.filter(({ value }) => !values.includes(value))]);
    setIsOpen(true);
  }

  return (
    <Field error={error}>
      <Touchable
        aria-label={[label, ...chosenOptions.map(option => option.label)].join(', ')}
        onPress={openPicker}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
      >
        <HStack gap="xs" canWrap isFlexible style={styles.badges}>
          {chosenOptions.length === 0 && <Text color="textSubtle">{label}</Text>}
          {chosenOptions.map(option => (
            <Badge key={option.value} label={option.label} tone="accent" />
          ))}
        </HStack>
        <Icon icon={Plus} color="accent" />
      </Touchable>
      <MultiPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={pickerOptions}
        values={values}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ badges: { paddingVertical: spacing.sm } });
