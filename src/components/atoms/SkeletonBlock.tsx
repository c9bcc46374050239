import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radius, spacing, useColors } from '../../theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.card,
}: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{ width, height, borderRadius: radius.small, backgroundColor: colors.surfaceMuted }}
    />
  );
}
