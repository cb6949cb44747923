import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: 'textOnDark', fill: colors.primary, hasShadow: true },
  auth: {
    color: 'textOnDark',
    fill: colors.link,
    hasShadow: true,
    gradient: 'auth',
  },
  success: { color: 'textOnDark', fill: colors.success },
  danger: { color: 'error', fill: tones.error.fill },
  light: { color: 'primary', fill: colors.card },
  outline: { color: 'primary', border: colors.primary },
  outlineOnDark: { color: 'textOnDark', border: colors.textOnDark },
};
const DISABLED_VARIANT = { color: 'label', fill: colors.divider };

/** While `isLoading` it shows progress and ignores presses. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) => {
  const { color, fill, border, gradient, hasShadow } =
    isDisabled && !isLoading ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill },
        border && [styles.outlined, { borderColor: border }],
        hasShadow && shadows.button,
        style,
      ]}
      {...touchableProps}
    >
      {gradient && <Gradient name={gradient} style={styles.gradient} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon color={colors[color]} name={icon} />}
      <AppText
        align="center"
        color={color}
        style={styles.label}
        variant="button"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  outlined: { borderWidth: 1.5 },
  gradient: { borderRadius: radii.button },
  label: { flexShrink: 1 },
});
