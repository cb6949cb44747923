import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';

const BiometricsWarning = ({ sensorType }) => {
  const { t } = useTranslation();

  return (
    <Notice
      icon="users"
      message={t(`biometrics.${sensorType}.warning`)}
      title={t('biometrics.warningTitle')}
      tone="pending"
    />
  );
};

export default BiometricsWarning;
