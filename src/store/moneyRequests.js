import { api, MONEY_TAGS } from '../api/api';
import { createAppError, isRefusal } from '../api/errors';
import { requestsApi } from '../api/requestsApi';
import {
  moneyRequestFinished,
  moneyRequestResolved,
  moneyRequestStarted,
  moneyResponseLost,
  selectMoneyRequest,
} from './moneyRequestSlice';
import {
  eraseUnresolvedRequest,
  writeUnresolvedRequest,
} from './moneyRequestStorage';
import { selectUser } from './sessionSlice';

const CANCEL_AFTER_MS = 30000;

const isCurrentRequest = (state, idempotencyKey) =>
  selectMoneyRequest(state)?.idempotencyKey === idempotencyKey;

// A money call answers with a movement, or with a resource that names one.
const getOutcome = response =>
  response.movementId
    ? { movementId: response.movementId }
    : { movementId: response.id, movement: response };

/** Forgets the request, once the holder has been shown its outcome. */
export const finishMoneyRequest =
  () =>
  (dispatch, getState, { storage }) => {
    dispatch(moneyRequestFinished());
    dispatch(api.util.invalidateTags(MONEY_TAGS));
    eraseUnresolvedRequest(storage, selectUser(getState()).id);
  };

/**
 * Sends a money call under a new idempotency key, which is stored first.
 *
 * @param {() => boolean} canShowRefusal Whether the caller is still on screen.
 *   If not, a refusal becomes the request's outcome.
 * @returns {Promise<{data?: object, error?: object}>} `data` if accepted,
 *   `error` if refused, and neither if ignored or the outcome is unknown.
 */
export const sendMoneyRequest =
  (endpoint, body, canShowRefusal) =>
  async (dispatch, getState, { adapters, storage }) => {
    if (selectMoneyRequest(getState())) {
      return {};
    }
    const idempotencyKey = adapters.randomIds.createUuid();
    const request = { idempotencyKey, sentAt: Date.now() };
    dispatch(moneyRequestStarted(request));
    try {
      await writeUnresolvedRequest(storage, selectUser(getState()).id, request);
    } catch {
      dispatch(moneyRequestFinished());
      return { error: createAppError('storage_unavailable') };
    }

    const { data, error } = await dispatch(
      endpoint.initiate({ ...body, idempotencyKey }, { track: false }),
    );
    // After a sign-out the stored key is resolved at this holder's next sign-in.
    if (!isCurrentRequest(getState(), idempotencyKey)) {
      return {};
    }
    if (!error) {
      // A Home response that predates the operation would erase its code.
      dispatch(api.util.getRunningQueryThunk('getHome'))?.abort();
      dispatch(moneyRequestResolved(getOutcome(data)));
      return { data };
    }
    if (isRefusal(error)) {
      dispatch(
        canShowRefusal()
          ? finishMoneyRequest()
          : moneyRequestResolved({ error }),
      );
      return { error };
    }
    dispatch(moneyResponseLost());
    return {};
  };

/** Asks the server once for the outcome of the request whose response was lost. */
export const checkMoneyRequest = () => async (dispatch, getState) => {
  const { idempotencyKey, sentAt } = selectMoneyRequest(getState());
  const { getRequestOutcome, cancelRequest } = requestsApi.endpoints;

  let result = await dispatch(
    getRequestOutcome.initiate(idempotencyKey, { track: false }),
  );
  // Math.abs: a clock that was set back must not postpone the cancellation.
  const isOverdue = Math.abs(Date.now() - sentAt) >= CANCEL_AFTER_MS;
  if (result.error?.code === 'request_not_found' && isOverdue) {
    result = await dispatch(
      cancelRequest.initiate(idempotencyKey, { track: false }),
    );
  }
  if (result.data && isCurrentRequest(getState(), idempotencyKey)) {
    const { status, movementId, error } = result.data;
    dispatch(
      moneyRequestResolved(
        status === 'completed'
          ? { movementId }
          : { error: error ?? createAppError('request_cancelled') },
      ),
    );
  }
};
