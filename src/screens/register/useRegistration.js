import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { registrationApi } from '../../api/registrationApi';
import { useVerificationWizard } from '../../hooks/useVerificationWizard';
import { getApiLanguage } from '../../i18n/createI18n';
import { normalizeEmail } from '../../utils/email';

const { checkCurp, register, verifyCurp } = registrationApi.endpoints;

// The code is already verified, so `details` goes back past its step.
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
  const [identity, setIdentity] = useState(null);
  const language = getApiLanguage(i18n);
  const wizard = useVerificationWizard({
    firstStep: 'documents',
    previousSteps: PREVIOUS_STEPS,
    codeEndpoint: checkCurp,
    buildCodeRequest: ({ curp }) => ({ curp, language }),
  });
  const { goToStep, setError } = wizard;

  const submitCurp = async ({ curp }, form) => {
    if (identity?.curp === curp && identity.registrationToken) {
      return goToStep('details');
    }
    const failure = await wizard.openCodeStep(form, curp);
    if (failure?.code === 'curp_not_in_roster') {
      const hasTypo = failure.details.checkDigitValid === false;
      return { curp: t(hasTypo ? 'curp.typo' : 'errors.curp_not_in_roster') };
    }
    setError(failure);
  };

  const submitCode = ({ curp, verificationCode }, form) =>
    wizard.verifyCode(verifyCurp, { curp, verificationCode }, data => {
      // Verifying the same CURP again keeps the address that was typed.
      if (identity?.curp !== curp) {
        form.change('email', data.email ?? undefined);
      }
      setIdentity({ ...data, curp });
      goToStep('details');
    });

  const submitPassword = async values => {
    const email = normalizeEmail(values.email);
    const result = await wizard.callEndpoint(register, {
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
      goToStep('curp');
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

  return { ...wizard, identity, submitStep: submitHandlers[wizard.step] };
};
