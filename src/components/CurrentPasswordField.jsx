import { Field } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import PasswordField from './PasswordField';

/** A required field of the enclosing Form, for the password that the holder already has. */
const CurrentPasswordField = fieldProps => {
  const { t } = useTranslation();

  return (
    <Field
      component={PasswordField}
      label={t('common.password')}
      validate={password =>
        password ? undefined : t('common.passwordRequired')
      }
      {...fieldProps}
    />
  );
};

export default CurrentPasswordField;
