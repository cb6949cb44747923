import { useCallback, useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';

import {
  selectClockOffsetMs,
  selectIsAppActive,
} from '../store/connectionSlice';

const TICK_INTERVAL_MS = 1000;

/** @returns {() => number} Reads the server's time in epoch milliseconds. */
export const useServerClock = () => {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return useCallback(() => Date.now() + clockOffsetMs, [clockOffsetMs]);
};

const getRemainingMs = (deadline, nowMs) =>
  deadline ? Math.max(0, Date.parse(deadline) - nowMs) : 0;

/**
 * Re-renders each second. It reads the clock instead of counting ticks, because
 * timers stop in the background.
 *
 * @param {string} [deadline] ISO 8601. Without one, the result is 0.
 */
export const useRemainingSeconds = deadline => {
  const getServerTime = useServerClock();
  const isAppActive = useSelector(selectIsAppActive);
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);
  const remainingSeconds = Math.round(
    getRemainingMs(deadline, getServerTime()) / 1000,
  );
  const isRunning = isAppActive && remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(forceRender, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return remainingSeconds;
};

/** Re-renders only when `deadline` (ISO 8601, or null for none) passes. */
export const useIsExpired = deadline => {
  const getServerTime = useServerClock();
  const isAppActive = useSelector(selectIsAppActive);
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);
  const isExpired =
    Boolean(deadline) && getRemainingMs(deadline, getServerTime()) === 0;

  useEffect(() => {
    if (deadline && isAppActive && !isExpired) {
      const timer = setInterval(() => {
        if (getRemainingMs(deadline, getServerTime()) === 0) {
          forceRender();
        }
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [deadline, getServerTime, isAppActive, isExpired]);

  return isExpired;
};
