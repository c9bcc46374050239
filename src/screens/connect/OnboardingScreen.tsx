import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark, PaneProvider, Text, usePane, VStack } from '../../components';
import { getTranslator } from '../../i18n';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ConnectionForm } from './ConnectionForm';

const t = getTranslator('connect');

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { width, isWide } = usePane();
  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <PaneProvider
          width={Math.min(width, sizes.dialog)}
          insets={isWide ? { left: 0, right: 0 } : {}}
        >
          <ConnectionForm isOnboarding>
            <VStack style={[styles.hero, isWide && styles.centeredHero]}>
              <AppMark />
              <Text role="heading" variant="title">
                {t('headline')}
              </Text>
            </VStack>
          </ConnectionForm>
        </PaneProvider>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.dialog },
  hero: { paddingTop: spacing.xl },
  centeredHero: { marginTop: 'auto' },
}));
