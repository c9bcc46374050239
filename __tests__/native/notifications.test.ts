import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifications } from '../../src/native/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notifeeMock = jest.mocked(notifee);
const notification = {
  id: 'entry1',
  title: 'Change failed',
  body: 'The cache was not purged.',
  data: { entryId: 'entry1' },
};

function emitEvent(
  registerObserver: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  return notifeeMock[registerObserver].mock.lastCall?.[0]({ type, detail: { notification } });
}

function createSubscribedAdapter() {
  const notifications = createNotifications();
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);
  return { notifications, listener, unsubscribe };
}

function mockInitialNotification() {
  const result = Promise.resolve({ notification, pressAction: { id: 'default' } });
  notifeeMock.getInitialNotification.mockReturnValue(result);
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe.each([
  ['getPermission', 'getNotificationSettings'],
  ['requestPermission', 'requestPermission'],
] as const)('%s', (adapterMethod, libraryMethod) => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorization status %i to %s', async (authorizationStatus, expectedPermission) => {
    const settings = await notifee.getNotificationSettings();
    notifeeMock[libraryMethod].mockResolvedValueOnce({ ...settings, authorizationStatus });

    await expect(createNotifications()[adapterMethod]()).resolves.toBe(expectedPermission);
  });
});

test('displays a notification with a channel, a small icon and a press action', async () => {
  await createNotifications().displayNotification(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    ...notification,
    android: { channelId: 'alerts', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

describe('subscribeToPresses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    async registerObserver => {
      const { listener } = createSubscribedAdapter();

      await emitEvent(registerObserver);

      expect(listener.mock.calls).toEqual([[notification.data]]);
    },
  );

  test('ignores a dismissal', async () => {
    const { listener } = createSubscribedAdapter();

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('buffers the initial notification until a listener subscribes', async () => {
    const initialNotification = mockInitialNotification();
    const notifications = createNotifications();
    const listener = jest.fn();
    await initialNotification;

    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  test('reports once a press that is both an event and the initial notification', async () => {
    const initialNotification = mockInitialNotification();
    const { listener } = createSubscribedAdapter();

    await initialNotification;
    await emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not replay a press to a later listener', async () => {
    const { notifications } = createSubscribedAdapter();
    const laterListener = jest.fn();
    await emitEvent('onForegroundEvent');

    notifications.subscribeToPresses(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  test('reports a press on a new notification that reuses an id', async () => {
    const { notifications, listener } = createSubscribedAdapter();
    await emitEvent('onForegroundEvent');

    await notifications.displayNotification(notification);
    await emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('stops reporting after unsubscribe', async () => {
    const { listener, unsubscribe } = createSubscribedAdapter();

    unsubscribe();
    await emitEvent('onForegroundEvent');

    expect(listener).not.toHaveBeenCalled();
  });
});
