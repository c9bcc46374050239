import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const foreground = isDisabled ? 'textSubtle' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon icon={icon} size="medium" color={foreground} />}
      <Text variant="secondary" color={foreground} isStrong>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
