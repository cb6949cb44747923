import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';

/** The scam warning, and the brand's instructions. */
const RedemptionHelp = ({ instructions }) => {
  const { t } = useTranslation();

  return (
    <>
      <Notice icon="shield" message={t('giftCards.warning')} tone="pending" />
      <Card>
        <AppText role="heading" variant="section">
          {t('giftCards.howToUse')}
        </AppText>
        <AppText color="label" variant="bodySmall">
          {instructions}
        </AppText>
      </Card>
    </>
  );
};

export default RedemptionHelp;
