import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useAdapters } from '../hooks/useAdapters';
import { selectIsOffline } from '../store/connectionSlice';
import { selectPushState } from '../store/notificationsSlice';
import { receiveNotification, registerPhone } from './pushActions';

/** Connects the push gateway while the app is unlocked. */
export const usePushNotifications = () => {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { createPushGateway, notifications } = useAdapters();
  const [gateway] = useState(() => createPushGateway(store));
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

  useEffect(
    () =>
      notifications.subscribeToPresses(({ movementId }) =>
        movementId
          ? navigation.navigate('Movement', { movementId })
          : navigation.navigate('Notifications'),
      ),
    [navigation, notifications],
  );
};
