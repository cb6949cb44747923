import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** A row of a ListGroup with its label above a value that may be long. */
const DataRow = ({ label, value }) => (
  <View accessible style={styles.row}>
    <AppText color="textSecondary" variant="caption">
      {label}
    </AppText>
    <AppText selectable variant="header">
      {value}
    </AppText>
  </View>
);

export default DataRow;

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
