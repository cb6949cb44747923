import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPagingState } from '../api/paging';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';
import LoadingScreen from './LoadingScreen';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import Skeleton from './Skeleton';

/** The `rows` of an infinite `query`, with its loading, error and empty states. */
const PagedListScreen = ({
  title,
  query,
  rows,
  errorTitle,
  emptyState: { backLabel, ...emptyStateProps },
  ...listProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, loadNextPage, refetch, retryRequest } = getPagingState(query);
  const refreshProps = usePullToRefresh(refetch);
  const header = <ScreenHeader title={title} />;

  if (!rows) {
    return (
      <LoadingScreen
        error={error}
        errorTitle={errorTitle}
        header={header}
        onRetry={refetch}
        rowCount={5}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <Screen header={header} isCentered onRefresh={refetch}>
        <EmptyState
          action={
            <Button
              label={backLabel}
              onPress={() => navigation.goBack()}
              variant="outline"
            />
          }
          {...emptyStateProps}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={rows}
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isFetchingNextPage && <Skeleton rowCount={2} />}
            <ErrorNotice
              error={error}
              onRetry={retryRequest}
              title={t('movements.loadMoreFailed')}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        {...refreshProps}
        {...listProps}
      />
    </Screen>
  );
};

export default PagedListScreen;

const styles = StyleSheet.create({
  footer: { padding: spacing.lg, paddingBottom: 2 * spacing.xxl },
});
