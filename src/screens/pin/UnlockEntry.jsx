import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import PinEntry from '../../components/PinEntry';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { unlockSession } from '../../store/sessionActions';

const UnlockEntry = ({ cornerAction, biometricsError }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [error, setError] = useState();

  const handleSubmit = async pin => {
    const result = await dispatch(unlockSession(pin));
    setError(result.error);
  };

  return (
    <PinEntry
      cornerAction={cornerAction}
      errorMessage={useErrorMessage(error ?? biometricsError)}
      onForgotPin={() => navigation.navigate('SetPin')}
      onSubmit={handleSubmit}
      prompt={t('pin.enter')}
    />
  );
};

export default UnlockEntry;
