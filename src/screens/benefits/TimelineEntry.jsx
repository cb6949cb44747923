import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import { colors, spacing } from '../../theme';
import { getDeadlineDay, getPaymentDay } from '../../utils/deposits';
import { formatMoney } from '../../utils/money';
import CollectButton from '../collect/CollectButton';
import { STAGES } from './timelines';

const TimelineEntry = ({ deposit, isLast }) => {
  const { t } = useTranslation();
  const { amountCents, period, stage } = deposit;
  const deadlineDay = stage !== 'collected' && getDeadlineDay(deposit);

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile isRound size={32} {...STAGES[stage]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View accessible style={styles.facts}>
          <View style={styles.heading}>
            <AppText
              color={stage === 'expired' ? 'textSecondary' : 'text'}
              variant="header"
            >
              {formatMoney(amountCents)}
            </AppText>
            <Badge
              label={t(`benefits.stage.${stage}`)}
              tone={STAGES[stage].tone}
            />
          </View>
          <AppText color="label" variant="bodySmall">
            {period}
          </AppText>
          <AppText color="textSecondary" variant="caption">
            {t('benefits.paymentDay', {
              context: stage,
              date: getPaymentDay(deposit),
            })}
          </AppText>
          {deadlineDay && (
            <AppText
              color={stage === 'available' ? 'pending' : 'textSecondary'}
              variant={stage === 'available' ? 'label' : 'caption'}
            >
              {t('benefits.deadline', { context: stage, date: deadlineDay })}
            </AppText>
          )}
        </View>
        {stage === 'available' && <CollectButton deposit={deposit} />}
      </View>
    </View>
  );
};

export default TimelineEntry;

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: {
    backgroundColor: colors.divider,
    flex: 1,
    marginVertical: spacing.xs,
    width: 2,
  },
  content: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
  facts: { gap: 2 },
  heading: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
