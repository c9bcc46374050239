import { CaptureProtection } from 'react-native-capture-protection';
import type { ScreenProtection } from '../services/appServices';

export const screenProtection: ScreenProtection = {
  setCaptureBlocked: isBlocked =>
    isBlocked ? CaptureProtection.prevent() : CaptureProtection.allow(),
};
