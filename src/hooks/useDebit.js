import { useMoneyRequest } from './useMoneyRequest';
import { usePinConfirmation } from './usePinConfirmation';

/**
 * A money request that the holder confirms with the PIN. Call
 * `confirmDebit({title, amountCents, feeCents, body})`, render
 * `<PinSheet {...pinSheetProps} />`, and show `error` on the screen.
 */
export const useDebit = endpoint => {
  const request = useMoneyRequest(endpoint);
  const { confirmOperation, ...confirmation } = usePinConfirmation(request);

  return {
    ...confirmation,
    canSend: request.canSend,
    confirmDebit: confirmOperation,
  };
};
