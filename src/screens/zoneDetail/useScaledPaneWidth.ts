import { useWindowDimensions } from 'react-native';

import { usePane } from '../../components';

/** Returns the pane's width divided by the font scale, so that large text counts as less room. */
export function useScaledPaneWidth(): number {
  return usePane().width / useWindowDimensions().fontScale;
}
