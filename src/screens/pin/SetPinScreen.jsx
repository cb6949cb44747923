import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../components/ScreenHeader';
import PinSetup from './PinSetup';

const SetPinScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <PinSetup
      header={<ScreenHeader title={t('pin.header')} />}
      onDone={() => navigation.goBack()}
    />
  );
};

export default SetPinScreen;
