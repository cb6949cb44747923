import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

const SectionTitle = ({ title, action }) => (
  <View style={[styles.row, action ? styles.withAction : styles.withoutAction]}>
    <AppText role="heading" style={styles.title} variant="section">
      {title}
    </AppText>
    {action}
  </View>
);

export default SectionTitle;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // The action's touch target is taller than its text.
  withAction: { marginBottom: -spacing.md, marginTop: -spacing.sm },
  withoutAction: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
});
