import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion, sizes } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size touch target that dims while pressed. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
});
