import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { motion, useColors } from '../../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetQueueProvider, SheetSuppressionContext, useIsFirstInSheetQueue } from './sheetQueue';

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
  const isFirstInQueue = useIsFirstInSheetQueue(isVisible || isPresented);

  if (isVisible && isFirstInQueue && !isPresented) {
    setIsPresented(true);
  }

  function finishHiding(): void {
    setIsPresented(false);
    onHidden?.();
  }

  // A suppressed sheet has no modal to report the end of its animation.
  const finishHidingWithoutAnimation = useEffectEvent(finishHiding);
  const isClosedWhileSuppressed = isSuppressed && isPresented && !isVisible;
  useEffect(() => {
    if (isClosedWhileSuppressed) {
      finishHidingWithoutAnimation();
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
      onModalHide={finishHiding}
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
