import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { authApi } from '../../api/authApi';
import CurrentPasswordField from '../../components/CurrentPasswordField';
import ForgotPasswordButton from '../../components/ForgotPasswordButton';
import SavedScreen from '../../components/SavedScreen';
import ScreenHeader from '../../components/ScreenHeader';
import WizardBackGuard from '../../components/WizardBackGuard';
import PasswordStep from '../register/PasswordStep';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ isSaved, error }, setOutcome] = useState({});

  const handleSubmit = async ({ currentPassword, password }) => {
    setOutcome({});
    const result = await dispatch(
      authApi.endpoints.changePassword.initiate(
        { password: currentPassword, newPassword: password },
        { track: false },
      ),
    );
    if (result.error?.code === 'invalid_credentials') {
      return { currentPassword: t('pin.wrongPassword') };
    }
    setOutcome({ isSaved: !result.error, error: result.error });
  };

  if (isSaved) {
    return (
      <SavedScreen
        header={<ScreenHeader title={t('changePassword.title')} />}
        message={t('changePassword.savedMessage')}
        onDone={() => navigation.goBack()}
        title={t('changePassword.savedTitle')}
      />
    );
  }
  return (
    <Form onSubmit={handleSubmit}>
      {({ dirty }) => (
        <>
          <PasswordStep
            error={error}
            message={t('changePassword.message')}
            passwordLabel={t('changePassword.newLabel')}
            submitLabel={t('changePassword.submit')}
            submitVariant="primary"
            title={t('changePassword.title')}
          >
            <CurrentPasswordField
              label={t('changePassword.currentLabel')}
              name="currentPassword"
            />
            <ForgotPasswordButton />
          </PasswordStep>
          <WizardBackGuard hasTypedData={dirty} />
        </>
      )}
    </Form>
  );
};

export default ChangePasswordScreen;
