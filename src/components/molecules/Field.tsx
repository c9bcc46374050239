import type { PropsWithChildren, ReactElement } from 'react';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useAnnouncement } from '../atoms/useAnnouncement';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <VStack gap="sm">
      {label !== undefined && (
        <Text variant="secondary" isStrong style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
          style={styles.text}
        >
          {error || hint}
        </Text>
      ) : null}
    </VStack>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  text: { paddingHorizontal: spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    borderRadius: radius.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
