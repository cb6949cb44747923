import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../theme';
import IconButton from './IconButton';
import TextField from './TextField';

const PasswordField = fieldProps => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      icon="lock"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          color={colors.textSecondary}
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
