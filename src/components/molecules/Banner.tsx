import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, toneColors, useColors, type Tone } from '../../theme';
import { Icon, type LucideIcon } from '../atoms/Icon';
import { HStack, VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { TextButton, type TextButtonProps } from '../atoms/TextButton';
import { useAnnouncement } from '../atoms/useAnnouncement';

export interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  /** Beside a one-line banner, and below the text of a banner with a `title`. */
  action?: TextButtonProps;
  /** Announces the banner to screen readers when it appears. */
  isAlert?: boolean;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleX,
};

export function Banner({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  action,
  isAlert,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  const hasTitle = title !== undefined;
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <HStack align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <VStack style={styles.padded}>
        <Icon icon={icon} color={foreground} />
      </VStack>
      <VStack gap="none" align="flex-start" isFlexible>
        <VStack
          accessible
          role={isAlert ? 'alert' : undefined}
          gap="xxs"
          style={[styles.padded, styles.texts, hasTitle && action && styles.aboveAction]}
        >
          {hasTitle && (
            <Text variant="secondary" color={foreground} isStrong>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        </VStack>
        {action && hasTitle && <TextButton color={foreground} {...action} />}
      </VStack>
      {action && !hasTitle && <TextButton color={foreground} {...action} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.button,
    paddingHorizontal: spacing.card,
    gap: spacing.sm + spacing.xxs,
  },
  padded: { paddingVertical: spacing.md },
  texts: { alignSelf: 'stretch' },
  aboveAction: { paddingBottom: spacing.none },
});
