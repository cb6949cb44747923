import { Field, useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AuthFormScreen from '../../components/AuthFormScreen';
import CurrentPasswordField from '../../components/CurrentPasswordField';
import ForgotPasswordButton from '../../components/ForgotPasswordButton';
import TextField from '../../components/TextField';
import { useValidator } from '../../hooks/useValidator';
import { selectHasUnverifiedEmail, selectUser } from '../../store/sessionSlice';
import { getEmailErrorKey, normalizeEmail } from '../../utils/email';

const getAddressErrorKey = text =>
  !normalizeEmail(text) || getEmailErrorKey(text)
    ? 'changeEmail.invalid'
    : undefined;

/** Verifying the account's own address takes no password; another address does. */
const EmailAddressStep = ({ error }) => {
  const { t } = useTranslation();
  const form = useForm();
  const { email } = useSelector(selectUser);
  const hasUnverifiedEmail = useSelector(selectHasUnverifiedEmail);
  const { input } = useField('email', { subscription: { value: true } });
  const validateAddress = useValidator(getAddressErrorKey);
  const needsPassword = !email || normalizeEmail(input.value) !== email;

  return (
    <AuthFormScreen
      error={error}
      message={t('changeEmail.message')}
      submitLabel={t('changeEmail.submit')}
      submitVariant="primary"
      title={t(
        hasUnverifiedEmail ? 'changeEmail.verifyTitle' : 'changeEmail.title',
      )}
    >
      <Field
        autoComplete="email"
        component={TextField}
        icon="mail"
        inputMode="email"
        label={t('email.label')}
        name="email"
        validate={validateAddress}
      />
      {needsPassword && (
        <CurrentPasswordField name="password" onSubmitEditing={form.submit} />
      )}
      {needsPassword && <ForgotPasswordButton />}
    </AuthFormScreen>
  );
};

export default EmailAddressStep;
