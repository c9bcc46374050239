import {
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { deviceLayout, isKeyboardSimulated } from './deviceLayout';

const KEYBOARD_HEIGHT_SHARE = 0.38;
const FRAME_RADIUS = 36;

function subscribeToFocus(listener: () => void): () => void {
  const controller = new AbortController();
  document.addEventListener('focusin', listener, controller);
  document.addEventListener('focusout', listener, controller);
  return () => controller.abort();
}

function isKeyboardOpen(): boolean {
  return (
    isKeyboardSimulated.get() &&
    Boolean(document.activeElement?.matches(':is(input, textarea):not(.panel *)'))
  );
}

/** Reports the simulated device's frame and insets in place of the browser window's. */
export function DeviceSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height, insets } = useSyncExternalStore(deviceLayout.subscribe, deviceLayout.get);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function DeviceFrame({ children }: PropsWithChildren): ReactElement {
  const { isFramed, left, top, width, height, insets } = useSyncExternalStore(
    deviceLayout.subscribe,
    deviceLayout.get,
  );
  const hasKeyboard = useSyncExternalStore(subscribeToFocus, isKeyboardOpen);

  useLayoutEffect(() => {
    const variables = {
      'device-left': left,
      'device-top': top,
      'device-width': width,
      'device-height': height,
      'device-radius': isFramed ? FRAME_RADIUS : 0,
      'keyboard-height': hasKeyboard ? Math.round(height * KEYBOARD_HEIGHT_SHARE) : 0,
    };
    Object.entries(variables).forEach(([name, value]) =>
      document.body.style.setProperty(`--${name}`, `${value}px`),
    );
    // `KeyboardAwareScrollView` does this on a phone. A sheet has none, so it is left as it is.
    if (hasKeyboard && !document.activeElement?.closest('[aria-modal]')) {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  }, [hasKeyboard, height, isFramed, left, top, width]);

  return (
    <main className="device">
      <div className="device-window">{children}</div>
      <div className="keyboard" />
      {insets.top > 0 && (
        <div aria-hidden className="status-bar" style={{ height: insets.top }}>
          9:41
        </div>
      )}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </main>
  );
}
