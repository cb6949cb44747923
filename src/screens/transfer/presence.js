import { transfersApi } from '../../api/transfersApi';
import { selectIsAppActive } from '../../store/connectionSlice';
import {
  selectRefreshToken,
  selectSessionStatus,
} from '../../store/sessionSlice';

// A larger error could list people who are far outside the 200 m range.
const MAX_ACCURACY_METERS = 100;

/**
 * Reads the phone's position and sends it to the server.
 *
 * @returns {(dispatch: Function) => Promise<{
 *   position?: {lat: number, lng: number},
 *   problem?: 'timeout' | 'unavailable' | 'inaccurate',
 *   error?: import('../../api/errors').ApiError}>}
 */
export const publishPresence =
  () =>
  async (dispatch, getState, { adapters }) => {
    const refreshToken = selectRefreshToken(getState());
    const { position, failure } = await adapters.location.getPosition();
    // A fix takes seconds, in which the app may have been left, locked or signed out.
    const isStillInUse =
      selectIsAppActive(getState()) &&
      selectSessionStatus(getState()) === 'unlocked' &&
      selectRefreshToken(getState()) === refreshToken;
    if (!isStillInUse) {
      return {};
    }
    if (failure) {
      return { problem: failure };
    }
    const { accuracyMeters, ...coordinates } = position;
    if (accuracyMeters > MAX_ACCURACY_METERS) {
      return { problem: 'inaccurate' };
    }
    const { error } = await dispatch(
      transfersApi.endpoints.storePresence.initiate(coordinates, {
        track: false,
      }),
    );
    return error ? { error } : { position: coordinates };
  };
