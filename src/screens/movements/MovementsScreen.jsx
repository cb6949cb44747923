import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { spacing } from '../../theme';
import FilterBar from './FilterBar';
import ListStatus from './ListStatus';
import MovementListRow from './MovementListRow';
import SummaryCard from './SummaryCard';
import { useMovementList } from './useMovementList';

const NO_FILTER = { category: null, dayRange: null };
// When enabled, a new movement is inserted above the visible rows, out of sight.
const NO_SCROLL_ANCHORING = { disabled: true };

const renderRow = ({ item }) => <MovementListRow {...item} />;
const getRowKey = ({ movement }) => movement.id;
const getRowType = ({ isFirstOfDay }) => (isFirstOfDay ? 'firstOfDay' : 'row');

const MovementsScreen = () => {
  const { t } = useTranslation();
  const formatAsOf = useRelativeDate('dates.asOf');
  const [filter, setFilter] = useState(NO_FILTER);
  const list = useMovementList(filter);
  const refreshProps = usePullToRefresh(list.refetch);

  return (
    <Screen
      header={<TabHeader title={t('tabs.movements')} />}
      isScrollable={false}
    >
      <FlashList
        data={list.rows ?? []}
        getItemType={getRowType}
        keyExtractor={getRowKey}
        ListFooterComponent={
          <View style={styles.footer}>
            <ListStatus
              list={list}
              onClearFilter={() => setFilter(NO_FILTER)}
            />
          </View>
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {list.rows && (
              <OfflineNotice
                message={t('common.asOf', { asOf: formatAsOf(list.fetchedAt) })}
              />
            )}
            <SummaryCard dayRange={filter.dayRange} />
            <FilterBar filter={filter} onChange={setFilter} />
          </View>
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={list.loadNextPage}
        renderItem={renderRow}
        {...refreshProps}
      />
    </Screen>
  );
};

export default MovementsScreen;

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  footer: { padding: spacing.lg, paddingBottom: spacing.xxl },
});
