import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import {
  balanceVisibilityToggled,
  selectIsBalanceHidden,
} from '../../store/preferencesSlice';
import { colors, spacing } from '../../theme';
import { getPaymentDay } from '../../utils/deposits';
import { formatMoney } from '../../utils/money';

const Footnote = ({ icon, text }) => (
  <View style={styles.footnote}>
    <Icon color={colors.textOnDark} name={icon} size={15} />
    <AppText color="textOnDark" style={styles.text} variant="caption">
      {text}
    </AppText>
  </View>
);

const BalanceCard = ({
  home: { balance, nextDeposit, fetchedAt },
  isStale,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatAsOf = useRelativeDate('dates.asOf');
  const isHidden = useSelector(selectIsBalanceHidden);
  const [pesos, centavos] = formatMoney(balance.availableCents).split('.');
  const heldCents = balance.balanceCents - balance.availableCents;

  return (
    <BrandPanel style={styles.card}>
      <AppText color="textOnDark" style={styles.label} variant="bodySmall">
        {t('home.availableBalance')}
      </AppText>
      <AppText color="textOnDark" testID="available-balance" variant="display">
        {isHidden ? t('common.hiddenAmount') : pesos}
        {!isHidden && (
          <AppText color="textOnDark" variant="title">{`.${centavos}`}</AppText>
        )}
      </AppText>
      {heldCents > 0 && !isHidden && (
        <Footnote icon="lock" text={t('home.held', { heldCents })} />
      )}
      {isStale && (
        <Footnote
          icon="clock"
          text={t('common.asOf', { asOf: formatAsOf(fetchedAt) })}
        />
      )}
      {nextDeposit && (
        <Touchable
          onPress={() => navigation.navigate('Benefits')}
          style={[styles.footnote, styles.link]}
        >
          <Footnote
            icon="calendar"
            text={t('home.nextDeposit', { date: getPaymentDay(nextDeposit) })}
          />
          <Icon color={colors.textOnDark} name="chevron-right" size={15} />
        </Touchable>
      )}
      <IconButton
        color={colors.textOnDark}
        icon={isHidden ? 'eye-off' : 'eye'}
        label={t(isHidden ? 'home.showBalance' : 'home.hideBalance')}
        onPress={() => dispatch(balanceVisibilityToggled())}
        style={styles.toggle}
      />
    </BrandPanel>
  );
};

export default BalanceCard;

const styles = StyleSheet.create({
  card: {
    gap: 3,
    justifyContent: 'center',
    minHeight: 120,
    paddingVertical: spacing.lg,
  },
  label: { marginRight: spacing.xxl },
  toggle: { position: 'absolute', right: spacing.sm, top: spacing.xs },
  footnote: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
  },
  // A full-size target that takes only its text's height in the layout.
  link: { marginVertical: -15, paddingVertical: 15 },
  text: { flexShrink: 1 },
});
