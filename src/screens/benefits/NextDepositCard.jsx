import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import { colors, radii, spacing } from '../../theme';
import { countDaysUntilPayment, getPaymentDay } from '../../utils/deposits';

const CONTEXTS_BY_DAY_COUNT = ['today', 'tomorrow'];

const NextDepositCard = ({ deposit, nowMs }) => {
  const { t } = useTranslation();
  const dayCount = deposit && countDaysUntilPayment(deposit, nowMs);

  return (
    <BrandPanel style={styles.card}>
      <AppText color="textOnDark" variant="bodySmall">
        {deposit
          ? t('benefits.next.label')
          : t('benefits.next.unscheduledLabel')}
      </AppText>
      <AppText color="textOnDark" variant="title">
        {deposit
          ? t('benefits.next.day', { date: getPaymentDay(deposit) })
          : t('benefits.next.unscheduled')}
      </AppText>
      <AppText color="textOnDark" variant="bodySmall">
        {deposit
          ? t('benefits.next.amount', deposit)
          : t('benefits.next.unscheduledMessage')}
      </AppText>
      {deposit && (
        <View style={styles.pill}>
          <AppText color="primary" variant="label">
            {t('benefits.next.wait', {
              context: CONTEXTS_BY_DAY_COUNT[dayCount],
              dayCount,
            })}
          </AppText>
        </View>
      )}
    </BrandPanel>
  );
};

export default NextDepositCard;

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.xs },
  pill: {
    backgroundColor: colors.card,
    borderRadius: radii.hero,
    marginTop: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
