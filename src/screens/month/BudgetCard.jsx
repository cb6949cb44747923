import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { useServerClock } from '../../hooks/useServerClock';
import { colors, spacing } from '../../theme';
import { getPaymentDay } from '../../utils/deposits';
import CollectButton from '../collect/CollectButton';
import { computeBudget } from './budget';

const BudgetCard = ({ home }) => {
  const { t } = useTranslation();
  const { kind, amountCents, nextDeposit, waitingDeposits } = computeBudget(
    home,
    useServerClock()(),
  );
  const values = {
    amountCents,
    availableCents: home.balance.availableCents,
    date: nextDeposit && getPaymentDay(nextDeposit),
  };

  return (
    <Card>
      <View accessible style={styles.heading}>
        <IconTile icon="calendar" />
        <View style={styles.title}>
          <AppText color="textSecondary" variant="caption">
            {t('month.budget.label')}
          </AppText>
          <AppText color="primary" variant="subtitle">
            {t(`month.budget.${kind}.title`, values)}
          </AppText>
        </View>
      </View>
      <AppText color="label" variant="bodySmall">
        {t(`month.budget.${kind}.message`, values)}
      </AppText>
      {waitingDeposits.map(deposit => (
        <View key={deposit.id} style={styles.waiting}>
          <AppText color="label" style={styles.title} variant="bodySmall">
            {t('month.budget.waiting', deposit)}
          </AppText>
          <CollectButton deposit={deposit} />
        </View>
      ))}
    </Card>
  );
};

export default BudgetCard;

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flexBasis: 170, flexGrow: 1, flexShrink: 1 },
  waiting: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
