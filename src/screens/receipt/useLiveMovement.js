import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api, MONEY_TAGS } from '../../api/api';
import { useGetMovementQuery } from '../../api/movementsApi';
import { usePolling } from '../../hooks/usePolling';
import { selectIsOffline } from '../../store/connectionSlice';
import { getMovementStatusKey } from '../../utils/movements';

const POLL_INTERVAL_MS = 2000;
// A read between a last-moment capture and its commit reports an expiry that
// then turns into a completion.
const EXPIRY_RECHECK_MS = 10000;

// Without the fetching flags, a poll that changes nothing renders nothing.
const selectResponse = ({ currentData, error }) => ({ currentData, error });

/** A movement, polled until its status is final. `knownMovement` is drawn first. */
export const useLiveMovement = (movementId, knownMovement) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  // A notification changes `movementId` in place, and `data` would lag behind.
  const { currentData, error, refetch } = useGetMovementQuery(movementId, {
    selectFromResult: selectResponse,
  });
  const movement = currentData ?? knownMovement;
  const statusKey = movement && getMovementStatusKey(movement);
  const isFinal = Boolean(movement) && statusKey !== 'pending';
  const [isRechecking, setIsRechecking] = useState(false);

  usePolling(refetch, {
    intervalMs: POLL_INTERVAL_MS,
    isEnabled:
      (!isFinal || isRechecking) &&
      isFocused &&
      !isOffline &&
      error?.code !== 'not_found',
  });

  const previousStatusKeyRef = useRef(statusKey);
  useEffect(() => {
    const hasEnded = isFinal && statusKey !== previousStatusKeyRef.current;
    previousStatusKeyRef.current = statusKey;
    if (hasEnded) {
      dispatch(api.util.invalidateTags(MONEY_TAGS));
    }
    setIsRechecking(hasEnded && statusKey === 'expired');
  }, [dispatch, isFinal, statusKey]);

  useEffect(() => {
    if (isRechecking) {
      const timer = setTimeout(() => setIsRechecking(false), EXPIRY_RECHECK_MS);
      return () => clearTimeout(timer);
    }
  }, [isRechecking]);

  return { error, isFinal, movement, refetch };
};
