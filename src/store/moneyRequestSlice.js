import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { selectIsOffline } from './connectionSlice';
import { signedIn, stateRestored } from './sessionSlice';

/**
 * The one money request whose outcome the holder has not seen yet, or null.
 *
 * @typedef {object} MoneyRequest
 * @property {string} idempotencyKey
 * @property {number} sentAt Epoch milliseconds on the phone's clock.
 * @property {'sending' | 'unknown' | 'resolved'} phase
 * @property {{movementId: string, movement?: object} | {error: object}} [outcome]
 */
export const moneyRequestSlice = createSlice({
  name: 'moneyRequest',
  initialState: null,
  reducers: {
    moneyRequestStarted: (_state, { payload }) => ({
      ...payload,
      phase: 'sending',
    }),
    moneyResponseLost: state => ({ ...state, phase: 'unknown' }),
    moneyRequestResolved: (state, { payload: outcome }) => ({
      ...state,
      phase: 'resolved',
      outcome,
    }),
    moneyRequestFinished: () => null,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(stateRestored, signedIn),
      (_state, { payload: { unresolvedRequest } }) =>
        unresolvedRequest ? { ...unresolvedRequest, phase: 'unknown' } : null,
    ),
});

export const {
  moneyRequestFinished,
  moneyRequestResolved,
  moneyRequestStarted,
  moneyResponseLost,
} = moneyRequestSlice.actions;

export const selectMoneyRequest = state => state.moneyRequest;

export const selectCanMoveMoney = state =>
  !selectIsOffline(state) && selectMoneyRequest(state) === null;
