import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { getTranslator } from '../../i18n';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { useWindowInsets, useWindowLayout } from './layout';
import { SheetScrollView } from './SheetScrollView';

const t = getTranslator('common');

export interface SheetPanelProps {
  /** Called by the backdrop, the drag handle and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set it to `false` when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The content of a sheet: at the bottom edge on a phone, and centered on a tablet. */
export function SheetPanel({
  onClose,
  title,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactElement {
  const styles = useStyles();
  const insets = useWindowInsets();
  const { isTwoPane: isCentered, isShort } = useWindowLayout();
  // In a short window a fixed footer would take all the space that the keyboard leaves.
  const isFooterFixed = !useKeyboardState(state => state.isVisible) || !isShort;
  const dragGesture = usePanGesture({
    runOnJS: true,
    onDeactivate: event => {
      if (event.translationY > sizes.touchTarget) {
        onClose();
      }
    },
  });
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.screen);
  return (
    <GestureHandlerRootView>
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.window,
          isCentered && styles.centeredWindow,
          { marginTop: insets.top + spacing.sm },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isCentered ? styles.centeredPanel : { paddingBottom }]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              {!isCentered && <View style={styles.handle} />}
              {title !== undefined && (
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollView style={styles.body} contentContainerStyle={styles.content}>
              {children}
              {!isFooterFixed && footer}
            </SheetScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer && isFooterFixed ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredWindow: { justifyContent: 'center', alignItems: 'center', marginBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  centeredPanel: {
    width: sizes.dialog,
    maxHeight: sizes.dialogHeight,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screen,
    borderRadius: radius.sheet,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.iconTile,
    height: spacing.xs + sizes.border,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.card },
}));
