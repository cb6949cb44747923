import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const RadioCard = ({ title, subtitle, isSelected, onPress }) => (
  <Touchable
    aria-checked={isSelected}
    onPress={onPress}
    role="radio"
    style={[styles.card, isSelected && styles.selectedCard]}
  >
    <View style={[styles.radio, isSelected && styles.selectedRadio]} />
    <View style={styles.text}>
      <AppText variant="strong">{title}</AppText>
      {Boolean(subtitle) && (
        <AppText color="textSecondary" variant="caption">
          {subtitle}
        </AppText>
      )}
    </View>
  </Touchable>
);

export default RadioCard;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.input,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selectedCard: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.primary,
  },
  radio: {
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 22,
    width: 22,
  },
  selectedRadio: { borderColor: colors.primary, borderWidth: 7 },
  text: { flex: 1, gap: 2 },
});
