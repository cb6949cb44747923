import { Field, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AuthFormScreen from '../../components/AuthFormScreen';
import DataRow from '../../components/DataRow';
import HelpNotice from '../../components/HelpNotice';
import ListGroup from '../../components/ListGroup';
import TextField from '../../components/TextField';
import { useValidator } from '../../hooks/useValidator';
import { formatDate } from '../../utils/dates';
import { getEmailErrorKey } from '../../utils/email';

const DetailsStep = ({ identity, ...screenProps }) => {
  const { t, i18n } = useTranslation();
  const form = useForm();
  const validateEmail = useValidator(getEmailErrorKey);

  return (
    <AuthFormScreen
      message={t('register.details.message')}
      submitLabel={t('register.details.submit')}
      title={t('register.details.title')}
      {...screenProps}
    >
      <ListGroup>
        <DataRow label={t('personalData.name')} value={identity.fullName} />
        <DataRow
          label={t('personalData.birthDate')}
          value={formatDate(identity.birthDate, 'longDate', i18n.language)}
        />
      </ListGroup>
      <Field
        autoComplete="email"
        component={TextField}
        hint={t('register.details.emailHint')}
        icon="mail"
        inputMode="email"
        label={t('email.optionalLabel')}
        name="email"
        onSubmitEditing={form.submit}
        validate={validateEmail}
      />
      <HelpNotice
        message={t('personalData.correctionMessage')}
        title={t('personalData.correctionTitle')}
      />
    </AuthFormScreen>
  );
};

export default DetailsStep;
