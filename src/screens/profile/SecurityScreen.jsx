import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScamNotice from '../../components/ScamNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SwitchRow from '../../components/SwitchRow';
import { useBiometrics } from '../../hooks/useBiometrics';
import { selectUser } from '../../store/sessionSlice';
import BiometricsWarning from '../pin/BiometricsWarning';

const SecurityScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { hasPin } = useSelector(selectUser);
  const { error, isEnabled, sensorType, setEnabled } = useBiometrics();

  return (
    <Screen header={<ScreenHeader title={t('security.title')} />}>
      <ListGroup>
        <ListRow
          icon="lock"
          onPress={() => navigation.navigate('ChangePassword')}
          subtitle={t('security.passwordHint')}
          title={t('changePassword.title')}
          tone="navy"
        />
        <ListRow
          icon="key"
          onPress={() => navigation.navigate('SetPin')}
          subtitle={t('security.pinHint')}
          title={t(hasPin ? 'security.changePin' : 'security.createPin')}
        />
        {sensorType && (
          <SwitchRow
            icon="unlock"
            isDisabled={!hasPin}
            onValueChange={setEnabled}
            subtitle={t(hasPin ? 'biometrics.hint' : 'errors.pin_not_set')}
            title={t(`biometrics.${sensorType}.setting`)}
            tone="violet"
            value={Boolean(isEnabled)}
          />
        )}
      </ListGroup>
      <ErrorNotice error={error} />
      {sensorType && <BiometricsWarning sensorType={sensorType} />}
      <ScamNotice />
    </Screen>
  );
};

export default SecurityScreen;
