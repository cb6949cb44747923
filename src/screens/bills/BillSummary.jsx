import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import IconTile from '../../components/IconTile';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { BILLER_CATEGORIES } from './billerCategories';
import { formatReference } from './references';

const BillSummary = ({ due }) => {
  const { t } = useTranslation();
  const { amountCents, biller, dueDate, feeCents, reference } = due;
  const totalCents = amountCents + feeCents;
  const remainingCents = useAvailableCents() - totalCents;
  const isDue = amountCents > 0;

  return (
    <>
      <Card style={styles.summary}>
        <IconTile {...BILLER_CATEGORIES[biller.category]} isRound size={64} />
        <AppText align="center" style={styles.name} variant="header">
          {biller.name}
        </AppText>
        <AppText
          align="center"
          color={isDue ? 'text' : 'success'}
          role="heading"
          variant={isDue ? 'display' : 'title'}
        >
          {isDue ? formatMoney(amountCents) : t('bills.due.nothingTitle')}
        </AppText>
        <AppText align="center" color="textSecondary" variant="bodySmall">
          {isDue
            ? t(dueDate ? 'bills.due.deadline' : 'bills.due.amount', {
                dueDate,
              })
            : t('bills.due.nothingMessage')}
        </AppText>
      </Card>
      <Card>
        <DetailRow
          label={t('bills.reference.label')}
          value={formatReference(biller, reference)}
        />
        {isDue && (
          <>
            <DetailRow label={t('receipt.fee')} value={formatMoney(feeCents)} />
            <DetailRow
              label={t('bills.due.total')}
              value={formatMoney(totalCents)}
            />
            {remainingCents >= 0 && (
              <DetailRow
                label={t('bills.due.remaining')}
                value={formatMoney(remainingCents)}
              />
            )}
          </>
        )}
      </Card>
    </>
  );
};

export default BillSummary;

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  name: { marginTop: spacing.xs },
});
