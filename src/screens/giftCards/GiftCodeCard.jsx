import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useRevealedMessage } from '../../hooks/useRevealedMessage';
import { colors, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

/** Masked unless `code` is given. */
const GiftCodeCard = ({ giftCard, code }) => {
  const { t } = useTranslation();
  // The code itself is not announced, since others may be listening.
  const codeRef = useRevealedMessage(code && t('giftCards.codeShown'));

  return (
    <Card>
      <View accessible>
        <AppText align="center" color="textSecondary" variant="bodySmall">
          {giftCard.brand}
        </AppText>
        <AppText align="center" variant="amount">
          {formatMoney(giftCard.denominationCents)}
        </AppText>
      </View>
      <View accessible ref={codeRef} style={styles.frame}>
        <AppText align="center" color="label" variant="overline">
          {t('giftCards.code')}
        </AppText>
        <AppText
          align="center"
          color="primary"
          style={styles.code}
          testID="gift-code"
          variant="subtitle"
        >
          {code ?? '•••• •••• ••••'}
        </AppText>
      </View>
    </Card>
  );
};

export default GiftCodeCard;

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    gap: spacing.xs,
    padding: spacing.md,
  },
  code: { letterSpacing: 1 },
});
