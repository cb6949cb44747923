import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { formatShortMoney } from '../../utils/money';

const DenominationPicker = ({ denominations, valueCents, onChange }) => {
  const { t } = useTranslation();

  const renderOption = ({ denominationCents, isInStock }) => {
    const isSelected = denominationCents === valueCents;
    const idleColor = isInStock ? 'text' : 'textSecondary';

    return (
      <Touchable
        aria-checked={isSelected}
        disabled={!isInStock}
        key={denominationCents}
        onPress={() => onChange(denominationCents)}
        role="radio"
        style={[
          styles.option,
          isSelected && styles.selected,
          !isInStock && styles.soldOut,
        ]}
      >
        <AppText color={isSelected ? 'textOnDark' : idleColor} variant="header">
          {formatShortMoney(denominationCents)}
        </AppText>
        {!isInStock && (
          <AppText color="textSecondary" variant="caption">
            {t('giftCards.soldOut')}
          </AppText>
        )}
      </Touchable>
    );
  };

  return (
    <View
      aria-label={t('giftCards.chooseAmount')}
      role="radiogroup"
      style={styles.options}
    >
      {denominations.map(renderOption)}
    </View>
  );
};

export default DenominationPicker;

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.button,
    borderWidth: 1.5,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 60,
    minWidth: '22%',
    padding: spacing.sm,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  soldOut: { backgroundColor: colors.page, borderStyle: 'dashed' },
});
