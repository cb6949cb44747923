import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';

const Card = ({ style, ...viewProps }) => (
  <View style={[styles.card, style]} {...viewProps} />
);

export default Card;

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
