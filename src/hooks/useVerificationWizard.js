import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

/**
 * What every wizard with a `code` step shares. One Form spans all its steps.
 *
 * @param {object} options
 * @param {Record<string, string>} options.previousSteps Where Back leads from each step.
 * @param {object} options.codeEndpoint The mutation that e-mails a code.
 * @param {(values: object) => object} options.buildCodeRequest
 */
export const useVerificationWizard = ({
  firstStep,
  previousSteps,
  codeEndpoint,
  buildCodeRequest,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [step, setStep] = useState(firstStep);
  const [error, setError] = useState();
  const [delivery, setDelivery] = useState(null);

  const goToStep = (nextStep, nextError) => {
    setError(nextError);
    setStep(nextStep);
  };

  // Untracked, so that the store keeps no code, token or password.
  const callEndpoint = (endpoint, body) => {
    setError(undefined);
    return dispatch(endpoint.initiate(body, { track: false }));
  };

  const requestCode = async (form, subject, isResend) => {
    const request = buildCodeRequest(form.getState().values);
    const result = await callEndpoint(codeEndpoint, request);
    if (result.data) {
      setDelivery({ ...result.data, subject, isResend });
      form.change('verificationCode', undefined);
    }
    return result.error;
  };

  /** Opens the code step for `subject`, a CURP or an address, or returns the ApiError. */
  const openCodeStep = async (form, subject) => {
    // Coming back to an unchanged subject must not replace the code in the mailbox.
    const isCodeSent =
      delivery?.subject === subject && delivery.emailStatus === 'sent';
    const failure = !isCodeSent && (await requestCode(form, subject, false));
    return failure || goToStep('code');
  };

  const resendCode = async form => {
    form.resetFieldState('verificationCode');
    setError(await requestCode(form, delivery.subject, true));
  };

  /** Calls `onVerified(data)`, which leaves the step, or returns the field errors. */
  const verifyCode = async (endpoint, body, onVerified) => {
    const result = await callEndpoint(endpoint, body);
    if (result.error?.code === 'invalid_verification_code') {
      return { verificationCode: t('errors.invalid_verification_code') };
    }
    if (result.error) {
      return setError(result.error);
    }
    onVerified(result.data);
    setDelivery(null);
  };

  return {
    step,
    error,
    delivery,
    callEndpoint,
    goToStep,
    openCodeStep,
    resendCode,
    setError,
    verifyCode,
    goToPreviousStep:
      previousSteps[step] && (() => goToStep(previousSteps[step])),
  };
};
