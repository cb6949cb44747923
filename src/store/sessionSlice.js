import { createSlice } from '@reduxjs/toolkit';

/** @typedef {'restoring' | 'signedOut' | 'pinOffer' | 'locked' | 'unlocked'} SessionStatus */
/** @typedef {'timeout' | 'pinAttempts' | 'revoked'} SessionEndReason */

const initialState = {
  status: 'restoring',
  /** `{ refreshToken, user, isBiometricsEnabled }`, kept in the keychain. */
  credentials: null,
  /** Held in memory only, and discarded on lock. */
  accessToken: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    stateRestored: (state, { payload: { credentials } }) => {
      state.credentials = credentials;
      state.status = credentials ? 'locked' : 'signedOut';
    },
    signedIn: (_state, { payload: { accessToken, refreshToken, user } }) => ({
      ...initialState,
      status: 'pinOffer',
      credentials: { refreshToken, user },
      accessToken,
    }),
    accessTokenRenewed: (state, { payload: { accessToken, user } }) => {
      state.accessToken = accessToken;
      state.credentials.user = user;
    },
    userUpdated: (state, { payload: changes }) => {
      Object.assign(state.credentials.user, changes);
    },
    biometricsChosen: (state, { payload: isEnabled }) => {
      if (state.credentials) {
        state.credentials.isBiometricsEnabled = isEnabled;
      }
    },
    sessionUnlocked: state => {
      if (state.credentials) {
        state.status = 'unlocked';
      }
    },
    sessionLocked: state => {
      state.status = 'locked';
      state.accessToken = null;
    },
    sessionEnded: (_state, { payload: endReason = null }) => ({
      ...initialState,
      status: 'signedOut',
      endReason,
    }),
  },
  selectors: {
    selectAccessToken: state => state.accessToken,
    selectCredentials: state => state.credentials,
    selectHasUnverifiedEmail: ({ credentials }) =>
      Boolean(credentials?.user.email) &&
      credentials.user.email !== credentials.user.verifiedEmail,
    selectRefreshToken: state => state.credentials?.refreshToken,
    selectSessionEndReason: state => state.endReason,
    selectSessionStatus: state => state.status,
    selectUser: state => state.credentials?.user,
  },
});

export const {
  accessTokenRenewed,
  biometricsChosen,
  sessionEnded,
  sessionLocked,
  sessionUnlocked,
  signedIn,
  stateRestored,
  userUpdated,
} = sessionSlice.actions;
export const {
  selectAccessToken,
  selectCredentials,
  selectHasUnverifiedEmail,
  selectRefreshToken,
  selectSessionEndReason,
  selectSessionStatus,
  selectUser,
} = sessionSlice.selectors;
