import { useTranslation } from 'react-i18next';

import { paymentsApi } from '../../api/paymentsApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import Notice from '../../components/Notice';

const PRESETS_CENTS = [5000, 10000, 20000, 50000];

const PaymentCodeScreen = () => {
  const { t } = useTranslation();

  return (
    <AmountFormScreen
      endpoint={paymentsApi.endpoints.createPaymentCode}
      getDebit={() => ({ title: t('pay.confirmCode') })}
      presetsCents={PRESETS_CENTS}
      title={t('pay.header')}
    >
      <Notice message={t('pay.codeNotice')} />
    </AmountFormScreen>
  );
};

export default PaymentCodeScreen;
