import { createSlice } from '@reduxjs/toolkit';

import { homeReceived } from './offlineCacheSlice';
import { stateRestored } from './sessionSlice';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    /** `{ lastSequence, unreadCount }`, as the server last reported it. */
    inbox: null,
    /** `{ deliveredSequence, isDeviceRegistered }` of this session; it is stored. */
    push: null,
    /** The focused screens that wait for money; two overlap during a transition. */
    waitingScreenCount: 0,
    lastIncomingTransfer: null,
  },
  reducers: {
    inboxStatusReceived: (state, { payload: inbox }) => {
      state.inbox = inbox;
    },
    sequenceDelivered: (state, { payload: sequence }) => {
      state.push.deliveredSequence = sequence;
    },
    deviceRegistered: state => {
      state.push.isDeviceRegistered = true;
    },
    moneyWaitStarted: state => {
      state.waitingScreenCount += 1;
    },
    moneyWaitEnded: state => {
      // Sign-out resets the count before the screen unmounts.
      state.waitingScreenCount = Math.max(0, state.waitingScreenCount - 1);
    },
    transferReceived: (state, { payload: notification }) => {
      state.lastIncomingTransfer = notification;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.inbox = payload.home?.inbox ?? null;
        state.push = payload.push;
      })
      .addCase(homeReceived, (state, { payload: { inbox } }) => {
        state.inbox = inbox;
        // What precedes the sign-in is in the inbox and is not pushed.
        state.push ??= {
          deliveredSequence: inbox.lastSequence,
          isDeviceRegistered: false,
        };
      }),
  selectors: {
    selectInboxStatus: state => state.inbox,
    selectIsExpectingMoney: state => state.waitingScreenCount > 0,
    selectLastIncomingTransfer: state => state.lastIncomingTransfer,
    selectPushState: state => state.push,
  },
});

export const {
  deviceRegistered,
  inboxStatusReceived,
  moneyWaitEnded,
  moneyWaitStarted,
  sequenceDelivered,
  transferReceived,
} = notificationsSlice.actions;
export const {
  selectInboxStatus,
  selectIsExpectingMoney,
  selectLastIncomingTransfer,
  selectPushState,
} = notificationsSlice.selectors;
