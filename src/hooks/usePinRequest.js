import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { sendAuthenticatedRequest } from '../api/transport';
import { usePinConfirmation } from './usePinConfirmation';

/**
 * A POST that needs the PIN and moves no money. Call `confirmOperation({title})`,
 * render `<PinSheet {...pinSheetProps} />`, and show `error` on the screen.
 * It bypasses RTK Query, so the response is in no action and no store.
 *
 * @param {string} url
 * @param {(data: any) => void} onSuccess
 */
export const usePinRequest = (url, onSuccess) => {
  const dispatch = useDispatch();
  const [error, setError] = useState();
  const [isSending, setIsSending] = useState(false);

  const sendRequest = async body => {
    setError(undefined);
    setIsSending(true);
    const result = await dispatch(
      sendAuthenticatedRequest({ method: 'POST', url, data: body }),
    );
    setIsSending(false);
    if (result.error) {
      setError(result.error);
      return { error: result.error };
    }
    onSuccess(result.data);
    return { data: result.data };
  };

  return usePinConfirmation({
    clearError: () => setError(undefined),
    error,
    isSending,
    sendRequest,
  });
};
