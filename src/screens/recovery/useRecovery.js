import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { authApi } from '../../api/authApi';
import { useVerificationWizard } from '../../hooks/useVerificationWizard';
import { getApiLanguage } from '../../i18n/createI18n';

const { recoverAccount, requestRecoveryCode, verifyRecoveryCode } =
  authApi.endpoints;

// The code is already verified, so `password` goes back past its step.
const PREVIOUS_STEPS = { code: 'curp', password: 'curp' };

/** The steps of recovery: curp, code, password, recovered. */
export const useRecovery = () => {
  const { t, i18n } = useTranslation();
  const [identity, setIdentity] = useState(null);
  const [recoveryLimit, setRecoveryLimit] = useState(null);
  const wizard = useVerificationWizard({
    firstStep: 'curp',
    previousSteps: PREVIOUS_STEPS,
    codeEndpoint: requestRecoveryCode,
    buildCodeRequest: ({ curp }) => ({ curp, language: getApiLanguage(i18n) }),
  });

  const submitCurp = async ({ curp }, form) => {
    if (identity?.curp === curp && identity.recoveryToken) {
      return wizard.goToStep('password');
    }
    const failure = await wizard.openCodeStep(form, curp);
    if (failure?.code === 'curp_not_registered') {
      return { curp: t('errors.curp_not_registered') };
    }
    wizard.setError(failure);
  };

  const submitCode = ({ curp, verificationCode }) =>
    wizard.verifyCode(verifyRecoveryCode, { curp, verificationCode }, data => {
      setIdentity({ ...data, curp });
      wizard.goToStep('password');
    });

  const submitPassword = async ({ password }) => {
    const { data, error } = await wizard.callEndpoint(recoverAccount, {
      recoveryToken: identity.recoveryToken,
      password,
    });
    if (data) {
      setRecoveryLimit(data.recoveryLimit);
      wizard.goToStep('recovered');
    } else if (error.code === 'invalid_recovery_token') {
      setIdentity({ ...identity, recoveryToken: null });
      wizard.goToStep('curp', error);
    } else {
      wizard.setError(error);
    }
  };

  const submitHandlers = {
    curp: submitCurp,
    code: submitCode,
    password: submitPassword,
  };

  return {
    ...wizard,
    recoveryLimit,
    username: identity?.username,
    submitStep: (values, form) => submitHandlers[wizard.step](values, form),
  };
};
