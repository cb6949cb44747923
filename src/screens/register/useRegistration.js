import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { registrationApi } from '../../api/registrationApi';
import { normalizeEmail } from '../../utils/email';

// A verification code works once, so `details` goes back past its step.
const PREVIOUS_STEPS = {
  curp: 'documents',
  code: 'curp',
  details: 'curp',
  password: 'details',
};

const RESTART_ERROR_CODES = [
  'invalid_registration_token',
  'curp_already_registered',
];

const isEmailRejected = ({ code, details }) =>
  code === 'invalid_request' &&
  details.fields?.some(({ field }) => field === 'email');

/**
 * The wizard's steps and requests. Each submit handler takes the values and the
 * API of one Form that spans all steps, and returns its field errors.
 */
export const useRegistration = onRegistered => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [step, setStep] = useState('documents');
  const [error, setError] = useState();
  const [delivery, setDelivery] = useState(null);
  const [identity, setIdentity] = useState(null);
  const [language] = i18n.language.split('-');

  const goToStep = nextStep => {
    setError(undefined);
    setStep(nextStep);
  };

  // Untracked, so that the store keeps no code, token or password.
  const callEndpoint = (endpointName, body) => {
    setError(undefined);
    return dispatch(
      registrationApi.endpoints[endpointName].initiate(body, { track: false }),
    );
  };

  const requestCode = async (form, { isResend }) => {
    const { curp } = form.getState().values;
    const result = await callEndpoint('checkCurp', { curp, language });
    if (result.data) {
      setDelivery({ ...result.data, curp, isResend });
      form.change('verificationCode', undefined);
    }
    return result.error;
  };

  const resendCode = async form => {
    form.resetFieldState('verificationCode');
    setError(await requestCode(form, { isResend: true }));
  };

  const submitCurp = async ({ curp }, form) => {
    if (identity?.curp === curp && identity.registrationToken) {
      return goToStep('details');
    }
    // Coming back to an unchanged CURP must not replace the code in the mailbox.
    const isCodeSent =
      delivery?.curp === curp && delivery.emailStatus === 'sent';
    const failure =
      !isCodeSent && (await requestCode(form, { isResend: false }));
    if (!failure) {
      return goToStep('code');
    }
    if (failure.code === 'curp_not_in_roster') {
      const hasTypo = failure.details.checkDigitValid === false;
      return { curp: t(hasTypo ? 'curp.typo' : 'errors.curp_not_in_roster') };
    }
    setError(failure);
  };

  const submitCode = async ({ curp, verificationCode }, form) => {
    const result = await callEndpoint('verifyCurp', { curp, verificationCode });
    if (result.error?.code === 'invalid_verification_code') {
      return { verificationCode: t('errors.invalid_verification_code') };
    }
    if (result.error) {
      return setError(result.error);
    }
    // Verifying the same CURP again keeps the address that was typed.
    if (identity?.curp !== curp) {
      form.change('email', result.data.email ?? undefined);
    }
    setIdentity({ ...result.data, curp });
    goToStep('details');
    setDelivery(null);
  };

  const submitPassword = async values => {
    const email = normalizeEmail(values.email);
    const result = await callEndpoint('register', {
      registrationToken: identity.registrationToken,
      email,
      password: values.password,
      acceptedTerms: values.acceptedTerms,
      acceptedPrivacy: values.acceptedPrivacy,
      language,
    });
    if (result.data) {
      return onRegistered({ username: result.data.username, email });
    }
    if (isEmailRejected(result.error)) {
      goToStep('details');
      return { email: t('email.invalid') };
    }
    if (RESTART_ERROR_CODES.includes(result.error.code)) {
      setIdentity({ ...identity, registrationToken: null });
      setStep('curp');
    }
    setError(result.error);
  };

  const submitHandlers = {
    documents: () => goToStep('curp'),
    curp: submitCurp,
    code: submitCode,
    details: () => goToStep('password'),
    password: submitPassword,
  };

  return {
    step,
    error,
    delivery,
    identity,
    resendCode,
    submitStep: submitHandlers[step],
    goToPreviousStep:
      PREVIOUS_STEPS[step] && (() => goToStep(PREVIOUS_STEPS[step])),
  };
};
