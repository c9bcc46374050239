import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shares the free width of its row in place of part of its padding. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  isFlexible,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textMuted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
    >
      <View style={[styles.chip, isFlexible && styles.flexibleChip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size="medium" color={color} />}
        <Text
          variant="secondary"
          color={color}
          isStrong
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="small" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  flexibleTarget: { flexGrow: 1 },
  flexibleChip: { paddingHorizontal: spacing.sm - sizes.border },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
