import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { setPin } from '../../store/sessionActions';
import { selectUser } from '../../store/sessionSlice';
import { isGuessablePin } from '../../utils/pin';

/** The steps of setting a PIN: choose, repeat, password (when needed), saved. */
export const usePinSetup = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasPin = useSelector(state => selectUser(state).hasPin);
  const [{ step, pin, message, error }, setState] = useState({
    step: 'choose',
  });
  const errorMessage = useErrorMessage(error) ?? message;

  const repeatPin = async repeatedPin => {
    if (repeatedPin !== pin) {
      return setState({ step: 'choose', message: t('pin.mismatch') });
    }
    if (hasPin) {
      return setState({ step: 'password', pin });
    }
    const result = await dispatch(setPin({ pin }));
    if (result.error?.code === 'password_required') {
      return setState({ step: 'password', pin });
    }
    return setState(
      result.error
        ? { step: 'repeat', pin, error: result.error }
        : { step: 'saved' },
    );
  };

  const choosePin = newPin =>
    setState(
      isGuessablePin(newPin)
        ? { step: 'choose', message: t('pin.guessable') }
        : { step: 'repeat', pin: newPin },
    );

  /** Resolves to react-final-form's submission errors. */
  const submitPassword = async ({ password }) => {
    const result = await dispatch(setPin({ pin, password }));
    if (result.error?.code === 'invalid_credentials') {
      setState({ step: 'password', pin });
      return { password: t('pin.wrongPassword') };
    }
    setState(
      result.error
        ? { step: 'password', pin, error: result.error }
        : { step: 'saved' },
    );
    return undefined;
  };

  return {
    error,
    errorMessage,
    hasPin,
    step,
    submitPassword,
    submitPin: step === 'choose' ? choosePin : repeatPin,
  };
};
