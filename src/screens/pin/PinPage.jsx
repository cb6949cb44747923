import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import { colors, spacing } from '../../theme';

/** A white page with an introduction on top and the keypad within thumb reach. */
const PinPage = ({ header, illustration, title, message, children }) => {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Screen
      contentStyle={[styles.page, { paddingBottom: bottom + spacing.lg }]}
      header={header ?? <View style={[styles.page, { height: top }]} />}
    >
      <View style={styles.introduction}>
        {illustration}
        <AppText
          align="center"
          role="heading"
          style={styles.title}
          variant="title"
        >
          {title}
        </AppText>
        {message && (
          <AppText align="center" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Screen>
  );
};

export default PinPage;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  title: { marginTop: spacing.sm },
  introduction: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
