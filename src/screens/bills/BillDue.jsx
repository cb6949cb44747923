import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetAmountDueQuery } from '../../api/billsApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import BillReview from './BillReview';

const SKELETON_BLOCK_HEIGHTS = [190, 150, 66];
// The reference form has just loaded the quote, and a payment asks again.
const QUOTE_MAX_AGE_SECONDS = 10;
const FINAL_ERRORS = [
  'biller_not_found',
  'invalid_bill_reference',
  'unknown_bill_reference',
];

/** Loads what the biller says is due. `reference` may be a whole barcode. */
const BillDue = ({ billerId, reference }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quote = useGetAmountDueQuery(
    { billerId, reference },
    { refetchOnMountOrArgChange: QUOTE_MAX_AGE_SECONDS },
  );
  const { currentData: due, error, isFetching, refetch } = quote;
  const header = <ScreenHeader title={t('bills.payHeader')} />;

  if (due) {
    return <BillReview due={due} header={header} isUpdating={isFetching} />;
  }
  if (FINAL_ERRORS.includes(error?.code)) {
    return (
      <Screen header={header} isCentered>
        <EmptyState
          action={
            <Button
              label={t('bills.due.chooseBiller')}
              onPress={() =>
                navigation.navigate('Billers', undefined, { pop: true })
              }
              variant="outline"
            />
          }
          icon="search"
          message={t(`errors.${error.code}`)}
          role="alert"
          title={t('bills.due.notFound')}
          tone="pending"
        />
      </Screen>
    );
  }
  return (
    <LoadingScreen
      blockHeights={SKELETON_BLOCK_HEIGHTS}
      error={isFetching ? undefined : error}
      errorTitle={t('bills.due.loadFailed')}
      header={header}
      onRetry={refetch}
    />
  );
};

export default BillDue;
