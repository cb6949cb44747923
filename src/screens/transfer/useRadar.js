import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { transfersApi } from '../../api/transfersApi';
import { usePolling } from '../../hooks/usePolling';
import { selectIsOffline } from '../../store/connectionSlice';
import { publishPresence } from './presence';

const SEARCH_INTERVAL_MS = 8000;
const POSITION_MAX_AGE_MS = 30000;

/**
 * Searches repeatedly while the screen is focused. The result has `position`
 * and `holders`, or a location `problem`, or an API `error`; at first, none.
 */
export const useRadar = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const [result, setResult] = useState({});
  const fixRef = useRef(null);

  const searchNearby = useCallback(async () => {
    if (!fixRef.current || Date.now() > fixRef.current.expiresAtMs) {
      const { position, ...failure } = await dispatch(publishPresence());
      if (position) {
        fixRef.current = {
          position,
          expiresAtMs: Date.now() + POSITION_MAX_AGE_MS,
        };
      } else if (!fixRef.current) {
        setResult(failure);
        return;
      }
    }
    const { position } = fixRef.current;
    const { data, error } = await dispatch(
      transfersApi.endpoints.findNearbyHolders.initiate(undefined, {
        track: false,
      }),
    );
    if (error?.code === 'position_required') {
      // The position went stale, or turning visibility off deleted it.
      fixRef.current = null;
    } else {
      setResult(error ? { error } : { position, holders: data.items });
    }
  }, [dispatch]);

  usePolling(searchNearby, {
    intervalMs: SEARCH_INTERVAL_MS,
    isEnabled: isFocused && !isOffline,
    isImmediate: true,
  });

  const retrySearch = () => {
    fixRef.current = null;
    setResult({});
    return searchNearby();
  };

  return { ...result, retrySearch };
};
