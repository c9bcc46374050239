import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { AppMark, Banner, Button, Screen, Text, useWindowLayout, VStack } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectIsAppActive } from '../../store/lock/lockSlice';
import { unlockApp } from '../../store/lock/lockThunks';
import { sizes, spacing } from '../../theme';
import { useBiometryType } from './useDeviceSetting';

const t = getTranslator('device');

export const LOCK_MARK_SIZE = sizes.heroTile + spacing.xl;

const UNLOCK_ICONS = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
  other: LockKeyholeOpen,
  none: LockKeyholeOpen,
};

export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isTwoPane } = useWindowLayout();
  const method = useBiometryType() ?? 'none';
  const promptStatus = useAppSelector(state => state.lock.promptStatus);
  // The system rejects a prompt from an app that is not in the foreground.
  const shouldPrompt = useAppSelector(selectIsAppActive) && promptStatus === 'requested';
  const isRetry = promptStatus === 'cancelled' || promptStatus === 'failed';

  useEffect(() => {
    if (shouldPrompt) {
      void dispatch(unlockApp());
    }
  }, [dispatch, shouldPrompt]);

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise close the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen hasTopInset maxContentWidth={isTwoPane ? sizes.listPane : undefined}>
      <VStack justify="center" style={styles.growing}>
        <VStack
          gap="screen"
          align="center"
          justify="center"
          style={[styles.heading, !isTwoPane && styles.growing]}
        >
          <AppMark size={LOCK_MARK_SIZE} />
          <VStack gap="xs">
            <Text role="heading" variant="heading" align="center">
              {t('lock.title')}
            </Text>
            <Text color="textMuted" align="center">
              {t('lock.message', { method: t(`unlockMethod.${method}`) })}
            </Text>
          </VStack>
        </VStack>
        {promptStatus === 'failed' && (
          <Banner isAlert tone="warning" title={t('lock.failed')} message={t('lock.failedHint')} />
        )}
        <Button
          label={t(isRetry ? 'lock.retry' : 'lock.unlock')}
          icon={UNLOCK_ICONS[method]}
          isLoading={promptStatus === 'open'}
          onPress={() => void dispatch(unlockApp())}
        />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  heading: { paddingVertical: spacing.xl },
});
