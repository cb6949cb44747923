import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';

import CurpStep from '../../components/CurpStep';
import VerificationCodeStep from '../../components/VerificationCodeStep';
import WizardBackGuard from '../../components/WizardBackGuard';
import DetailsStep from './DetailsStep';
import DocumentsStep from './DocumentsStep';
import PasswordStep from './PasswordStep';

const STEP_COUNT = 4;
const STEP_NUMBERS = {
  documents: 1,
  curp: 2,
  code: 2,
  details: 3,
  password: 4,
};

/** Draws the current step of `registration`, from useRegistration. */
const RegisterWizard = ({ form, hasTypedData, registration }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, error, delivery, identity } = registration;

  const screenProps = {
    error,
    progress: { stepNumber: STEP_NUMBERS[step], stepCount: STEP_COUNT },
  };

  return (
    <>
      {step === 'documents' && <DocumentsStep {...screenProps} />}
      {step === 'curp' && (
        <CurpStep {...screenProps}>
          {error?.code === 'curp_already_registered' && (
            <Button
              icon="log-in"
              label={t('signIn.open')}
              onPress={() => navigation.replace('SignIn')}
              variant="outline"
            />
          )}
        </CurpStep>
      )}
      {step === 'code' && (
        <VerificationCodeStep
          delivery={delivery}
          onResend={() => registration.resendCode(form)}
          {...screenProps}
        />
      )}
      {step === 'details' && (
        <DetailsStep identity={identity} {...screenProps} />
      )}
      {step === 'password' && <PasswordStep {...screenProps} />}
      <WizardBackGuard
        hasTypedData={hasTypedData}
        message={t('register.exit.message')}
        onPreviousStep={registration.goToPreviousStep}
        title={t('register.exit.title')}
      />
    </>
  );
};

export default RegisterWizard;
