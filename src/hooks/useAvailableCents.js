import { useSelector } from 'react-redux';

import { selectCachedHome } from '../store/offlineCacheSlice';

/** The balance less holds, as Home last received it. */
export const useAvailableCents = () =>
  useSelector(state => selectCachedHome(state)?.balance.availableCents ?? 0);
