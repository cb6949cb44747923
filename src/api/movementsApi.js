import { movementPageReceived } from '../store/offlineCacheSlice';
import { api, createSuccessHandler } from './api';
import { createPagedQuery } from './paging';

/** @typedef {{type?: string, from?: string, to?: string}} MovementFilter */

const hasFilter = filter => Object.values(filter).some(Boolean);

export const movementsApi = api.injectEndpoints({
  endpoints: build => ({
    getMovements: build.infiniteQuery({
      ...createPagedQuery('/movements'),
      transformResponse: (page, { serverTimeMs }) => ({
        ...page,
        fetchedAt: serverTimeMs,
      }),
      providesTags: ['Movements'],
      onQueryStarted: createSuccessHandler(
        ({ pages }, { dispatch, getCacheEntry }) => {
          if (!hasFilter(getCacheEntry().originalArgs)) {
            const [{ items, fetchedAt }] = pages;
            dispatch(movementPageReceived({ items, fetchedAt }));
          }
        },
      ),
    }),
    getMovementSummary: build.query({
      query: params => ({ url: '/movements/summary', params }),
      providesTags: ['Movements'],
    }),
    getMovement: build.query({
      query: movementId => ({ url: `/movements/${movementId}` }),
      providesTags: ['Movements'],
    }),
  }),
});

export const {
  useGetMovementQuery,
  useGetMovementSummaryQuery,
  useGetMovementsInfiniteQuery,
} = movementsApi;
