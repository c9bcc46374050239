import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, toneColors, useColors, type Tone } from '../../theme';

interface MeterProps {
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
}

/** A decorative bar. State its value in text beside it. */
export function Meter({ ratio, tone = 'accent' }: MeterProps): ReactElement {
  const colors = useColors();
  const percentage = Math.min(Math.max(ratio || 0, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors[toneColors[tone].foreground] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: sizes.progressBar, borderRadius: radius.pill } });
