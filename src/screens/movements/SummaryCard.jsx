import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetMovementSummaryQuery } from '../../api/movementsApi';
import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import { useServerClock } from '../../hooks/useServerClock';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { getMonthRange, getRangeParams } from './movementFilter';

const LOADING_AMOUNT = '…';

const Total = ({ label, amountCents }) => (
  <View accessible style={styles.total}>
    <AppText color="textOnDark" variant="caption">
      {label}
    </AppText>
    <AppText color="textOnDark" variant="subtitle">
      {amountCents === undefined ? LOADING_AMOUNT : formatMoney(amountCents)}
    </AppText>
  </View>
);

/** Money in and out for the chosen days, or for this month. */
const SummaryCard = ({ dayRange }) => {
  const { t } = useTranslation();
  const getServerTime = useServerClock();
  const range = dayRange ?? getMonthRange(getServerTime());
  const { currentData, isError } = useGetMovementSummaryQuery(
    getRangeParams(range),
  );
  const labelOptions = {
    context: dayRange ? 'range' : undefined,
    date: range.firstDay,
  };

  // The list below reports the failure.
  if (isError && !currentData) {
    return null;
  }
  return (
    <BrandPanel style={styles.card}>
      <Total
        amountCents={currentData?.inCents}
        label={t('movements.moneyIn', labelOptions)}
      />
      <Total
        amountCents={currentData?.outCents}
        label={t('movements.moneyOut', labelOptions)}
      />
    </BrandPanel>
  );
};

export default SummaryCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  total: { flexGrow: 1, minWidth: '45%' },
});
