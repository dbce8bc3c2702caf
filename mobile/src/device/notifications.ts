import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';

export type LocalNotification = {
  /** Showing an id again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. `name` appears in the system settings. */
  channel: { id: string; name: string };
};

export type Notifications = {
  hasPermission: () => Promise<boolean>;
  /** Prompts only while the system still allows a prompt. Resolves to whether permission is held. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Does nothing without permission. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes every notification from the system tray. */
  clearNotifications: () => Promise<void>;
  /** Returns the function that removes `listener`. */
  addPressListener: (listener: () => void) => () => void;
};

const pressListeners = new Set<() => void>();

// A press arrives as a background event when the app is not on screen.
notifee.onBackgroundEvent(async event => handleEvent(event));
notifee.onForegroundEvent(handleEvent);

export const notifications: Notifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  openSettings: () => Linking.openSettings(),
  async showNotification({ channel, ...content }) {
    if (!(await notifications.hasPermission())) {
      return;
    }
    const channelId = await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      ...content,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
    });
  },
  clearNotifications: () => notifee.cancelAllNotifications(),
  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

function handleEvent({ type }: Event): void {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener());
  }
}
