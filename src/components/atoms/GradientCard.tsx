import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradient, radius, spacing, ThemeContext } from '../../theme';

/** At most one per screen. Its children use the dark palette in both color schemes. */
export function GradientCard({ children }: PropsWithChildren): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={gradient.start} />
              <Stop offset="1" stopColor={gradient.end} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeContext value="dark">{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.screen,
    gap: spacing.sm,
    borderRadius: radius.hero,
    backgroundColor: gradient.start,
    overflow: 'hidden',
  },
});
