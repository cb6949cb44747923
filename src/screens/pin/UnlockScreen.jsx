import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import SignOutSheet from '../../components/SignOutSheet';
import TextButton from '../../components/TextButton';
import { selectUser } from '../../store/sessionSlice';
import PinPage from './PinPage';
import UnlockEntry from './UnlockEntry';
import { useBiometricUnlock } from './useBiometricUnlock';

// Below this height, in text-scaled points, the keypad needs the avatar's space.
const MIN_FULL_LAYOUT_HEIGHT = 640;

const UnlockScreen = () => {
  const { t } = useTranslation();
  const { givenName } = useSelector(selectUser);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { error, promptUnlock, sensorType } = useBiometricUnlock();
  const { fontScale, height } = useWindowDimensions();
  const isFullLayout = height / fontScale >= MIN_FULL_LAYOUT_HEIGHT;

  return (
    <PinPage
      illustration={isFullLayout && <Avatar name={givenName} size={76} />}
      message={isFullLayout && t('pin.unlockMessage')}
      title={t('pin.unlockTitle', { name: givenName })}
    >
      <UnlockEntry
        biometricsError={error}
        cornerAction={
          sensorType && (
            <TextButton
              isCompact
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
