/** The base of an infinite query over `{items, nextCursor}` pages. Its argument is a filter. */
export const createPagedQuery = url => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  },
  query: ({ queryArg: filter, pageParam: cursor }) => ({
    url,
    params: { ...filter, cursor: cursor || undefined },
  }),
});

export const listPageItems = pages => pages?.flatMap(({ items }) => items);

/** What a list shows of an infinite `query`. After an error, only a retry loads more. */
export const getPagingState = query => {
  const { error, fetchNextPage, hasNextPage, isFetching, refetch } = query;
  return {
    error: isFetching ? undefined : error,
    loadNextPage: () => hasNextPage && !isFetching && !error && fetchNextPage(),
    refetch,
    retryRequest: query.isFetchNextPageError ? fetchNextPage : refetch,
  };
};
