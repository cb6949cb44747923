import { createSlice } from '@reduxjs/toolkit';

import { stateRestored } from './sessionSlice';

// Smaller differences are network latency; ignoring them avoids re-renders.
const CLOCK_OFFSET_TOLERANCE_MS = 500;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isAppActive: true,
    isNetworkConnected: true,
    isApiReachable: true,
    clockOffsetMs: 0,
    // Set from a 503 response until the server answers again after that time.
    retryAtMs: null,
  },
  reducers: {
    appActivityChanged: (state, { payload: isAppActive }) => {
      state.isAppActive = isAppActive;
    },
    networkChanged: (state, { payload: isConnected }) => {
      if (isConnected && !state.isNetworkConnected) {
        state.isApiReachable = true;
      }
      state.isNetworkConnected = isConnected;
    },
    apiResponded: (state, { payload: clockOffsetMs }) => {
      state.isApiReachable = true;
      const changeMs = Math.abs(clockOffsetMs - state.clockOffsetMs);
      if (changeMs > CLOCK_OFFSET_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
    apiSaturated: (state, { payload: retryAtMs }) => {
      state.retryAtMs = retryAtMs;
    },
    apiRecovered: state => {
      state.retryAtMs = null;
    },
    apiUnreachable: state => {
      state.isApiReachable = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => {
      state.clockOffsetMs = payload.clockOffsetMs ?? state.clockOffsetMs;
    }),
  selectors: {
    selectIsAppActive: state => state.isAppActive,
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isApiReachable,
    selectShouldProbeApi: state =>
      state.isNetworkConnected && !state.isApiReachable,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectRetryAtMs: state => state.retryAtMs,
  },
});

export const {
  apiRecovered,
  apiResponded,
  apiSaturated,
  apiUnreachable,
  appActivityChanged,
  networkChanged,
} = connectionSlice.actions;
export const {
  selectClockOffsetMs,
  selectIsAppActive,
  selectIsOffline,
  selectRetryAtMs,
  selectShouldProbeApi,
} = connectionSlice.selectors;
