import { notificationsApi } from '../api/notificationsApi';
import { selectIsAppActive, selectIsOffline } from '../store/connectionSlice';
import {
  selectInboxStatus,
  selectIsExpectingMoney,
  selectPushState,
  sequenceDelivered,
} from '../store/notificationsSlice';

/**
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<boolean>} register Resolves whether it succeeded.
 * @property {(handler: (notification: object) => void) => () => void} onMessage
 *   Calls `handler` once per notification, oldest first, and returns the
 *   function that unsubscribes it.
 */

const IDLE_INTERVAL_MS = 15000;
const WAITING_INTERVAL_MS = 2000;
const MAX_BACKOFF_MS = 120000;
const UNTRACKED = { track: false };

const { pollNotifications, registerDevice } = notificationsApi.endpoints;

const selectIntervalMs = state => {
  const push = selectPushState(state);
  if (!push || !selectIsAppActive(state) || selectIsOffline(state)) {
    return null;
  }
  const hasUndelivered =
    selectInboxStatus(state)?.lastSequence > push.deliveredSequence;
  return hasUndelivered || selectIsExpectingMoney(state)
    ? WAITING_INTERVAL_MS
    : IDLE_INTERVAL_MS;
};

const subscribeToMessages = ({ dispatch, getState, subscribe }, handler) => {
  let intervalMs = null;
  let failureCount = 0;
  let isPolling = false;
  let isSubscribed = true;
  let timer;

  const schedulePoll = () => {
    clearTimeout(timer);
    if (isSubscribed && intervalMs && !isPolling) {
      const delayMs = Math.min(intervalMs * 2 ** failureCount, MAX_BACKOFF_MS);
      timer = setTimeout(pollMessages, delayMs);
    }
  };

  const pollMessages = async () => {
    isPolling = true;
    const { deliveredSequence } = selectPushState(getState());
    const { data } = await dispatch(
      pollNotifications.initiate(deliveredSequence, UNTRACKED),
    );
    if (isSubscribed && data?.items.length > 0) {
      dispatch(sequenceDelivered(data.items[0].sequence));
      data.items.toReversed().forEach(notification => handler(notification));
    }
    failureCount = data ? 0 : failureCount + 1;
    isPolling = false;
    schedulePoll();
  };

  const updateInterval = () => {
    const nextIntervalMs = selectIntervalMs(getState());
    if (nextIntervalMs !== intervalMs) {
      intervalMs = nextIntervalMs;
      schedulePoll();
    }
  };

  const unsubscribeFromStore = subscribe(updateInterval);
  updateInterval();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    unsubscribeFromStore();
  };
};

/**
 * Push without a vendor: it polls the API while the app is in the foreground.
 *
 * @param {import('@reduxjs/toolkit').Store} store
 * @param {'android' | 'ios'} platform
 * @returns {PushGateway}
 */
export const createPollingPushGateway = (store, platform) => ({
  register: async pushToken => {
    const { error } = await store.dispatch(
      registerDevice.initiate({ pushToken, platform }, UNTRACKED),
    );
    return !error;
  },
  onMessage: handler => subscribeToMessages(store, handler),
});
