import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Chip } from '../atoms/Chip';
import type { Option, OptionValue } from './option';

interface ChipGroupProps<Value extends OptionValue> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` extends into the screen margins. `fill` fits the row first, and scrolls if it cannot. */
  layout?: 'scroll' | 'fill' | 'wrap';
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, styles[layout]]}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isFlexible={layout === 'fill'}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === 'wrap') {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={layout === 'fill' && styles.fillContent}
    >
      {chips}
    </ScrollView>
  );
}

// The negative vertical margins offset the part of each touch target that is outside its chip.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.xs + sizes.border },
  wrap: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  scroll: { paddingHorizontal: spacing.screen },
  fill: { flexGrow: 1, paddingHorizontal: spacing.screen },
  fillContent: { flexGrow: 1 },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -spacing.xs,
  },
});
