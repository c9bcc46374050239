import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, useColors } from '../../theme';
import { usePane, useScreenPadding, useWindowLayout } from './layout';

export interface ScreenOptions {
  /** The main action. It stays above the safe area and, unless the window is short, the keyboard. */
  footer?: ReactNode;
  /** Set it on a screen without a navigation header. */
  hasTopInset?: boolean;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

interface ScreenFrameProps extends Omit<ScreenOptions, 'onRefresh'> {
  onFooterHeightChange?: (height: number) => void;
}

export function useRefreshControl(
  onRefresh: ScreenOptions['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSubtle}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

/** The background, top inset and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  children,
  footer,
  hasTopInset,
  onFooterHeightChange,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = useScreenPadding();
  const { bottomOffset } = usePane();
  const { isShort } = useWindowLayout();
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.md);
  return (
    <View style={[styles.frame, hasTopInset && { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      {children}
      {footer ? (
        <KeyboardStickyView
          enabled={!isShort}
          offset={{ opened: bottomOffset + paddingBottom - spacing.md }}
        >
          <View
            onLayout={event => onFooterHeightChange?.(event.nativeEvent.layout.height)}
            style={[styles.footer, sidePadding, { paddingBottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
