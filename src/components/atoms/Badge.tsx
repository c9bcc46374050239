import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
  toneColors,
  useColors,
  type Tone,
} from '../../theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

export interface Status {
  label: string;
  tone: Tone;
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Marks the badge as a state rather than a category. */
  hasDot?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, hasDot }: BadgeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <Icon icon={icon} size="small" color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        isStrong
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + sizes.border,
    maxWidth: '100%',
    borderRadius: radius.input,
    paddingHorizontal: spacing.sm + sizes.border,
    paddingVertical: spacing.xs,
  },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
