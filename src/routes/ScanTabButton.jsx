import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Gradient from '../components/Gradient';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, radii, shadows, spacing } from '../theme';

/** The raised centre tab. The scanner opens above the tabs, so it is never selected. */
const ScanTabButton = ({ onPress }) => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-selected={false}
      onPress={onPress}
      role="tab"
      style={styles.tab}
    >
      <View style={styles.disc}>
        <Gradient name="brand" style={styles.gradient} />
        <Icon color={colors.textOnDark} name="maximize" size={24} />
      </View>
      <AppText
        allowFontScaling={false}
        color="textSecondary"
        style={styles.label}
        variant="badge"
      >
        {t('scan.header')}
      </AppText>
    </Touchable>
  );
};

export default ScanTabButton;

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  disc: {
    ...shadows.button,
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    height: 52,
    justifyContent: 'center',
    marginTop: -28,
    width: 52,
  },
  gradient: { borderRadius: radii.pill },
  label: { fontWeight: '500' },
});
