import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

/** The white bar under the status bar. */
const HeaderBar = ({ style, children }) => {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.row, style]}>{children}</View>
    </View>
  );
};

export default HeaderBar;

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
