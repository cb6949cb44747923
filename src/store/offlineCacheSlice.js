import { createSlice } from '@reduxjs/toolkit';

import { stateRestored } from './sessionSlice';

/**
 * The last responses, drawn before the network answers and while offline.
 * `fetchedAt` is in epoch milliseconds on the server's clock.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {
    /** `{ balance, deposits, nextDeposit, movements, fetchedAt }` */
    home: null,
    /** `{ items, fetchedAt }`: the first page without filters. */
    movementPage: null,
    /** They contain spendable codes, so they are stored in the keychain. */
    activeTokens: [],
  },
  reducers: {
    homeReceived: (state, { payload: { activeTokens, ...home } }) => {
      state.home = home;
      state.activeTokens = activeTokens;
    },
    movementPageReceived: (state, { payload: movementPage }) => {
      state.movementPage = movementPage;
    },
    tokenReceived: (state, { payload: token }) => {
      state.activeTokens = state.activeTokens.filter(
        ({ id }) => id !== token.id,
      );
      if (token.status === 'issued') {
        state.activeTokens.unshift(token);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (_state, { payload }) => ({
      home: payload.home,
      movementPage: payload.movementPage,
      activeTokens: payload.activeTokens ?? [],
    })),
  selectors: {
    selectActiveTokens: state => state.activeTokens,
    selectCachedHome: state => state.home,
    selectCachedMovementPage: state => state.movementPage,
  },
});

export const { homeReceived, movementPageReceived, tokenReceived } =
  offlineCacheSlice.actions;
export const {
  selectActiveTokens,
  selectCachedHome,
  selectCachedMovementPage,
} = offlineCacheSlice.selectors;
