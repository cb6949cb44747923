import { useTranslation } from 'react-i18next';

import { billsApi } from '../../api/billsApi';
import { createAppError } from '../../api/errors';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import GoHomeButton from '../../components/GoHomeButton';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import RefusalNotice from '../../components/RefusalNotice';
import Screen from '../../components/Screen';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { useDebit } from '../../hooks/useDebit';
import BillSummary from './BillSummary';
import RecentPaymentNotice from './RecentPaymentNotice';
import SaveReferenceRow from './SaveReferenceRow';

const BillReview = ({ due, header, isUpdating }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const debit = useDebit(billsApi.endpoints.payBill);
  const { amountCents, biller, feeCents, recentPayment, reference } = due;
  const totalCents = amountCents + feeCents;
  const isDue = amountCents > 0;
  const isUnaffordable = isDue && totalCents > availableCents;

  const handlePay = () =>
    debit.confirmDebit({
      title: t(recentPayment ? 'bills.confirmAgain' : 'bills.confirm', {
        name: biller.name,
      }),
      amountCents,
      feeCents,
      body: {
        billerId: biller.id,
        reference,
        amountCents,
        feeCents,
        // True only once the holder has seen the warning and its own button.
        confirmDuplicate: Boolean(recentPayment),
      },
    });

  const footer = isDue ? (
    <Button
      isDisabled={!debit.canSend || isUnaffordable}
      isLoading={isUpdating}
      label={t(recentPayment ? 'bills.payAgain' : 'bills.pay', { totalCents })}
      onPress={handlePay}
      variant={recentPayment ? 'outline' : 'primary'}
    />
  ) : (
    <GoHomeButton />
  );

  return (
    <Screen footer={footer} header={header}>
      <OfflineNotice />
      <RefusalNotice error={debit.error} />
      {isUnaffordable && !debit.error && (
        <ErrorNotice
          error={createAppError('insufficient_funds', { availableCents })}
        />
      )}
      {isDue && recentPayment && (
        <RecentPaymentNotice payment={recentPayment} />
      )}
      <BillSummary due={due} />
      <SaveReferenceRow biller={biller} reference={reference} />
      <PinSheet {...debit.pinSheetProps} />
    </Screen>
  );
};

export default BillReview;
