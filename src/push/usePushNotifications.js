import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useAdapters } from '../hooks/useAdapters';
import { selectIsAppActive, selectIsOffline } from '../store/connectionSlice';
import { selectPushState } from '../store/notificationsSlice';
import { selectUser } from '../store/sessionSlice';
import { receiveNotification, registerPhone } from './pushActions';

/** Connects the push gateway while the app is unlocked. */
export const usePushNotifications = () => {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { createPushGateway, notifications } = useAdapters();
  const [gateway] = useState(() => createPushGateway(store));
  const isAppActive = useSelector(selectIsAppActive);
  // The push state exists only once Home has loaded, so this never delays Home.
  const shouldRegister = useSelector(
    state =>
      selectPushState(state)?.isDeviceRegistered === false &&
      !selectIsOffline(state),
  );

  useEffect(() => {
    if (shouldRegister) {
      store.dispatch(registerPhone(gateway));
    }
  }, [gateway, shouldRegister, store]);

  useEffect(
    () =>
      gateway.onMessage(notification =>
        store.dispatch(receiveNotification(notification, t)),
      ),
    [gateway, store, t],
  );

  // A press precedes the return to the foreground, which may lock the app. The
  // adapter keeps the press until this subscribes again.
  useEffect(() => {
    if (isAppActive) {
      return notifications.subscribeToPresses(({ movementId, userId }) => {
        if (userId !== selectUser(store.getState())?.id) {
          return;
        }
        if (movementId) {
          navigation.navigate('Movement', { movementId });
        } else {
          navigation.navigate('Notifications');
        }
      });
    }
  }, [isAppActive, navigation, notifications, store]);
};
