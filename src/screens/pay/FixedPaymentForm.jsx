import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createAppError } from '../../api/errors';
import { paymentsApi } from '../../api/paymentsApi';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import RefusalNotice from '../../components/RefusalNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { useDebit } from '../../hooks/useDebit';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

const FixedPaymentForm = ({ amountCents, terms, intro, children }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const debit = useDebit(paymentsApi.endpoints.payStoreQr);
  const isAffordable = amountCents <= availableCents;

  const handlePay = () =>
    debit.confirmDebit({
      title: terms.title,
      amountCents,
      body: { ...terms.body, amountCents },
    });

  return (
    <Screen
      footer={
        <Button
          isDisabled={!debit.canSend || !isAffordable}
          label={t('pay.submit', { amountCents })}
          onPress={handlePay}
        />
      }
      header={<ScreenHeader title={t('pay.header')} />}
    >
      <OfflineNotice />
      <RefusalNotice error={debit.error} />
      {intro}
      <Card style={styles.amount}>
        <AppText color="textSecondary" variant="bodySmall">
          {t('pay.amount')}
        </AppText>
        <AppText variant="amount">{formatMoney(amountCents)}</AppText>
        <AppText align="center" color="textSecondary" variant="caption">
          {t('amount.available', { availableCents })}
        </AppText>
      </Card>
      {isAffordable || debit.error ? (
        children
      ) : (
        <ErrorNotice
          error={createAppError('insufficient_funds', { availableCents })}
        />
      )}
      <PinSheet {...debit.pinSheetProps} />
    </Screen>
  );
};

export default FixedPaymentForm;

const styles = StyleSheet.create({
  amount: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
});
