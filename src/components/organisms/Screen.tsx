import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { useScreenPadding, useWindowLayout } from './layout';
import { ScreenFrame, useRefreshControl, type ScreenOptions } from './ScreenFrame';

interface ScreenProps extends ScreenOptions {
  maxContentWidth?: number;
}

/** A scrolling page that spaces its children and keeps the focused input above the keyboard. */
export function Screen({
  children,
  footer,
  hasTopInset,
  onRefresh,
  maxContentWidth,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const sidePadding = useScreenPadding(maxContentWidth);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { isShort } = useWindowLayout();
  const paddingBottom = spacing.screen + (footer ? 0 : insets.bottom);
  return (
    <ScreenFrame footer={footer} hasTopInset={hasTopInset} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={(isShort ? 0 : footerHeight) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, sidePadding, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
