import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/atoms/Text';
import type { AdSlot } from '../../src/services/appServices';
import { createThemedStyles, sizes } from '../../src/theme';
import type { Observable } from './observable';

export function createFakeAdSlot(isAdLoaded: Observable<boolean>): AdSlot {
  return function FakeAdSlot(): ReactElement | null {
    const styles = useStyles();
    if (!useSyncExternalStore(isAdLoaded.subscribe, isAdLoaded.get)) {
      return null;
    }
    return (
      <View style={styles.banner}>
        <Text variant="caption" color="textSubtle">
          Advertisement
        </Text>
      </View>
    );
  };
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
