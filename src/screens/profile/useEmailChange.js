import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { authApi } from '../../api/authApi';
import { useVerificationWizard } from '../../hooks/useVerificationWizard';
import { userUpdated } from '../../store/sessionSlice';
import { normalizeEmail } from '../../utils/email';

const { confirmEmailChange, requestEmailChange } = authApi.endpoints;

const PREVIOUS_STEPS = { code: 'address' };

/** The steps of changing or verifying the e-mail: address, code, saved. */
export const useEmailChange = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const wizard = useVerificationWizard({
    firstStep: 'address',
    previousSteps: PREVIOUS_STEPS,
    codeEndpoint: requestEmailChange,
    buildCodeRequest: ({ email, password }) => ({
      email: normalizeEmail(email),
      password,
    }),
  });

  const submitAddress = async ({ email }, form) => {
    const failure = await wizard.openCodeStep(form, normalizeEmail(email));
    if (failure?.code === 'invalid_credentials') {
      return { password: t('pin.wrongPassword') };
    }
    if (failure?.code === 'invalid_request') {
      return { email: t('changeEmail.invalid') };
    }
    wizard.setError(failure);
  };

  const submitCode = ({ verificationCode }) =>
    wizard.verifyCode(confirmEmailChange, { verificationCode }, user => {
      wizard.goToStep('saved');
      dispatch(userUpdated(user));
    });

  return {
    ...wizard,
    submitStep: wizard.step === 'address' ? submitAddress : submitCode,
  };
};
