import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import SpendingChart from './SpendingChart';

const SpendingCard = ({ spending }) => {
  const { t } = useTranslation();

  const renderLegendRow = ({ category, color, amountCents, share }) => (
    <View accessible key={category} style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={styles.text}>
        <AppText color="textSecondary" variant="caption">
          {t('month.share', {
            category: t(`movements.category.${category}`),
            context: share < 0.01 ? 'small' : undefined,
            percent: Math.round(share * 100),
          })}
        </AppText>
        <AppText variant="strong">{formatMoney(amountCents)}</AppText>
      </View>
    </View>
  );

  return (
    <Card style={styles.card}>
      <SpendingChart spending={spending} />
      <View style={styles.legend}>{spending.map(renderLegendRow)}</View>
    </Card>
  );
};

export default SpendingCard;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xl,
    justifyContent: 'center',
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, minWidth: 140 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  swatch: {
    alignSelf: 'stretch',
    borderRadius: 3,
    marginVertical: 3,
    width: 6,
  },
  text: { flexShrink: 1 },
});
