import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import SignOutSheet from '../../components/SignOutSheet';
import TextButton from '../../components/TextButton';
import { selectUser } from '../../store/sessionSlice';
import PinPage from './PinPage';
import UnlockEntry from './UnlockEntry';
import { useBiometricUnlock } from './useBiometricUnlock';

const UnlockScreen = () => {
  const { t } = useTranslation();
  const { givenName } = useSelector(selectUser);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { error, promptUnlock, sensorType } = useBiometricUnlock();

  return (
    <PinPage
      illustration={<Avatar name={givenName} size={76} />}
      message={t('pin.unlockMessage')}
      title={t('pin.unlockTitle', { name: givenName })}
    >
      <UnlockEntry
        biometricsError={error}
        cornerAction={
          sensorType && (
            <TextButton
              label={t(`biometrics.${sensorType}.use`)}
              onPress={promptUnlock}
            />
          )
        }
      />
      <TextButton
        label={t('pin.switchAccount')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </PinPage>
  );
};

export default UnlockScreen;
