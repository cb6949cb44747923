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
  },
});

export const {
  apiResponded,
  apiUnreachable,
  appActivityChanged,
  networkChanged,
} = connectionSlice.actions;
export const {
  selectClockOffsetMs,
  selectIsAppActive,
  selectIsOffline,
  selectShouldProbeApi,
} = connectionSlice.selectors;
