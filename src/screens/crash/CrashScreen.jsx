import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import SupportCard from '../help/SupportCard';

/** Drawn outside the navigator, which `Screen` needs. */
const CrashScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          message={t('crash.message')}
          role="alert"
          title={t('crash.title')}
          tone="pending"
        />
        <SupportCard />
      </ScrollView>
      <View style={styles.footer}>
        <Button icon="refresh-cw" label={t('crash.retry')} onPress={onRetry} />
      </View>
    </SafeAreaView>
  );
};

export default CrashScreen;

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
