import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { motion, useColors } from '../../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetQueueProvider, SheetSuppressionContext, useIsFirstInSheetQueue } from './sheetQueue';

// iOS reports no dismissal for a modal that another view controller has already dismissed.
const DISMISSAL_TIMEOUT_MS = 500;

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Called after the closing animation. Navigate or open the share sheet from here, not earlier. */
  onHidden?: () => void;
  /** Names a sheet without a `title` for screen readers. */
  accessibilityLabel?: string;
}

/** The app's only modal dialog. A sibling sheet waits until this one has closed. */
export function Sheet({
  isVisible,
  onHidden,
  accessibilityLabel,
  ...panelProps
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const colors = useColors();
  const frame = useSafeAreaFrame();
  // react-native-animatable replaces a duration of 0 with its default of one second.
  const durationMs = useReducedMotion() ? 1 : motion.durationMs;
  const isSuppressed = use(SheetSuppressionContext);
  const [isPresented, setIsPresented] = useState(false);
  const [isAwaitingDismissal, setIsAwaitingDismissal] = useState(false);
  const hasViewController = useRef(false);
  const isFirstInQueue = useIsFirstInSheetQueue(isVisible || isPresented);

  if (isVisible && isFirstInQueue && !isPresented) {
    setIsPresented(true);
  }

  function finishHiding(): void {
    setIsPresented(false);
    setIsAwaitingDismissal(false);
    onHidden?.();
  }

  // iOS dismisses the view controller after the animation. Until then it presents no other sheet,
  // and opening or closing a modal route can leave react-native-screens stuck in its transition.
  function handleAnimationEnd(): void {
    if (hasViewController.current) {
      setIsAwaitingDismissal(true);
    } else {
      finishHiding();
    }
  }

  const finishHidingFromEffect = useEffectEvent(finishHiding);
  useEffect(() => {
    if (!isAwaitingDismissal) {
      return undefined;
    }
    const timer = setTimeout(() => finishHidingFromEffect(), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingDismissal]);

  // A suppressed sheet has no modal to report the end of its animation.
  const isClosedWhileSuppressed = isSuppressed && isPresented && !isVisible;
  useEffect(() => {
    if (isClosedWhileSuppressed) {
      finishHidingFromEffect();
    }
  }, [isClosedWhileSuppressed]);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isPresented || isSuppressed) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      aria-label={accessibilityLabel ?? panelProps.title}
      onBackButtonPress={panelProps.onClose}
      onShow={() => {
        hasViewController.current = Platform.OS === 'ios';
      }}
      onModalHide={handleAnimationEnd}
      onDismiss={isAwaitingDismissal ? finishHiding : undefined}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationIn="fadeInUp"
      animationOut="fadeOutDown"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />}
      backdropOpacity={1}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <SheetQueueProvider>
        <SheetPanel {...panelProps} />
      </SheetQueueProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
