import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/appServices';
import { createObservable, type Observable } from './observable';

interface FakeNotifications extends Notifications {
  permission: Observable<NotificationPermission>;
  /** The user's answer to the system prompt. */
  promptResult: Observable<'granted' | 'denied'>;
  displayed: Observable<LocalNotification[]>;
  pressNotification: (notification: LocalNotification) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const permission = createObservable<NotificationPermission>('undetermined');
  const promptResult = createObservable<'granted' | 'denied'>('granted');
  const displayed = createObservable<LocalNotification[]>([]);
  const pressedData = createObservable<Record<string, string>>({});
  return {
    permission,
    promptResult,
    displayed,
    pressNotification: ({ data }) => pressedData.set(data),
    subscribeToPresses: pressedData.subscribe,
    getPermission: () => Promise.resolve(permission.get()),
    requestPermission() {
      if (permission.get() === 'undetermined') {
        permission.set(promptResult.get());
      }
      return Promise.resolve(permission.get());
    },
    displayNotification(notification) {
      if (permission.get() === 'granted') {
        displayed.set([...displayed.get(), notification]);
      }
      return Promise.resolve();
    },
  };
}
