import { Field } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import PasswordField from './PasswordField';

/** A required field of the enclosing Form, for the password that the holder already has. */
const CurrentPasswordField = ({ name, ...inputProps }) => {
  const { t } = useTranslation();

  return (
    <Field
      name={name}
      validate={password =>
        password ? undefined : t('common.passwordRequired')
      }
    >
      {({ input, meta }) => (
        <PasswordField
          input={input}
          label={t('common.password')}
          // An error on blur would move "forgot my password" while it is being pressed.
          meta={{ ...meta, touched: meta.submitFailed }}
          {...inputProps}
        />
      )}
    </Field>
  );
};

export default CurrentPasswordField;
