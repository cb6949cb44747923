import { createSlice } from '@reduxjs/toolkit';

/** @typedef {'restoring' | 'signedOut' | 'pinOffer' | 'locked' | 'unlocked'} SessionStatus */
/** @typedef {'timeout' | 'pinAttempts' | 'revoked'} SessionEndReason */

const initialState = {
  status: 'restoring',
  /** `{ refreshToken, user, isBiometricsEnabled, unsentLanguage }`, kept in the keychain. */
  credentials: null,
  /** Held in memory only, and discarded on lock. */
  accessToken: null,
  endReason: null,
  /** Fills Sign in after a recovery that ended this phone's session. */
  recoveredUsername: undefined,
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
    unsentLanguageChanged: (state, { payload: language }) => {
      if (state.credentials) {
        state.credentials.unsentLanguage = language;
      }
    },
    usernameRecovered: (state, { payload: username }) => {
      state.recoveredUsername = username;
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
    selectRecoveredUsername: state => state.recoveredUsername,
    selectRefreshToken: state => state.credentials?.refreshToken,
    selectSessionEndReason: state => state.endReason,
    selectSessionStatus: state => state.status,
    selectUnsentLanguage: state => state.credentials?.unsentLanguage,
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
  unsentLanguageChanged,
  usernameRecovered,
  userUpdated,
} = sessionSlice.actions;
export const {
  selectAccessToken,
  selectCredentials,
  selectHasUnverifiedEmail,
  selectRecoveredUsername,
  selectRefreshToken,
  selectSessionEndReason,
  selectSessionStatus,
  selectUnsentLanguage,
  selectUser,
} = sessionSlice.selectors;
