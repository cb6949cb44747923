import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../theme';

const CHANNEL_ID = 'account';

let pressListener = null;
let undeliveredPress = null;

// On Android, Notifee parses a title and a body as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const deliverPress = () => {
  if (pressListener && undeliveredPress) {
    const data = undeliveredPress;
    undeliveredPress = null;
    pressListener(data);
  }
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) {
    undeliveredPress = detail.notification.data;
    deliverPress();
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
  async showNotification({ body, channelName, data, id, title }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android: {
        channelId: CHANNEL_ID,
        color: colors.primary,
        pressAction: { id: 'default' },
        smallIcon: 'ic_notification',
        // Without this style, Android truncates the body to one line.
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        visibility: AndroidVisibility.PRIVATE,
      },
    });
  },

  /** @returns {Promise<void>} */
  clearNotifications: () => notifee.cancelAllNotifications(),

  /**
   * Sets the only listener. It first receives the last press that had none,
   * such as the one that launched the app.
   *
   * @param {(data: Record<string, string>) => void} listener
   * @returns {() => void} Unsubscribes the listener.
   */
  subscribeToPresses(listener) {
    pressListener = listener;
    deliverPress();
    return () => {
      pressListener = null;
    };
  },
};
