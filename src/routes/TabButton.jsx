import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { spacing } from '../theme';

/** `children` is the icon. Labels align at the bottom, whatever its height. */
const TabButton = ({
  label,
  isSelected = false,
  children,
  ...touchableProps
}) => (
  <Touchable
    aria-selected={isSelected}
    role="tab"
    style={styles.tab}
    {...touchableProps}
  >
    {children}
    {/* As in the system's tab bars, labels keep their size so that all fit. */}
    <AppText
      align="center"
      allowFontScaling={false}
      color={isSelected ? 'primary' : 'textSecondary'}
      style={[styles.label, !isSelected && styles.inactiveLabel]}
      variant="badge"
    >
      {label}
    </AppText>
  </Touchable>
);

export default TabButton;

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  // "Movimientos" is wider than a fifth of a 320-point screen, and would wrap.
  label: { letterSpacing: -0.2, minWidth: 76 },
  inactiveLabel: { fontWeight: '500' },
});
