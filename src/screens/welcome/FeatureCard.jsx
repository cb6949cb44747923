import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, radii, spacing } from '../../theme';

const FeatureCard = ({ icon, title, message }) => (
  <View accessible style={styles.card}>
    <View style={styles.tile}>
      <Icon color={colors.textOnDark} name={icon} />
    </View>
    <View style={styles.text}>
      <AppText color="textOnDark" variant="button">
        {title}
      </AppText>
      <AppText color="textOnDark" variant="bodySmall">
        {message}
      </AppText>
    </View>
  </View>
);

export default FeatureCard;

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.shadeOnDark,
    borderColor: colors.fillOnDark,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: 13,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.fillOnDark,
    borderRadius: radii.button,
    height: 42,
    justifyContent: 'center',
    width: 42,
  },
  text: { flex: 1 },
});
