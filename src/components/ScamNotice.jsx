import { useTranslation } from 'react-i18next';

import Notice from './Notice';

const ScamNotice = () => {
  const { t } = useTranslation();
  return <Notice icon="shield" message={t('scam.reminder')} tone="navy" />;
};

export default ScamNotice;
