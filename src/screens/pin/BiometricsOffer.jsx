import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import { useBiometrics } from '../../hooks/useBiometrics';
import { selectUser } from '../../store/sessionSlice';
import BiometricsWarning from './BiometricsWarning';

/** Asks once per session, as soon as the holder has a PIN to fall back on. */
const BiometricsOffer = () => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { hasPin } = useSelector(selectUser);
  const { error, isEnabled, sensorType, setEnabled } = useBiometrics();

  if (!isFocused || !hasPin || !sensorType || isEnabled !== undefined) {
    return null;
  }
  const title = t(`biometrics.${sensorType}.offerTitle`);
  const handleDecline = () => setEnabled(false);

  return (
    <BottomSheet label={title} onClose={handleDecline}>
      <EmptyState
        icon="unlock"
        message={t('biometrics.offerMessage')}
        title={title}
        tone="teal"
      />
      <BiometricsWarning sensorType={sensorType} />
      <ErrorNotice error={error} />
      <Button
        label={t(`biometrics.${sensorType}.use`)}
        onPress={() => setEnabled(true)}
      />
      <Button
        label={t('biometrics.decline')}
        onPress={handleDecline}
        variant="outline"
      />
    </BottomSheet>
  );
};

export default BiometricsOffer;
