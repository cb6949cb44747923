import { useTranslation } from 'react-i18next';

import { paymentsApi } from '../../api/paymentsApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import FixedPaymentForm from './FixedPaymentForm';

/** Pays a scanned store code: its own amount, or a typed one if it has none. */
const StorePaymentScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { amountCents, location, name, storeQrId } = params.scan;
  const debit = { title: t('pay.confirmStore', { name }), body: { storeQrId } };

  const storeCard = (
    <ListGroup>
      <ListRow
        icon="shopping-bag"
        subtitle={location}
        title={name}
        tone="navy"
      />
    </ListGroup>
  );
  const notice = <Notice icon="shield" message={t('pay.checkStore')} />;

  if (amountCents) {
    return (
      <FixedPaymentForm
        amountCents={amountCents}
        intro={storeCard}
        terms={debit}
      >
        {notice}
      </FixedPaymentForm>
    );
  }
  return (
    <AmountFormScreen
      endpoint={paymentsApi.endpoints.payStoreQr}
      getDebit={() => debit}
      intro={storeCard}
      title={t('pay.header')}
    >
      {notice}
    </AmountFormScreen>
  );
};

export default StorePaymentScreen;
