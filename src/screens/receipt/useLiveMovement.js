import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api, MONEY_TAGS } from '../../api/api';
import { useGetMovementQuery } from '../../api/movementsApi';
import { usePolling } from '../../hooks/usePolling';
import { selectIsOffline } from '../../store/connectionSlice';

const POLL_INTERVAL_MS = 2000;

/** A movement, polled until its status is final. `knownMovement` is drawn first. */
export const useLiveMovement = (movementId, knownMovement) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  // A notification changes `movementId` in place, and `data` would lag behind.
  const { currentData, error, refetch } = useGetMovementQuery(movementId);
  const movement = currentData ?? knownMovement;
  const isFinal = Boolean(movement) && movement.status !== 'pending';

  usePolling(refetch, {
    intervalMs: POLL_INTERVAL_MS,
    isEnabled:
      !isFinal && isFocused && !isOffline && error?.code !== 'not_found',
  });

  const wasFinalRef = useRef(isFinal);
  useEffect(() => {
    if (isFinal && !wasFinalRef.current) {
      dispatch(api.util.invalidateTags(MONEY_TAGS));
    }
    wasFinalRef.current = isFinal;
  }, [dispatch, isFinal]);

  return { error, isFinal, movement, refetch };
};
