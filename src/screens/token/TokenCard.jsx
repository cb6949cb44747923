import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CountdownPill from '../../components/CountdownPill';
import QrCode from '../../components/QrCode';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

const TokenCard = ({
  token: { merchantChain, amountCents, code, expiresAt },
}) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AppText align="center" color="textSecondary" variant="bodySmall">
        {merchantChain}
      </AppText>
      <AppText variant="amount">{formatMoney(amountCents)}</AppText>
      <QrCode label={t('token.qrLabel')} value={code} />
      <AppText
        accessibilityLabel={t('token.codeLabel', {
          digits: [...code].join(' '),
        })}
        align="center"
        style={styles.code}
        testID="token-code"
        variant="title"
      >
        {code.match(/.{1,4}/g).join(' ')}
      </AppText>
      <CountdownPill deadline={expiresAt} />
    </Card>
  );
};

export default TokenCard;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.lg + spacing.xs,
  },
  code: { letterSpacing: 2, marginBottom: spacing.md },
});
