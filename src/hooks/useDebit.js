import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { rememberPin } from '../store/sessionActions';
import { selectUser } from '../store/sessionSlice';
import { useMoneyRequest } from './useMoneyRequest';

/**
 * @typedef {object} Debit
 * @property {string} title Names the operation and its recipient.
 * @property {number} amountCents
 * @property {number} [feeCents]
 * @property {object} body The money call's body, without `pin`.
 */

/**
 * A money request that the holder confirms with the PIN. Call
 * `confirmDebit(debit)`, render `<PinSheet {...pinSheetProps} />`, and show
 * `error` on the screen.
 */
export const useDebit = endpoint => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasPin = useSelector(state => selectUser(state)?.hasPin);
  const request = useMoneyRequest(endpoint);
  const [debit, setDebit] = useState(null);
  const isPinError = request.error?.code === 'invalid_pin';

  /** @param {Debit} newDebit */
  const confirmDebit = newDebit => {
    Keyboard.dismiss();
    request.clearError();
    if (hasPin) {
      setDebit(newDebit);
    } else {
      navigation.navigate('SetPin');
    }
  };

  const handleSubmit = async pin => {
    const { data, error } = await request.sendRequest({ ...debit.body, pin });
    if (data) {
      dispatch(rememberPin(pin));
    }
    if (error?.code !== 'invalid_pin') {
      setDebit(null);
    }
  };

  const handleForgotPin = () => {
    setDebit(null);
    navigation.navigate('SetPin');
  };

  return {
    canSend: request.canSend,
    clearError: request.clearError,
    confirmDebit,
    error: isPinError ? undefined : request.error,
    pinSheetProps: {
      debit,
      error: isPinError ? request.error : undefined,
      isSending: request.isSending,
      onClose: () => setDebit(null),
      onForgotPin: handleForgotPin,
      onSubmit: handleSubmit,
    },
  };
};
