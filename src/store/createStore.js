import { combineSlices, configureStore } from '@reduxjs/toolkit';
import axios from 'axios';

import { api } from '../api/api';
import { connectionSlice } from './connectionSlice';
import { createJsonStorage } from './jsonStorage';
import { moneyRequestSlice } from './moneyRequestSlice';
import { notificationsSlice } from './notificationsSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { createPersistenceMiddleware } from './persistence';
import { erasePinCopy } from './pinStorage';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 12000;

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  moneyRequestSlice,
  notificationsSlice,
  offlineCacheSlice,
  preferencesSlice,
  sessionSlice,
);

// Phones are shared: sign-out resets every slice that is not named here. The
// API slice is reset by its own action, which also stops its timers.
const rootReducer = (state, action) => {
  if (!sessionEnded.match(action)) {
    return combinedReducer(state, action);
  }
  const { api: apiState, connection, preferences } = state;
  return combinedReducer({ api: apiState, connection, preferences }, action);
};

const createSignOutMiddleware =
  ({ adapters, storage }) =>
  ({ dispatch }) =>
  next =>
  action => {
    const result = next(action);
    if (sessionEnded.match(action)) {
      dispatch(api.util.resetApiState());
      erasePinCopy(storage);
      adapters.notifications.clearNotifications();
    }
    return result;
  };

export const createStore = ({ adapters, config }) => {
  const storage = {
    cache: createJsonStorage(adapters.cacheStorage),
    secure: createJsonStorage(adapters.secureStorage),
  };
  const extraArgument = {
    adapters,
    storage,
    httpClient: axios.create({
      baseURL: config.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    }),
    /** Access token renewals in flight, by refresh token. */
    renewals: new Map(),
  };

  return configureStore({
    reducer: rootReducer,
    // Actions carry passwords, PINs and codes.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument } }).concat(
        api.middleware,
        createPersistenceMiddleware(storage),
        createSignOutMiddleware(extraArgument),
      ),
  });
};
