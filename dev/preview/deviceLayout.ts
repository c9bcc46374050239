import { createObservable } from '../fakes/observable';

export const DEVICE_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  'Phone, landscape': { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1180, height: 820 },
};

export type DeviceName = keyof typeof DEVICE_SIZES;

export interface DeviceLayout {
  /** `false` when the app fills the browser window. */
  isFramed: boolean;
  left: number;
  top: number;
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

const PANEL_WIDTH = 320;
const FRAME_MARGIN = 16;
const MIN_FRAMED_WINDOW_WIDTH = 1200;

/** `?capture` fills the window, draws the system bars and hides the panel. */
export const isCaptureMode = new URLSearchParams(location.search).has('capture');

export const deviceName = createObservable<DeviceName>('Phone');
/** Whether focusing an input covers the bottom of the device, as a keyboard does. */
export const isKeyboardSimulated = createObservable(false);

function getInsets(width: number, height: number): DeviceLayout['insets'] {
  const isTallPhone = width < 600 && height > 600;
  const isSmallPhone = width < 600 && !isTallPhone;
  return isTallPhone
    ? { top: 50, right: 0, bottom: 30, left: 0 }
    : { top: 24, right: 0, bottom: isSmallPhone ? 0 : 20, left: 0 };
}

function computeLayout(): DeviceLayout {
  const { innerWidth, innerHeight } = window;
  if (isCaptureMode || innerWidth < MIN_FRAMED_WINDOW_WIDTH) {
    const insets = isCaptureMode
      ? getInsets(innerWidth, innerHeight)
      : { top: 0, right: 0, bottom: 0, left: 0 };
    return { isFramed: false, left: 0, top: 0, width: innerWidth, height: innerHeight, insets };
  }
  const size = DEVICE_SIZES[deviceName.get()];
  const width = Math.min(size.width, innerWidth - PANEL_WIDTH - 2 * FRAME_MARGIN);
  const height = Math.min(size.height, innerHeight - 2 * FRAME_MARGIN);
  const left = Math.round((innerWidth - PANEL_WIDTH - width) / 2);
  return {
    isFramed: true,
    left,
    top: Math.round((innerHeight - height) / 2),
    width,
    height,
    insets: getInsets(width, height),
  };
}

export const deviceLayout = createObservable(computeLayout());

window.addEventListener('resize', () => deviceLayout.set(computeLayout()));
deviceName.subscribe(() => deviceLayout.set(computeLayout()));
