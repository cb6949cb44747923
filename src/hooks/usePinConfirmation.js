import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { rememberPin } from '../store/sessionActions';
import { selectUser } from '../store/sessionSlice';

/**
 * @typedef {object} Operation
 * @property {string} title Names the operation and its recipient.
 * @property {number} [amountCents] Absent when no money moves.
 * @property {number} [feeCents]
 * @property {object} [body] The request's body, without `pin`.
 */

/**
 * The state of a PinSheet, for useDebit and usePinRequest. A wrong PIN keeps
 * the sheet open; any other error closes it and is returned in `error`.
 */
export const usePinConfirmation = request => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasPin = useSelector(state => selectUser(state)?.hasPin);
  const [operation, setOperation] = useState(null);
  const isPinError = request.error?.code === 'invalid_pin';

  /** @param {Operation} newOperation */
  const confirmOperation = newOperation => {
    Keyboard.dismiss();
    request.clearError();
    if (hasPin) {
      setOperation(newOperation);
    } else {
      navigation.navigate('SetPin');
    }
  };

  const handleSubmit = async pin => {
    const { data, error } = await request.sendRequest({
      ...operation.body,
      pin,
    });
    if (data) {
      dispatch(rememberPin(pin));
    }
    if (error?.code !== 'invalid_pin') {
      setOperation(null);
    }
  };

  const handleForgotPin = () => {
    setOperation(null);
    navigation.navigate('SetPin');
  };

  return {
    clearError: request.clearError,
    confirmOperation,
    error: isPinError ? undefined : request.error,
    pinSheetProps: {
      error: isPinError ? request.error : undefined,
      isSending: request.isSending,
      onClose: () => setOperation(null),
      onForgotPin: handleForgotPin,
      onSubmit: handleSubmit,
      operation,
    },
  };
};
