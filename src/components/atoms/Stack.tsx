import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  /** The vertical gap, also between wrapped lines. Defaults to `gap`. */
  rowGap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function VStack({
  gap = 'md',
  rowGap = gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {
          rowGap: spacing[rowGap],
          columnGap: spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function HStack({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <VStack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
