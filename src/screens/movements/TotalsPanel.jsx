import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import Icon from '../../components/Icon';
import { colors, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';

const LOADING_AMOUNT = '…';
const DIVIDER_WIDTH = 1;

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

/** Money in and out, above one line of text. `summary` is absent while it loads. */
const TotalsPanel = ({ summary, labelOptions, footnote, footnoteIcon }) => {
  const { t } = useTranslation();

  return (
    <BrandPanel style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.totals}>
          <Total
            amountCents={summary?.inCents}
            label={t('movements.moneyIn', labelOptions)}
          />
          <Total
            amountCents={summary?.outCents}
            label={t('movements.moneyOut', labelOptions)}
          />
        </View>
      </View>
      <View style={styles.footnote}>
        <AppText color="textOnDark" style={styles.text} variant="label">
          {footnote}
        </AppText>
        {footnoteIcon && (
          <Icon color={colors.textOnDark} name={footnoteIcon} size={16} />
        )}
      </View>
    </BrandPanel>
  );
};

export default TotalsPanel;

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  // Clips the divider of a total that starts a line, so stacked totals have none.
  clip: { overflow: 'hidden' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.lg - DIVIDER_WIDTH,
    rowGap: spacing.md,
  },
  total: {
    borderLeftColor: colors.borderOnDark,
    borderLeftWidth: DIVIDER_WIDTH,
    flexGrow: 1,
    minWidth: '49%',
    paddingLeft: spacing.lg,
  },
  footnote: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
