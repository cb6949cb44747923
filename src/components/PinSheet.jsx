import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { spacing } from '../theme';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import DebitTerms from './DebitTerms';
import PinEntry from './PinEntry';
import TextButton from './TextButton';

/** Names an operation and takes the PIN. Its props come from useDebit or usePinRequest. */
const PinSheet = ({
  operation,
  error,
  isSending,
  onClose,
  onForgotPin,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);

  if (!operation) {
    return null;
  }

  // A request that was sent cannot be taken back by closing the sheet.
  const handleClose = () => !isSending && onClose();

  return (
    <BottomSheet label={operation.title} onClose={handleClose}>
      <View style={styles.terms}>
        {operation.amountCents ? (
          <DebitTerms {...operation} />
        ) : (
          <AppText align="center" role="heading" variant="subtitle">
            {operation.title}
          </AppText>
        )}
      </View>
      <PinEntry
        cornerAction={
          <TextButton
            isCompact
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
