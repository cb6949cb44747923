import { eraseUnresolvedRequest } from '../store/moneyRequestStorage';
import { selectUser } from '../store/sessionSlice';
import { isRefusal } from './errors';
import { sendAuthenticatedRequest } from './transport';

/**
 * A refusal that ends the session, such as the last wrong PIN, aborts the
 * mutation before its caller sees it, so the stored key is erased here.
 */
export const sendMoneyCall =
  request =>
  async (dispatch, getState, { storage }) => {
    const userId = selectUser(getState())?.id;
    const result = await dispatch(sendAuthenticatedRequest(request));
    if (result.error && isRefusal(result.error) && !selectUser(getState())) {
      eraseUnresolvedRequest(storage, userId);
    }
    return result;
  };
