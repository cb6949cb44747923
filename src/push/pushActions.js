import { api } from '../api/api';
import {
  deviceRegistered,
  selectPushState,
  transferReceived,
} from '../store/notificationsSlice';
import { selectCachedHome } from '../store/offlineCacheSlice';
import { selectUser } from '../store/sessionSlice';
import { getNotificationText } from '../utils/notifications';

const TOKEN_STORAGE_KEY = 'pushToken';

/**
 * The token names the phone and outlives sign-out. The next holder's
 * registration therefore replaces that of one who signed out offline.
 */
export const registerPhone =
  gateway =>
  async (dispatch, getState, { adapters, storage }) => {
    let token = await storage.cache.read(TOKEN_STORAGE_KEY);
    if (!token) {
      token = adapters.randomIds.createUuid();
      // On a full disk the token still serves this session.
      storage.cache.write(TOKEN_STORAGE_KEY, token).catch(() => {});
    }
    if ((await gateway.register(token)) && selectPushState(getState())) {
      dispatch(deviceRegistered());
    }
  };

/** Refreshes what the notification makes stale, and shows it on the phone. */
export const receiveNotification =
  (notification, t) =>
  async (dispatch, getState, { adapters: { notifications } }) => {
    const { isRead, sequence, values } = notification;
    const isHomeCurrent =
      sequence <= selectCachedHome(getState())?.inbox.lastSequence;
    const listTags = ['Movements', 'Notifications'];
    dispatch(
      api.util.invalidateTags(isHomeCurrent ? listTags : ['Home', ...listTags]),
    );
    if (isRead) {
      return;
    }
    if (values.movementType === 'transferIn') {
      dispatch(transferReceived(notification));
    }
    // If the system refuses to show it, the inbox still has it.
    await notifications
      .showNotification({
        ...getNotificationText(notification, t),
        id: String(sequence),
        channelName: t('notifications.channelName'),
        data: {
          userId: selectUser(getState())?.id,
          ...(values.movementId && { movementId: values.movementId }),
        },
      })
      .catch(() => {});
    const hasSignedOut = !selectUser(getState());
    if (hasSignedOut) {
      notifications.clearNotifications();
    }
  };
