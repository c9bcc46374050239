import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { displayName } from '../../app.json';
import type { NotificationPermission, Notifications } from '../services/appServices';
import { createNotificationPressQueue } from './notificationPressQueue';

const ANDROID_CHANNEL = { id: 'alerts', name: displayName, importance: AndroidImportance.HIGH };

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function pickStringValues(data: Notification['data'] = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(data).filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}

/** Call once, at module scope: Android delivers background events without rendering the app. */
export function createNotifications(): Notifications {
  const pressQueue = createNotificationPressQueue();

  function handlePress(notification: Notification | undefined): void {
    if (notification?.id) {
      pressQueue.addPress(notification.id, pickStringValues(notification.data));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));

  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return PERMISSIONS[authorizationStatus];
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return PERMISSIONS[authorizationStatus];
    },

    async displayNotification(notification) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      pressQueue.resetPress(notification.id);
      await notifee.displayNotification({
        ...notification,
        // Without `pressAction`, a press does not open the app.
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      });
    },

    subscribeToPresses: listener => pressQueue.subscribe(listener),
  };
}
