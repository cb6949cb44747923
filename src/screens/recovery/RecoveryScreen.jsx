import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CurpStep from '../../components/CurpStep';
import UsernameCard from '../../components/UsernameCard';
import VerificationCodeStep from '../../components/VerificationCodeStep';
import WizardBackGuard from '../../components/WizardBackGuard';
import { spacing } from '../../theme';
import PasswordStep from '../register/PasswordStep';
import RecoveredView from './RecoveredView';
import { useRecovery } from './useRecovery';

const FORM_STEPS = ['curp', 'code', 'password'];

const RecoveryScreen = () => {
  const { t } = useTranslation();
  const recovery = useRecovery();
  const { step, username } = recovery;
  const screenProps = {
    error: recovery.error,
    progress: {
      stepNumber: FORM_STEPS.indexOf(step) + 1,
      stepCount: FORM_STEPS.length,
    },
  };

  return (
    <Form onSubmit={recovery.submitStep}>
      {({ form, values }) => (
        <>
          {step === 'curp' && (
            <CurpStep
              message={t('recovery.message')}
              title={t('recovery.title')}
              {...screenProps}
            />
          )}
          {step === 'code' && (
            <VerificationCodeStep
              delivery={recovery.delivery}
              onResend={() => recovery.resendCode(form)}
              {...screenProps}
            />
          )}
          {step === 'password' && (
            <PasswordStep
              illustration={
                <UsernameCard style={styles.usernameCard} username={username} />
              }
              message={t('recovery.passwordMessage')}
              submitLabel={t('recovery.submit')}
              title={t('recovery.passwordTitle')}
              {...screenProps}
            />
          )}
          {step === 'recovered' && (
            <RecoveredView
              recoveryLimit={recovery.recoveryLimit}
              username={username}
            />
          )}
          <WizardBackGuard
            hasTypedData={step === 'curp' && Boolean(values.curp)}
            onPreviousStep={recovery.goToPreviousStep}
          />
        </>
      )}
    </Form>
  );
};

export default RecoveryScreen;

const styles = StyleSheet.create({
  usernameCard: { marginBottom: spacing.md },
});
