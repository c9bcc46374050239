import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, sizes } from '../../theme';
import { HStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

/** The large title of a tab's first screen. `children` sit at its end. */
export function PageTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <HStack gap="md" justify="space-between" style={styles.row}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  title: { flexShrink: 0 },
});
