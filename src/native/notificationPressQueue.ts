import type { LocalNotification, Unsubscribe } from '../services/appServices';

type PressData = LocalNotification['data'];
type PressListener = (data: PressData) => void;

export interface NotificationPressQueue {
  /** Ignores a `notificationId` that was already added. */
  addPress(notificationId: string, data: PressData): void;
  /** Accepts `notificationId` again, for a notification that reuses it. */
  resetPress(notificationId: string): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/**
 * Buffers and deduplicates presses. The press that launches the app arrives before any listener
 * subscribes, and can arrive twice: as an event and as the initial notification.
 */
export function createNotificationPressQueue(): NotificationPressQueue {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<string>();
  const pendingPresses: PressData[] = [];

  function flushPresses(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const data of pendingPresses.splice(0)) {
      listeners.forEach(listener => listener(data));
    }
  }

  return {
    addPress(notificationId, data) {
      if (pressedIds.has(notificationId)) {
        return;
      }
      pressedIds.add(notificationId);
      pendingPresses.push(data);
      flushPresses();
    },

    resetPress(notificationId) {
      pressedIds.delete(notificationId);
    },

    subscribe(listener) {
      listeners.add(listener);
      flushPresses();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
