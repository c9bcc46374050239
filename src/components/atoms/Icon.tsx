import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { iconSizes, useColors, type ColorName } from '../../theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** Without it the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({
  icon: IconComponent,
  size = 'regular',
  color = 'textSubtle',
  label,
}: IconProps): ReactElement {
  const colors = useColors();
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View {...accessibilityProps}>
      <IconComponent size={iconSizes[size]} color={colors[color]} />
    </View>
  );
}
