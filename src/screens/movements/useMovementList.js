import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetMovementsInfiniteQuery } from '../../api/movementsApi';
import {
  selectCachedHome,
  selectCachedMovementPage,
} from '../../store/offlineCacheSlice';
import { groupByDay } from './groupByDay';
import { getFilterParams } from './movementFilter';

// Home's few movements are the newer copy if the list was not opened since.
const useStoredPage = () => {
  const page = useSelector(selectCachedMovementPage);
  const home = useSelector(selectCachedHome);

  return useMemo(() => {
    if (!home || page?.fetchedAt >= home.fetchedAt) {
      return page;
    }
    const oldestId = home.movements.at(-1)?.id;
    const overlapIndex =
      page?.items.findIndex(({ id }) => id === oldestId) ?? -1;
    const olderItems =
      overlapIndex === -1 ? [] : page.items.slice(overlapIndex + 1);
    return {
      items: [...home.movements, ...olderItems],
      fetchedAt: home.fetchedAt,
    };
  }, [home, page]);
};

/** The rows for a filter; without one, the stored movements until a page arrives. */
export const useMovementList = filter => {
  const isFiltered = Boolean(filter.category || filter.dayRange);
  const storedPage = useStoredPage();
  // Unlike `data`, `currentData` never holds the previous filter's pages.
  const {
    currentData,
    error,
    fetchNextPage,
    hasNextPage,
    isFetchNextPageError,
    isFetching,
    refetch,
  } = useGetMovementsInfiniteQuery(getFilterParams(filter));

  const { rows, fetchedAt } = useMemo(() => {
    const pages =
      currentData?.pages ?? (storedPage && !isFiltered ? [storedPage] : null);
    return {
      rows: pages && groupByDay(pages.flatMap(({ items }) => items)),
      fetchedAt: pages?.[0].fetchedAt,
    };
  }, [currentData, isFiltered, storedPage]);

  return {
    error: isFetching ? undefined : error,
    fetchedAt,
    isFiltered,
    isLoadingMore: isFetching && (hasNextPage || !currentData),
    loadNextPage: () => hasNextPage && !isFetching && !error && fetchNextPage(),
    refetch,
    retryRequest: isFetchNextPageError ? fetchNextPage : refetch,
    rows,
  };
};
