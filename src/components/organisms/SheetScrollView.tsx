import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '../../theme';

/** The keyboard shrinks a sheet, and iOS does not keep the focused input in view by itself. */
export function SheetScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The declared type omits `null`, which it returns when no input has the focus.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (input === null || contentRef.current === null) {
        return;
      }
      input.measureLayout(contentRef.current, (_left, top) =>
        // The offset keeps the input's label visible.
        scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.xxl, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    />
  );
}
