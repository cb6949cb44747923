import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TextButton from './TextButton';

const ForgotPasswordButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TextButton
      label={t('pin.forgotPassword')}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
};

export default ForgotPasswordButton;
