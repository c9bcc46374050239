import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HStack, useScreenPadding } from '../../components';
import { createThemedStyles, radius, spacing } from '../../theme';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <HStack aria-hidden gap="xs" style={[styles.track, useScreenPadding()]}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { paddingBottom: spacing.md },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  reached: { backgroundColor: colors.accent },
}));
