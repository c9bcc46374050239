import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radius, sizes, spacing, useColors, type ColorName } from '../../theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** A short outlined tag after the label. */
  tag?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { background: ColorName; foreground: ColorName }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onDanger' },
  disabled: { background: 'surfaceMuted', foreground: 'textSubtle' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  tag,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  accessibilityHint,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size="medium" color={foreground} />}
      <Text
        variant={size === 'compact' ? 'secondary' : 'body'}
        color={foreground}
        align="center"
        isStrong
      >
        {label}
      </Text>
      {tag !== undefined && (
        <View style={[styles.tag, { borderColor: colors[foreground] }]}>
          <Text
            variant="caption"
            color={foreground}
            isStrong
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {tag}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.button,
    borderRadius: radius.button,
    paddingHorizontal: spacing.screen,
  },
  compact: { borderRadius: radius.input, paddingHorizontal: spacing.card },
  tag: {
    borderWidth: sizes.border,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm - sizes.border,
    paddingVertical: sizes.border,
  },
});
