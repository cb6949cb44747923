import { setupListeners } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { healthApi } from '../api/healthApi';
import {
  appActivityChanged,
  networkChanged,
  selectIsOffline,
  selectShouldProbeApi,
} from '../store/connectionSlice';
import { lockSession, restoreSession } from '../store/sessionActions';
import { useAdapters } from './useAdapters';
import { usePolling } from './usePolling';

const LOCK_AFTER_MS = 5 * 60 * 1000;
const PROBE_INTERVAL_MS = 3000;

const subscribeToAppState = (dispatch, { onFocus, onFocusLost }) => {
  let inactiveSinceMs = null;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState !== 'active') {
      inactiveSinceMs ??= Date.now();
      dispatch(appActivityChanged(false));
      dispatch(onFocusLost());
      return;
    }
    const inactiveMs = Date.now() - (inactiveSinceMs ?? Date.now());
    inactiveSinceMs = null;
    // A negative duration means that the clock was set back.
    const shouldLock = inactiveMs >= LOCK_AFTER_MS || inactiveMs < 0;
    // The lock comes first, so that no data is drawn when the cover is removed.
    dispatch(shouldLock ? lockSession() : onFocus());
    dispatch(appActivityChanged(true));
  });
  return () => subscription.remove();
};

const subscribeToReconnection = (store, { onOnline }) => {
  let wasOffline = false;
  return store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    const hasReconnected = wasOffline && !isOffline;
    wasOffline = isOffline;
    if (hasReconnected) {
      store.dispatch(onOnline());
    }
  });
};

/** Connects the store to the phone: start-up, foreground, lock and network. */
export const useAppLifecycle = () => {
  const store = useStore();
  const dispatch = useDispatch();
  const { network } = useAdapters();

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(
    () =>
      network.subscribe(isConnected => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, actions) => {
        const unsubscribers = [
          subscribeToAppState(dispatch, actions),
          subscribeToReconnection(store, actions),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      }),
    [dispatch, store],
  );

  const probeApi = useCallback(
    () =>
      dispatch(
        healthApi.endpoints.getHealth.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      ),
    [dispatch],
  );
  usePolling(probeApi, {
    intervalMs: PROBE_INTERVAL_MS,
    isEnabled: useSelector(selectShouldProbeApi),
  });
};
