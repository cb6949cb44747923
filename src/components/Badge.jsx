import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';

const Badge = ({ label, tone }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
    <AppText style={{ color: tones[tone].foreground }} variant="badge">
      {label}
    </AppText>
  </View>
);

export default Badge;

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
