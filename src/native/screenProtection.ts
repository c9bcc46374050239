import type { ScreenProtection } from '../services/appServices';

/** iOS has no API that blocks screenshots. Android resolves `screenProtection.android.ts`. */
export const screenProtection: ScreenProtection = {
  setCaptureBlocked: () => Promise.resolve(),
};
