import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CompactText from '../../components/CompactText';
import CountdownPill from '../../components/CountdownPill';
import QrCode from '../../components/QrCode';
import { selectUser } from '../../store/sessionSlice';
import { radii, spacing, tones } from '../../theme';
import { formatCurp } from '../../utils/curp';
import { formatMoney } from '../../utils/money';

const TokenCard = ({
  token: { channel, merchantChain, amountCents, code, expiresAt },
}) => {
  const { t } = useTranslation();
  const curp = useSelector(state => selectUser(state)?.curp);
  const isForTeller = channel === 'branch';

  return (
    <Card style={styles.card}>
      <CompactText align="center" color="textSecondary" variant="bodySmall">
        {merchantChain ?? t(`token.validAt.${channel}`)}
      </CompactText>
      <AppText variant="amount">{formatMoney(amountCents)}</AppText>
      {!isForTeller && <QrCode label={t('token.qrLabel')} value={code} />}
      <AppText
        accessibilityLabel={t('token.codeLabel', {
          digits: [...code].join(' '),
        })}
        align="center"
        style={[styles.code, isForTeller && styles.tellerCode]}
        testID="token-code"
        variant={isForTeller ? 'amount' : 'title'}
      >
        {code.match(/.{1,4}/g).join(' ')}
      </AppText>
      {isForTeller && (
        <>
          <AppText color="textSecondary" variant="caption">
            {t('token.curpLabel')}
          </AppText>
          <AppText align="center" style={styles.curp} variant="subtitle">
            {formatCurp(curp)}
          </AppText>
        </>
      )}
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
  tellerCode: {
    alignSelf: 'stretch',
    backgroundColor: tones.teal.fill,
    borderRadius: radii.button,
    marginTop: spacing.md,
    paddingVertical: spacing.lg,
  },
  curp: { marginBottom: spacing.lg },
});
