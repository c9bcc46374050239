import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** `flush` has no padding, for rows that bring their own. */
  variant?: 'padded' | 'flush';
}

export function Card({ variant = 'padded', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, variant === 'padded' && styles.padded, style]} />
  );
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.card, gap: spacing.sm },
  separator: { height: sizes.border, backgroundColor: colors.border },
}));
