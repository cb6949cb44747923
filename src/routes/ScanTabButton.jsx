import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Gradient from '../components/Gradient';
import Icon from '../components/Icon';
import { colors, radii, shadows } from '../theme';
import TabButton from './TabButton';

const RAISE_DISTANCE = 28;

/** The raised centre tab. The scanner opens above the tabs, so it is never selected. */
const ScanTabButton = ({ onPress }) => {
  const { t } = useTranslation();

  return (
    <TabButton
      label={t('scan.header')}
      onPress={onPress}
      // By default a touch that moves over the disc's top cancels the press.
      pressRetentionOffset={RAISE_DISTANCE}
    >
      <View style={styles.disc}>
        <Gradient name="brand" style={styles.gradient} />
        <Icon color={colors.textOnDark} name="maximize" size={24} />
      </View>
    </TabButton>
  );
};

export default ScanTabButton;

const styles = StyleSheet.create({
  disc: {
    ...shadows.button,
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    height: 52,
    justifyContent: 'center',
    marginTop: -RAISE_DISTANCE,
    width: 52,
  },
  gradient: { borderRadius: radii.pill },
});
