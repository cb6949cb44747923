import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** An icon, a sentence and an optional action in place of content. */
const EmptyState = ({ icon, tone = 'navy', title, message, action, role }) => (
  <View role={role} style={styles.container}>
    <IconTile icon={icon} isRound size={72} tone={tone} />
    <AppText
      align="center"
      role="heading"
      style={styles.title}
      variant="header"
    >
      {title}
    </AppText>
    <AppText align="center" color="textSecondary" variant="bodySmall">
      {message}
    </AppText>
    {action && <View style={styles.action}>{action}</View>}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.sm, maxWidth: '100%' },
});
