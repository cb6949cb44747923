import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** A label with its `value` text, or with `children` in place of the text. */
const DetailRow = ({ label, value, children }) => (
  <View accessible style={styles.row}>
    <AppText color="textSecondary" style={styles.text} variant="bodySmall">
      {label}
    </AppText>
    {children ?? (
      <AppText style={styles.text} variant="strong">
        {value}
      </AppText>
    )}
  </View>
);

export default DetailRow;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});
