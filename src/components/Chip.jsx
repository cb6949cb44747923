import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `role="radio"` it is one of several exclusive choices. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}) => {
  const color = isSelected ? 'textOnDark' : 'label';

  return (
    <Touchable
      aria-checked={role === 'radio' ? isSelected : undefined}
      role={role}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon color={colors[color]} name={icon} size={16} />}
        <AppText color={color} variant="label">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
