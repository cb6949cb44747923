import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from './Button';

/** Closes the flow and selects Home, whichever tab opened the flow. */
const GoHomeButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('common.goHome')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      variant={variant}
    />
  );
};

export default GoHomeButton;
