import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';

import { colors } from '../theme';

const CHANNEL_ID = 'account';

const pressListeners = new Set();

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener(detail.notification.data));
  }
};

// Android reports a press as a background event unless the app is on screen.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const notifications = {
  /**
   * Replaces a displayed notification that has the same `id`.
   *
   * @param {{id: string, title: string, body: string, channelName: string,
   *   data: Record<string, string>}} notification
   * @returns {Promise<void>}
   */
  async showNotification({ channelName, ...content }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      ...content,
      android: {
        channelId: CHANNEL_ID,
        color: colors.primary,
        pressAction: { id: 'default' },
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
      },
    });
  },

  /** @returns {Promise<void>} */
  clearNotifications: () => notifee.cancelAllNotifications(),

  /**
   * @param {(data: Record<string, string>) => void} listener
   * @returns {() => void} Unsubscribes the listener.
   */
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
};
