import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, motion, radius, spacing } from '../../theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TIMING = { duration: motion.durationMs };

/** The drawing of a switch. The row around it is the control. */
export function SwitchIndicator({
  isOn,
  isDisabled,
}: {
  isOn: boolean;
  isDisabled?: boolean;
}): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: motion.pressedOpacity },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
}));
