import { useRef } from 'react';
import { Field, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AuthFormScreen from '../../components/AuthFormScreen';
import PasswordField from '../../components/PasswordField';
import PasswordStrength from '../../components/PasswordStrength';
import { useValidator } from '../../hooks/useValidator';
import { getPasswordErrorKey } from '../../utils/password';

const getConfirmationErrorKey = (confirmation, { password }) =>
  confirmation === password ? undefined : 'newPassword.errors.mismatch';

/** A new password and its repetition, after `children`. Other props go to AuthFormScreen. */
const PasswordStep = ({ passwordLabel, children, ...screenProps }) => {
  const { t } = useTranslation();
  const form = useForm();
  const confirmationRef = useRef(null);
  const validatePassword = useValidator(getPasswordErrorKey);
  const validateConfirmation = useValidator(getConfirmationErrorKey);

  return (
    <AuthFormScreen
      message={t('register.password.message')}
      submitLabel={t('register.password.submit')}
      submitVariant="success"
      title={t('register.password.title')}
      {...screenProps}
    >
      {children}
      <Field name="password" validate={validatePassword}>
        {fieldProps => (
          <>
            <PasswordField
              {...fieldProps}
              autoComplete="new-password"
              enterKeyHint="next"
              label={passwordLabel ?? t('common.password')}
              onSubmitEditing={() => confirmationRef.current.focus()}
              submitBehavior="submit"
            />
            <PasswordStrength password={fieldProps.input.value} />
          </>
        )}
      </Field>
      <Field name="passwordConfirmation" validate={validateConfirmation}>
        {fieldProps => (
          <PasswordField
            {...fieldProps}
            autoComplete="new-password"
            label={t('newPassword.confirmationLabel')}
            onSubmitEditing={form.submit}
            ref={confirmationRef}
          />
        )}
      </Field>
    </AuthFormScreen>
  );
};

export default PasswordStep;
