import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { notifications } from '../src/device/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const [[emitForegroundEvent]] = notifee.onForegroundEvent.mock.calls;
const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

const FILL_NOTIFICATION = {
  id: 'item-1',
  title: 'Order filled',
  body: 'Buy 1 lot KCEH27 at 187.00.',
  channel: { id: 'orders', name: 'Orders' },
};

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => jest.clearAllMocks());

test('shows a notification on its Android channel', async () => {
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

  await notifications.showNotification(FILL_NOTIFICATION);

  expect(notifee.createChannel.mock.calls).toMatchObject([[{ id: 'orders', name: 'Orders' }]]);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: 'item-1', title: 'Order filled', android: { channelId: 'orders' } }],
  ]);
});

test('shows nothing when permission is denied', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await notifications.showNotification(FILL_NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('a permission request that ends as %s resolves to %s', async (status, expected) => {
  setAuthorizationStatus(AuthorizationStatus[status]);

  expect(await notifications.requestPermission()).toBe(expected);
});

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a press in the %s', async (_state, emitEvent) => {
  const listener = jest.fn();
  notifications.addPressListener(listener);

  await emitEvent({ type: EventType.PRESS });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clears the system tray', async () => {
  await notifications.clearNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test('does not report a dismissal as a press', () => {
  const listener = jest.fn();
  notifications.addPressListener(listener);

  emitForegroundEvent({ type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

test('does not call a removed listener', () => {
  const listener = jest.fn();
  const removeListener = notifications.addPressListener(listener);
  removeListener();

  emitForegroundEvent({ type: EventType.PRESS });

  expect(listener).not.toHaveBeenCalled();
});
