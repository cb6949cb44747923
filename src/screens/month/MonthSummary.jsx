import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import { formatMoney } from '../../utils/money';
import { MOVEMENT_TYPES } from '../../utils/movements';
import TotalsPanel from '../movements/TotalsPanel';
import { listIncome, listSpending } from './breakdown';
import SpendingCard from './SpendingCard';

const CHANGES_BY_SIGN = { '-1': 'decrease', 0: 'none', 1: 'increase' };

/** A month's totals, then `children`, then where the money went and came from. */
const MonthSummary = ({ summary, month, children }) => {
  const { t } = useTranslation();
  const income = listIncome(summary);
  const spending = listSpending(summary);
  const changeCents = summary.inCents - summary.outCents;

  return (
    <>
      <TotalsPanel
        footnote={t(`month.change.${CHANGES_BY_SIGN[Math.sign(changeCents)]}`, {
          amountCents: Math.abs(changeCents),
        })}
        labelOptions={{ date: month }}
        summary={summary}
      />
      {children}
      {spending.length > 0 && (
        <>
          <SectionTitle title={t('month.spending')} />
          <SpendingCard spending={spending} />
        </>
      )}
      {income.length > 0 && (
        <>
          <SectionTitle title={t('month.income')} />
          <ListGroup>
            {income.map(({ type, amountCents }) => (
              <ListRow
                accessible
                icon={MOVEMENT_TYPES[type].icon}
                key={type}
                title={t(`month.incomeType.${type}`)}
                tone={MOVEMENT_TYPES[type].tone}
                trailing={
                  <AppText color="success" variant="strong">
                    {`+${formatMoney(amountCents)}`}
                  </AppText>
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {income.length + spending.length === 0 && (
        <Card style={styles.empty}>
          <EmptyState
            icon="pie-chart"
            message={t('month.emptyMessage')}
            title={t('month.emptyTitle', { date: month })}
          />
        </Card>
      )}
    </>
  );
};

export default MonthSummary;

const styles = StyleSheet.create({
  empty: { padding: 0 },
});
