import { eraseUnresolvedRequest } from '../store/moneyRequestStorage';
import { selectUser } from '../store/sessionSlice';
import { getBackoffMs } from './backoff';
import { createAppError, isRefusal, isThrottled } from './errors';
import { sendAuthenticatedRequest } from './transport';

const UNKNOWN_RESULT = { error: createAppError('request_discarded') };

// The server sends these errors before it has looked up the idempotency key.
const precedesKeyLookup = error =>
  isThrottled(error) || error.code === 'invalid_token';

/**
 * A phone's HTTP stack may resend a call that has committed, so such an error
 * is a refusal only once the server has cancelled or refused the key.
 */
const confirmRefusal = (request, error) => async dispatch => {
  const { data } = await dispatch(
    sendAuthenticatedRequest({
      method: 'POST',
      url: `/requests/${request.headers['Idempotency-Key']}/cancel`,
      isDeferrable: true,
    }),
  );
  return data && data.status !== 'completed'
    ? { error: { ...error, ...data.error } }
    : UNKNOWN_RESULT;
};

/**
 * A refusal that ends the session, such as the last wrong PIN, aborts the
 * mutation before its caller sees it, so the stored key is erased here.
 */
export const sendMoneyCall =
  request =>
  async (dispatch, getState, { storage }) => {
    if (getBackoffMs(getState()) > 0) {
      return { error: createAppError('server_busy') };
    }
    const userId = selectUser(getState())?.id;
    const result = await dispatch(sendAuthenticatedRequest(request));
    if (result.error && precedesKeyLookup(result.error)) {
      return dispatch(confirmRefusal(request, result.error));
    }
    if (result.error && isRefusal(result.error) && !selectUser(getState())) {
      eraseUnresolvedRequest(storage, userId);
    }
    return result;
  };
