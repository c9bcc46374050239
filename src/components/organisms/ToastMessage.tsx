import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles, motion, radius, sizes, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useAnnouncement } from '../atoms/useAnnouncement';

export interface ToastMessageProps {
  message: string;
  variant: 'success' | 'failure';
}

/** While `true`, a toast stays in the app's own view, which the Lock Screen or privacy cover hides. */
export const ToastSuppressionContext = createContext(false);

/** Floats at the top, where it covers neither a footer nor the keyboard. */
export function ToastMessage({ message, variant }: ToastMessageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSuppressed = use(ToastSuppressionContext);
  useAnnouncement(message);

  const toast = (
    <View style={[styles.overlay, { top: insets.top + spacing.xs }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(motion.durationMs)}
        style={styles.toast}
      >
        <Icon icon={variant === 'success' ? CircleCheck : TriangleAlert} color="background" />
        <Text variant="secondary" color="background" isStrong>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
  // On iOS a sibling view would stay below sheets and modal routes.
  return Platform.OS === 'ios' && !isSuppressed ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
}));
