import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { filterBySearchText } from '../../core/text/search';
import { getTranslator } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../atoms/Button';
import { Card, Separator } from '../atoms/Card';
import { Text } from '../atoms/Text';
import type { Option, OptionValue } from '../molecules/option';
import { OptionRow } from '../molecules/OptionRow';
import { SearchField } from '../molecules/SearchField';
import { Sheet } from './Sheet';

const t = getTranslator('common');

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  role: 'radio' | 'checkbox';
  checkedValues: readonly (Value | undefined)[];
  onPress: (value: Value) => void;
}

// FlatList, because FlashList cannot size itself to its content.
function OptionList<Value extends OptionValue>({
  options,
  role,
  checkedValues,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField value={searchText} onChangeText={setSearchText} />
      )}
      <Card variant="flush" style={styles.card}>
        <FlatList
          data={filterBySearchText(
            options,
            searchText,
            option => `${option.label} ${option.description ?? ''}`,
          )}
          keyExtractor={option => String(option.value)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={16}
          windowSize={5}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={
            <Text color="textMuted" align="center" style={styles.empty}>
              {searchText === '' ? t('nothingToChoose') : t('search.noMatch', { searchText })}
            </Text>
          }
          renderItem={({ item }) => (
            <OptionRow
              option={item}
              role={role}
              isChecked={checkedValues.includes(item.value)}
              onPress={() => onPress(item.value)}
            />
          )}
        />
      </Card>
    </>
  );
}

interface PickerProps<Value extends OptionValue> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
}

interface PickerSheetProps<Value extends OptionValue> extends PickerProps<Value> {
  value: Value | undefined;
  /** Called once the sheet has closed, so it may navigate or open another sheet. */
  onSelect: (value: Value) => void;
  footer?: ReactNode;
  onHidden?: () => void;
}

export function PickerSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  onHidden,
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const pendingValue = useRef<Value>(undefined);
  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      onHidden={() => {
        if (pendingValue.current !== undefined) {
          onSelect(pendingValue.current);
          pendingValue.current = undefined;
        }
        onHidden?.();
      }}
    >
      <OptionList
        options={options}
        role="radio"
        checkedValues={[value]}
        onPress={pressedValue => {
          pendingValue.current = pressedValue;
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

interface MultiPickerSheetProps<Value extends OptionValue> extends PickerProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiPickerSheet<Value extends OptionValue>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiPickerSheetProps<Value>): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      footer={<Button label={t('done')} onPress={sheetProps.onClose} />}
    >
      <OptionList
        options={options}
        role="checkbox"
        checkedValues={values}
        onPress={value =>
          onChange(
            values.includes(value) ? values.filter(other => other !== value) : [...values, value],
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 }, empty: { padding: spacing.xl } });
