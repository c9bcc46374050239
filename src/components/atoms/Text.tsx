import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useColors, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStrong?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        { color: colors[color], textAlign: align },
        isStrong && styles.strong,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  strong: { fontWeight: '600' },
});
