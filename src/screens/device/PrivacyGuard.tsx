import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import {
  AnnouncementSuppressionContext,
  AppMark,
  SheetSuppressionContext,
  ToastSuppressionContext,
  VStack,
} from '../../components';
import { useAppSelector } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectIsScreenProtected, selectMayRequireUnlock } from '../../store/lock/lockSelectors';
import { selectIsAppActive, selectIsLocked } from '../../store/lock/lockSlice';
import { createThemedStyles } from '../../theme';
import { LOCK_MARK_SIZE, LockScreen } from './LockScreen';

const t = getTranslator('common');

// On iOS a sibling view would stay below native modals, such as the share sheet.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

function PrivacyCover(): ReactElement {
  return (
    <VStack
      accessible
      role="img"
      aria-label={t('appName')}
      align="center"
      justify="center"
      isFlexible
    >
      <AppMark size={LOCK_MARK_SIZE} />
    </VStack>
  );
}

/** Covers `children` with the Lock Screen or the privacy cover. They stay mounted, with their drafts. */
export function PrivacyGuard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isLocked = useAppSelector(selectIsLocked);
  const mayRequireUnlock = useAppSelector(selectMayRequireUnlock);
  const isPreviewHidden = useAppSelector(
    state => selectIsScreenProtected(state) && !selectIsAppActive(state),
  );
  const isCovered = isLocked || isPreviewHidden;

  return (
    <>
      {/* Without `collapsable`, toggling `aria-hidden` would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        <SheetSuppressionContext value={mayRequireUnlock}>
          <AnnouncementSuppressionContext value={mayRequireUnlock}>
            <ToastSuppressionContext value={isCovered}>{children}</ToastSuppressionContext>
          </AnnouncementSuppressionContext>
        </SheetSuppressionContext>
      </View>
      {isCovered && (
        <Overlay>
          <View style={styles.overlay}>{isLocked ? <LockScreen /> : <PrivacyCover />}</View>
        </Overlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flex: 1 },
  // The overlay is resized after the window during a rotation, which must reveal nothing.
  covered: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
