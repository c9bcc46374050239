import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Badge } from '../atoms/Badge';
import { HStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { RowGroup } from './RowGroup';

/** Instructions for something that the user does outside the app. */
export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <HStack key={step} accessible gap="md" style={styles.step}>
          <Badge label={String(index + 1)} />
          <Text variant="secondary">{step}</Text>
        </HStack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
