import { authApi } from '../api/authApi';
import { createAppError, isRefusal, isThrottled } from '../api/errors';
import { renewAccessToken } from '../api/transport';
import { MAX_PIN_FAILURES } from '../utils/pin';
import { selectIsOffline } from './connectionSlice';
import { readUnresolvedRequest } from './moneyRequestStorage';
import { readPersistedItems } from './persistence';
import {
  erasePinCopy,
  readPinRecord,
  savePinCopy,
  writePinRecord,
} from './pinStorage';
import {
  selectRefreshToken,
  selectUser,
  sessionEnded,
  sessionLocked,
  sessionUnlocked,
  signedIn,
  stateRestored,
  userUpdated,
} from './sessionSlice';

const UNTRACKED = { track: false };

/** @param {import('./sessionSlice').SessionEndReason} [reason] */
export const signOut = reason => (dispatch, getState) => {
  const refreshToken = selectRefreshToken(getState());
  if (refreshToken) {
    dispatch(sessionEnded(reason));
    dispatch(authApi.endpoints.logout.initiate({ refreshToken }, UNTRACKED));
  }
};

/** Without a PIN, only the password can reopen the account. */
export const lockSession = () => (dispatch, getState) =>
  dispatch(
    selectUser(getState())?.hasPin ? sessionLocked() : signOut('timeout'),
  );

export const restoreSession =
  () =>
  async (dispatch, _getState, { storage }) => {
    const items = await readPersistedItems(storage);
    const userId = items.credentials?.user.id;
    const unresolvedRequest =
      userId && (await readUnresolvedRequest(storage, userId));
    dispatch(stateRestored({ ...items, unresolvedRequest }));
    // Without credentials this erases whatever an interrupted sign-out left.
    dispatch(userId ? lockSession() : sessionEnded());
  };

/** @returns {Promise<{error?: import('../api/errors').ApiError}>} */
export const signIn =
  credentials =>
  async (dispatch, _getState, { adapters, storage }) => {
    const device = await adapters.deviceInfo.getDevice();
    const { data, error } = await dispatch(
      authApi.endpoints.login.initiate(
        { ...credentials, ...device },
        UNTRACKED,
      ),
    );
    if (data) {
      const unresolvedRequest = await readUnresolvedRequest(
        storage,
        data.user.id,
      );
      dispatch(signedIn({ ...data, unresolvedRequest }));
    }
    return { error };
  };

export const rememberPin =
  pin =>
  (_dispatch, _getState, { storage }) =>
    savePinCopy(storage, pin);

/** @returns {Promise<{error?: import('../api/errors').ApiError}>} */
export const setPin =
  ({ pin, password }) =>
  async dispatch => {
    const { error } = await dispatch(
      authApi.endpoints.setPin.initiate({ pin, password }, UNTRACKED),
    );
    if (!error) {
      dispatch(rememberPin(pin));
      dispatch(sessionUnlocked());
      dispatch(userUpdated({ hasPin: true }));
    }
    return { error };
  };

/** @param {() => Promise<boolean>} verifyUser Shows the system's prompt. */
export const unlockWithBiometrics =
  verifyUser => async (dispatch, getState) => {
    const refreshToken = selectRefreshToken(getState());
    // The answer opens only the session that asked.
    if (
      (await verifyUser()) &&
      selectRefreshToken(getState()) === refreshToken
    ) {
      dispatch(sessionUnlocked());
    }
  };

// The cached data opens at once. The server then confirms the PIN, because it
// may have been replaced from another phone.
const unlockWithPinCopy =
  pin =>
  (dispatch, _getState, { storage }) => {
    dispatch(rememberPin(pin));
    dispatch(renewAccessToken(pin)).then(({ error }) => {
      if (error?.code === 'invalid_pin') {
        erasePinCopy(storage);
        dispatch(lockSession());
      }
    });
    dispatch(sessionUnlocked());
  };

/** @returns {Promise<{error?: import('../api/errors').ApiError}>} */
export const unlockSession =
  pin =>
  async (dispatch, getState, { storage }) => {
    const record = await readPinRecord(storage);
    // The attempt is counted first, so that killing the app does not undo it.
    const failureCount = record.failureCount + 1;
    try {
      await writePinRecord(storage, { ...record, failureCount });
    } catch {
      return { error: createAppError('storage_unavailable') };
    }
    if (pin === record.pin && failureCount <= MAX_PIN_FAILURES) {
      dispatch(unlockWithPinCopy(pin));
      return {};
    }

    const { error } =
      record.pin && selectIsOffline(getState())
        ? { error: createAppError('api_unreachable') }
        : await dispatch(renewAccessToken(pin));
    if (!error) {
      dispatch(rememberPin(pin));
      dispatch(sessionUnlocked());
      return {};
    }
    if (!selectUser(getState())) {
      return { error };
    }
    const isWrongPin =
      error.code === 'invalid_pin' ||
      // Unchecked by the server, a guess still counts against the stored copy.
      (record.pin !== null && (isThrottled(error) || !isRefusal(error)));
    if (!isWrongPin) {
      await writePinRecord(storage, record);
      return { error };
    }
    const attemptsLeft = Math.min(
      MAX_PIN_FAILURES - failureCount,
      error.details.attemptsLeft ?? MAX_PIN_FAILURES,
    );
    if (attemptsLeft <= 0) {
      dispatch(signOut('pinAttempts'));
    }
    return { error: createAppError('invalid_pin', { attemptsLeft }) };
  };
