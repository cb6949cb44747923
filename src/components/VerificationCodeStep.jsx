import { Field, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useValidator } from '../hooks/useValidator';
import AuthFormScreen from './AuthFormScreen';
import CodeField from './CodeField';
import Notice from './Notice';
import ResendCodeButton from './ResendCodeButton';

const CODE_LENGTH = 8;

const getCodeErrorKey = code =>
  code?.length === CODE_LENGTH ? undefined : 'verification.incomplete';

/**
 * @typedef {object} CodeDelivery
 * @property {'sent' | 'daily_limit_reached' | 'no_email' | 'unavailable'} emailStatus
 * @property {string | null} maskedEmail
 * @property {number} requestedAtMs On the server's clock.
 * @property {boolean} isResend
 */

/**
 * The `verificationCode` field of the enclosing Form, for a CodeDelivery. Other
 * props go to AuthFormScreen.
 */
const VerificationCodeStep = ({
  delivery,
  onResend,
  acceptsInstitutionCode = true,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const form = useForm();
  const validateCode = useValidator(getCodeErrorKey);
  const { emailStatus, maskedEmail, requestedAtMs, isResend } = delivery;
  const isSent = emailStatus === 'sent';
  const resentMessage =
    isSent && isResend && !screenProps.error && t('verification.resent');
  useAnnouncement(resentMessage);

  return (
    <AuthFormScreen
      message={t(`verification.${emailStatus}.message`, { maskedEmail })}
      title={t(`verification.${emailStatus}.title`)}
      {...screenProps}
    >
      <Field
        component={CodeField}
        label={t('verification.label')}
        length={CODE_LENGTH}
        name="verificationCode"
        onSubmitEditing={form.submit}
        validate={validateCode}
      />
      {resentMessage && (
        <Notice icon="check-circle" message={resentMessage} tone="success" />
      )}
      {isSent && (
        <ResendCodeButton onResend={onResend} requestedAtMs={requestedAtMs} />
      )}
      {acceptsInstitutionCode && (
        <Notice
          icon="home"
          message={t('verification.institutionMessage')}
          title={t(`verification.${emailStatus}.institutionTitle`)}
          tone="navy"
        />
      )}
    </AuthFormScreen>
  );
};

export default VerificationCodeStep;
