import { Field } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AuthFormScreen from '../../components/AuthFormScreen';
import Notice from '../../components/Notice';
import { useValidator } from '../../hooks/useValidator';
import ConsentField from './ConsentField';

const getConsentErrorKey = isAccepted =>
  isAccepted ? undefined : 'register.documents.required';

const DocumentsStep = screenProps => {
  const { t } = useTranslation();
  const validateConsent = useValidator(getConsentErrorKey);

  return (
    <AuthFormScreen
      message={t('register.documents.message')}
      title={t('register.documents.title')}
      {...screenProps}
    >
      <Field
        component={ConsentField}
        documentName="terms"
        name="acceptedTerms"
        validate={validateConsent}
      />
      <Field
        component={ConsentField}
        documentName="privacy"
        name="acceptedPrivacy"
        validate={validateConsent}
      />
      <Notice message={t('register.documents.requirement')} tone="navy" />
    </AuthFormScreen>
  );
};

export default DocumentsStep;
