import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { homeApi } from '../../api/homeApi';
import { useAdapters } from '../../hooks/useAdapters';
import { usePolling } from '../../hooks/usePolling';
import { selectIsOffline } from '../../store/connectionSlice';
import { selectUser } from '../../store/sessionSlice';
import { publishPresence } from './presence';

const PUBLISH_INTERVAL_MS = 60000;

const selectHomeQuery = homeApi.endpoints.getHome.select();

// Home's first response comes first, so that nothing competes with it.
const selectShouldPublish = state =>
  Boolean(selectUser(state)?.radarVisible && selectHomeQuery(state).data) &&
  !selectIsOffline(state);

/** Keeps a visible holder on other people's radar while the app is in the foreground. */
export const usePresencePublisher = () => {
  const dispatch = useDispatch();
  const { permissions } = useAdapters();

  const publishIfPermitted = useCallback(async () => {
    if ((await permissions.checkPermission('location')) === 'granted') {
      await dispatch(publishPresence());
    }
  }, [dispatch, permissions]);

  usePolling(publishIfPermitted, {
    intervalMs: PUBLISH_INTERVAL_MS,
    isEnabled: useSelector(selectShouldPublish),
    isImmediate: true,
  });
};
