import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import { breakpoints, sizes, spacing } from '../../theme';

/** The part of the window that a screen occupies. */
interface Pane {
  width: number;
  /** The distance from the pane's bottom edge to the window's. */
  bottomOffset: number;
}

const PaneContext = createContext<Pane | null>(null);
const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** Unlike `useSafeAreaInsets`, it ignores the overrides of the surrounding panes. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? insets;
}

/** `isShort` is a phone in landscape. */
export function useWindowLayout(): { isTwoPane: boolean; hasRail: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  return {
    isTwoPane: width >= breakpoints.twoPane,
    hasRail: width >= breakpoints.rail,
    isShort: height < breakpoints.shortHeight,
  };
}

export function usePane(): Pane & { isWide: boolean } {
  const frame = useSafeAreaFrame();
  const pane = use(PaneContext) ?? { width: frame.width, bottomOffset: 0 };
  return { ...pane, isWide: pane.width >= breakpoints.twoPane };
}

/** Returns the side padding that clears the safe area and centers content of `maxWidth`. */
export function useScreenPadding(maxWidth: number = sizes.content): {
  paddingLeft: number;
  paddingRight: number;
} {
  const insets = useSafeAreaInsets();
  const centeringMargin = (usePane().width - maxWidth) / 2;
  return {
    paddingLeft: Math.max(spacing.screen + insets.left, centeringMargin),
    paddingRight: Math.max(spacing.screen + insets.right, centeringMargin),
  };
}

interface PaneProviderProps extends Partial<Pane> {
  /** Overrides the insets of the edges that do not touch the window's. */
  insets: Partial<EdgeInsets>;
}

export function PaneProvider({
  insets,
  children,
  ...overrides
}: PropsWithChildren<PaneProviderProps>): ReactElement {
  const { width, bottomOffset } = { ...usePane(), ...overrides };
  const { top, right, bottom, left } = { ...useSafeAreaInsets(), ...insets };
  const pane = useMemo(() => ({ width, bottomOffset }), [width, bottomOffset]);
  const paneInsets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  return (
    <PaneContext value={pane}>
      <WindowInsetsContext value={useWindowInsets()}>
        <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </PaneContext>
  );
}
