import { apiResponded, apiUnreachable } from '../store/connectionSlice';
import {
  accessTokenRenewed,
  selectAccessToken,
  selectRefreshToken,
  sessionEnded,
} from '../store/sessionSlice';
import { getBackoffMs, updateBackoff } from './backoff';
import { createAppError } from './errors';

/** @typedef {{data?: any, error?: import('./errors').ApiError, meta?: {serverTimeMs: number}}} ApiResult */

const DISCARDED_RESULT = { error: createAppError('request_discarded') };
const BUSY_RESULT = { error: createAppError('server_busy') };

const getSessionEndReason = error => {
  if (error?.code === 'session_ended') {
    return 'revoked';
  }
  const isLastPinAttempt =
    error?.code === 'invalid_pin' && error.details.attemptsLeft === 0;
  return isLastPinAttempt ? 'pinAttempts' : null;
};

/**
 * Sends an axios request and records reachability and the server's clock.
 * During a backoff a read waits, which slows every poll. A write is refused
 * unless `isDeferrable`, since it could act when the holder no longer expects it.
 *
 * @returns {(dispatch: Function) => Promise<ApiResult>}
 */
export const sendRequest =
  request =>
  async (dispatch, getState, { httpClient }) => {
    const backoffMs = getBackoffMs(getState());
    if (backoffMs > 0) {
      if ((request.method ?? 'GET') !== 'GET' && !request.isDeferrable) {
        return BUSY_RESULT;
      }
      await new Promise(resolve => setTimeout(resolve, backoffMs));
    }
    const response = await httpClient.request(request).catch(() => null);
    if (response) {
      dispatch(updateBackoff(response));
    }
    // A carrier's top-up page or a proxy's error page lacks this header.
    const serverTimeMs = Number(response?.headers['x-server-time']);
    if (!serverTimeMs) {
      dispatch(apiUnreachable());
      return { error: createAppError('api_unreachable') };
    }
    dispatch(apiResponded(serverTimeMs - Date.now()));
    if (response.status >= 400) {
      const { code, details = {} } = response.data;
      return { error: { code, details, status: response.status } };
    }
    return { data: response.data, meta: { serverTimeMs } };
  };

// Discards a response that outlived its session, and ends the session when the
// server has ended it.
const sendSessionRequest =
  (request, refreshToken) => async (dispatch, getState) => {
    const isSessionCurrent = () =>
      Boolean(refreshToken) && selectRefreshToken(getState()) === refreshToken;
    if (!isSessionCurrent()) {
      return DISCARDED_RESULT;
    }
    const result = await dispatch(sendRequest(request));
    if (!isSessionCurrent()) {
      return DISCARDED_RESULT;
    }
    const endReason = getSessionEndReason(result.error);
    if (endReason) {
      dispatch(sessionEnded(endReason));
    }
    return result;
  };

/**
 * Gets a new access token. Calls without `pin` share the renewal in flight.
 *
 * @param {string} [pin] Verified by the server when given.
 */
export const renewAccessToken =
  pin =>
  (dispatch, getState, { renewals }) => {
    const refreshToken = selectRefreshToken(getState());
    if (pin || !renewals.has(refreshToken)) {
      const request = {
        method: 'POST',
        url: '/refresh',
        data: { refreshToken, pin },
      };
      const renewal = dispatch(sendSessionRequest(request, refreshToken)).then(
        result => {
          renewals.delete(refreshToken);
          if (result.data) {
            dispatch(accessTokenRenewed(result.data));
          }
          return result;
        },
      );
      renewals.set(refreshToken, renewal);
    }
    return renewals.get(refreshToken);
  };

/** Sends a request as the holder, renewing a missing or expired access token. */
export const sendAuthenticatedRequest =
  request => async (dispatch, getState) => {
    const refreshToken = selectRefreshToken(getState());
    const sendWithAccessToken = () => {
      const Authorization = `Bearer ${selectAccessToken(getState())}`;
      const headers = { ...request.headers, Authorization };
      return dispatch(
        sendSessionRequest({ ...request, headers }, refreshToken),
      );
    };

    const sentAccessToken = selectAccessToken(getState());
    if (sentAccessToken) {
      const result = await sendWithAccessToken();
      if (result.error?.code !== 'invalid_token') {
        return result;
      }
    }
    // A second renewal would invalidate the token of the requests in flight.
    const accessToken = selectAccessToken(getState());
    if (accessToken && accessToken !== sentAccessToken) {
      return sendWithAccessToken();
    }
    const renewal = await dispatch(renewAccessToken());
    return renewal.error ? renewal : sendWithAccessToken();
  };
