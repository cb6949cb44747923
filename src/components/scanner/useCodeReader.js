import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { createCodeFilter } from './createCodeFilter';

const URL_PATTERN = /^(https?:\/\/|www\.)/i;

const createScanState = () => ({
  isNewCode: createCodeFilter(),
  isBusy: false,
  queuedValue: undefined,
});

/**
 * Turns camera frames into calls of `onCode`, one at a time. After an accepted
 * code it stays idle until its screen is focused again.
 */
export const useCodeReader = ({ onCode, ignoresUrls }) => {
  const stateRef = useRef(createScanState());
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState();

  useFocusEffect(
    useCallback(() => {
      stateRef.current = createScanState();
      setIsReading(false);
      setFailure(undefined);
    }, []),
  );

  const readValue = async value => {
    const state = stateRef.current;
    if (state.isBusy) {
      state.queuedValue = value;
      return;
    }
    Object.assign(state, { isBusy: true, queuedValue: undefined });
    setIsReading(true);
    setFailure(undefined);
    const error = await onCode(value);
    if (error) {
      state.isBusy = false;
      setIsReading(false);
      setFailure({ error, value });
      if (state.queuedValue) {
        readValue(state.queuedValue);
      }
    }
  };

  const handleCodeScanned = code => {
    const isIgnored = ignoresUrls && URL_PATTERN.test(code.value);
    if (!isIgnored && stateRef.current.isNewCode(code)) {
      readValue(code.value);
    }
  };

  return {
    error: failure?.error,
    handleCodeScanned,
    isReading,
    retry: () => readValue(failure.value),
  };
};
