import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetMovementsInfiniteQuery } from '../../api/movementsApi';
import { getPagingState, listPageItems } from '../../api/paging';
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
  const query = useGetMovementsInfiniteQuery(getFilterParams(filter));
  // Unlike `data`, `currentData` never holds the previous filter's pages.
  const { currentData, hasNextPage, isFetching } = query;

  const { rows, fetchedAt } = useMemo(() => {
    const pages =
      currentData?.pages ?? (storedPage && !isFiltered ? [storedPage] : null);
    return {
      rows: pages && groupByDay(listPageItems(pages)),
      fetchedAt: pages?.[0].fetchedAt,
    };
  }, [currentData, isFiltered, storedPage]);

  return {
    ...getPagingState(query),
    fetchedAt,
    isFiltered,
    isLoadingMore: isFetching && (hasNextPage || !currentData),
    rows,
  };
};
