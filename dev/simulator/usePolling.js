import { useCallback, useEffect, useState } from 'react';

export const POLL_INTERVAL_MS = 1000;

/** Calls `loadData`, which must be stable, every second. A failure keeps the last data. */
export const usePolling = loadData => {
  const [state, setState] = useState({ data: null, error: null });

  const refresh = useCallback(async () => {
    try {
      setState({ data: await loadData(), error: null });
    } catch ({ message }) {
      setState(({ data }) => ({ data, error: message }));
    }
  }, [loadData]);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return { ...state, refresh };
};
