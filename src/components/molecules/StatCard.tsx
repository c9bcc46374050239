import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, typography, type Tone } from '../../theme';
import { Card } from '../atoms/Card';
import type { LucideIcon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { SkeletonBlock } from '../atoms/SkeletonBlock';
import { HStack, VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface StatCardProps {
  /** `undefined` shows a skeleton. */
  value: string | undefined;
  label: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
}

/** One figure with its label. Cards in an `HStack` with `align="stretch"` share the width equally. */
export function StatCard({
  value,
  label,
  caption,
  icon,
  tone,
  onPress,
}: StatCardProps): ReactElement {
  const card = (
    <Card style={styles.card}>
      <HStack justify="space-between">
        {value === undefined ? (
          <SkeletonBlock width={sizes.touchTarget} height={typography.figure.fontSize} />
        ) : (
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
        {icon && <IconTile icon={icon} tone={tone} />}
      </HStack>
      <VStack gap="none">
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSubtle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </Text>
        )}
      </VStack>
    </Card>
  );
  if (onPress === undefined) {
    return (
      <VStack accessible isFlexible>
        {card}
      </VStack>
    );
  }
  return (
    <Touchable
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.target}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { flex: 1 }, card: { flexGrow: 1 } });
