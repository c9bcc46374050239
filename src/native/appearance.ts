import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../services/appServices';

export const appearance: Appearance = {
  setColorScheme: colorScheme =>
    NativeAppearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
