import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** While `true`, nothing is announced: the text would be spoken through the Lock Screen. */
export const AnnouncementSuppressionContext = createContext(false);

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const isSuppressed = use(AnnouncementSuppressionContext);
  useEffect(() => {
    if (message && !isSuppressed) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isSuppressed, message]);
}
