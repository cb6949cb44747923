import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';
import ScaleIn from './ScaleIn';

/** An icon, a sentence and an optional action in place of content. */
const EmptyState = ({ icon, tone = 'navy', title, message, action, role }) => (
  <View role={role} style={styles.container}>
    <ScaleIn>
      <IconTile icon={icon} isRound size={72} tone={tone} />
    </ScaleIn>
    <AppText
      align="center"
      role="heading"
      style={styles.title}
      variant="header"
    >
      {title}
    </AppText>
    <AppText
      align="center"
      color="textSecondary"
      style={styles.message}
      variant="bodySmall"
    >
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm, maxWidth: '100%', minWidth: 200 },
});
