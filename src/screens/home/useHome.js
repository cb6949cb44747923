import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useGetHomeQuery } from '../../api/homeApi';
import { usePolling } from '../../hooks/usePolling';
import { selectIsOffline } from '../../store/connectionSlice';
import {
  selectActiveTokens,
  selectCachedHome,
} from '../../store/offlineCacheSlice';

const HOLD_POLL_INTERVAL_MS = 5000;

/** Home's data: the stored copy at once, then each response. */
export const useHome = () => {
  const { data, error, refetch } = useGetHomeQuery();
  const home = useSelector(selectCachedHome);
  const activeTokens = useSelector(selectActiveTokens);
  const isOffline = useSelector(selectIsOffline);
  const isFocused = useIsFocused();

  // A hold ends without the holder's doing: a cashier redeems it, or it expires.
  const hasHold =
    Boolean(home) && home.balance.availableCents < home.balance.balanceCents;
  usePolling(refetch, {
    intervalMs: HOLD_POLL_INTERVAL_MS,
    isEnabled: hasHold && isFocused && !isOffline,
  });

  return {
    activeTokens,
    error,
    home,
    isOffline,
    isStale: isOffline || Boolean(error) || !data,
    refetch,
  };
};
