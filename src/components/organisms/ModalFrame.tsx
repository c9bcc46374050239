import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTranslator } from '../../i18n';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { HStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { PaneProvider, useWindowLayout } from './layout';

const t = getTranslator('common');

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface ModalFrameProps {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** Text at the end of the header, such as the step count. */
  caption?: string;
}

/** The frame of a modal route: the whole window on a phone, and a centered card on a tablet. */
export function ModalFrame({
  title,
  onClose,
  closeLabel = t('cancel'),
  caption,
  children,
}: PropsWithChildren<ModalFrameProps>): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isTwoPane: isCard } = useWindowLayout();
  const verticalMargin = Math.max(
    insets.top,
    insets.bottom,
    spacing.md,
    (frame.height - sizes.dialogHeight) / 2,
  );
  const pane = isCard
    ? { width: sizes.dialog, bottomOffset: verticalMargin, insets: NO_INSETS }
    : { insets: {} };
  return (
    <View style={[styles.window, isCard && [styles.scrim, { paddingVertical: verticalMargin }]]}>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.content, isCard ? styles.card : { paddingTop: insets.top }]}
      >
        <HStack style={styles.header}>
          <Touchable onPress={() => onClose()} style={styles.headerSide}>
            <Text color="accent" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {closeLabel}
            </Text>
          </Touchable>
          <Text
            role="heading"
            variant="navigationTitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Text
            variant="secondary"
            color="textMuted"
            align="right"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.headerSide}
          >
            {caption}
          </Text>
        </HStack>
        <PaneProvider {...pane}>{children}</PaneProvider>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: { flex: 1 },
  scrim: { alignItems: 'center', backgroundColor: colors.scrim },
  content: { flex: 1, backgroundColor: colors.background },
  card: {
    width: sizes.dialog,
    paddingTop: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  header: { minHeight: sizes.row, paddingHorizontal: spacing.screen },
  headerSide: { minWidth: sizes.heroTile },
  title: { flex: 1 },
}));
