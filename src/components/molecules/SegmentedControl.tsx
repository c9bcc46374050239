import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import type { Option } from './option';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                color={isSelected ? 'text' : 'textMuted'}
                isStrong
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radius.input, backgroundColor: colors.surfaceMuted },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.border}` },
}));
