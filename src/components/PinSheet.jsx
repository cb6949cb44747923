import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAvailableCents } from '../hooks/useAvailableCents';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { spacing } from '../theme';
import { formatMoney } from '../utils/money';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import PinEntry from './PinEntry';
import TextButton from './TextButton';

/** Shows a debit's terms and takes the PIN. Its props come from useDebit. */
const PinSheet = ({
  debit,
  error,
  isSending,
  onClose,
  onForgotPin,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const errorMessage = useErrorMessage(error);

  if (!debit) {
    return null;
  }
  const { title, amountCents, feeCents = 0 } = debit;
  const remainingCents = Math.max(0, availableCents - amountCents - feeCents);

  // A request that was sent cannot be taken back by closing the sheet.
  const handleClose = () => !isSending && onClose();

  return (
    <BottomSheet label={title} onClose={handleClose}>
      <View style={styles.terms}>
        <AppText align="center" color="textSecondary" variant="bodySmall">
          {title}
        </AppText>
        <AppText align="center" variant="amount">
          {formatMoney(amountCents)}
        </AppText>
        <AppText align="center" color="textSecondary" variant="bodySmall">
          {t(feeCents > 0 ? 'pin.termsWithFee' : 'pin.terms', {
            feeCents,
            remainingCents,
          })}
        </AppText>
      </View>
      <PinEntry
        cornerAction={
          <TextButton
            isDisabled={isSending}
            label={t('common.cancel')}
            onPress={handleClose}
          />
        }
        errorMessage={errorMessage}
        onForgotPin={onForgotPin}
        onSubmit={onSubmit}
        prompt={t('pin.enter')}
      />
    </BottomSheet>
  );
};

export default PinSheet;

const styles = StyleSheet.create({
  terms: { gap: 2, marginBottom: spacing.xs },
});
