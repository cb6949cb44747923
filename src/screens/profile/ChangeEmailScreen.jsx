import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SavedScreen from '../../components/SavedScreen';
import ScreenHeader from '../../components/ScreenHeader';
import VerificationCodeStep from '../../components/VerificationCodeStep';
import WizardBackGuard from '../../components/WizardBackGuard';
import { selectHasUnverifiedEmail, selectUser } from '../../store/sessionSlice';
import EmailAddressStep from './EmailAddressStep';
import { useEmailChange } from './useEmailChange';

const ChangeEmailScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { email } = useSelector(selectUser);
  const hasUnverifiedEmail = useSelector(selectHasUnverifiedEmail);
  const wizard = useEmailChange();

  if (wizard.step === 'saved') {
    return (
      <SavedScreen
        header={<ScreenHeader title={t('email.label')} />}
        message={t('changeEmail.savedMessage', { email })}
        onDone={() => navigation.goBack()}
        title={t('changeEmail.savedTitle')}
      />
    );
  }
  return (
    <Form
      initialValues={hasUnverifiedEmail ? { email } : undefined}
      onSubmit={wizard.submitStep}
    >
      {({ dirty, form }) => (
        <>
          {wizard.step === 'address' ? (
            <EmailAddressStep error={wizard.error} />
          ) : (
            <VerificationCodeStep
              acceptsInstitutionCode={false}
              delivery={wizard.delivery}
              error={wizard.error}
              onResend={() => wizard.resendCode(form)}
              submitVariant="primary"
            />
          )}
          <WizardBackGuard
            hasTypedData={dirty}
            onPreviousStep={wizard.goToPreviousStep}
          />
        </>
      )}
    </Form>
  );
};

export default ChangeEmailScreen;
