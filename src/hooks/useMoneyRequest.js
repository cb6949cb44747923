import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { sendMoneyRequest } from '../store/moneyRequests';
import {
  selectCanMoveMoney,
  selectMoneyRequest,
} from '../store/moneyRequestSlice';

/**
 * Sends a money call exactly once. A refusal is returned in `error`;
 * useMoneyRequestOutcome shows every other outcome, unknown ones included, and
 * a refusal that arrives after the holder has left the screen.
 *
 * @param endpoint An RTK Query mutation whose query uses createMoneyCall.
 */
export const useMoneyRequest = endpoint => {
  const dispatch = useDispatch();
  const [error, setError] = useState();
  const canSend = useSelector(selectCanMoveMoney);
  const isSending = useSelector(
    state => selectMoneyRequest(state)?.phase === 'sending',
  );

  const isFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  const sendRequest = async body => {
    setError(undefined);
    const result = await dispatch(
      sendMoneyRequest(endpoint, body, () => isFocusedRef.current),
    );
    setError(result.error);
    return result;
  };

  return {
    canSend,
    clearError: () => setError(undefined),
    error,
    isSending,
    sendRequest,
  };
};
