import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import GoHomeButton from '../../components/GoHomeButton';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import NotificationPermissionNotice from './NotificationPermissionNotice';
import NotificationRow from './NotificationRow';
import { useInbox } from './useInbox';

const renderRow = ({ item }) => <NotificationRow {...item} />;
const getRowKey = ({ notification }) => String(notification.sequence);

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { error, isLoadingMore, loadNextPage, refetch, rows } = useInbox();
  const refreshProps = usePullToRefresh(refetch);
  const header = <ScreenHeader title={t('notifications.header')} />;

  if (!rows) {
    return (
      <LoadingScreen
        error={error}
        errorTitle={t('notifications.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={5}
      />
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={rows}
        keyExtractor={getRowKey}
        ListEmptyComponent={
          <EmptyState
            action={<GoHomeButton variant="outline" />}
            icon="bell"
            message={t('notifications.emptyMessage')}
            title={t('notifications.emptyTitle')}
          />
        }
        ListFooterComponent={
          <View
            style={[styles.footer, { paddingBottom: bottom + spacing.xxl }]}
          >
            {isLoadingMore && <Skeleton rowCount={2} />}
            <ErrorNotice error={error} onRetry={refetch} />
          </View>
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <NotificationPermissionNotice />
          </View>
        }
        // Otherwise a new notification is inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        renderItem={renderRow}
        {...refreshProps}
      />
    </Screen>
  );
};

export default NotificationsScreen;

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg },
});
