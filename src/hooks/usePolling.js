import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsAppActive } from '../store/connectionSlice';

/**
 * Awaits `callback` repeatedly, `intervalMs` apart, while `isEnabled` and the
 * app is in the foreground. `callback` must be stable and must not reject.
 */
export const usePolling = (
  callback,
  { intervalMs, isEnabled, isImmediate = false },
) => {
  const isAppActive = useSelector(selectIsAppActive);

  useEffect(() => {
    if (!isEnabled || !isAppActive) {
      return undefined;
    }
    let isStopped = false;
    let timer;
    const runCallback = async () => {
      await callback();
      if (!isStopped) {
        timer = setTimeout(runCallback, intervalMs);
      }
    };
    timer = setTimeout(runCallback, isImmediate ? 0 : intervalMs);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [callback, intervalMs, isAppActive, isEnabled, isImmediate]);
};
