import { useTranslation } from 'react-i18next';

import ErrorNotice from './ErrorNotice';

/** The reason for a refused money request, with the assurance that no money moved. */
const RefusalNotice = ({ error }) => {
  const { t } = useTranslation();

  return <ErrorNotice error={error} title={t('moneyRequest.noMoneyMoved')} />;
};

export default RefusalNotice;
